export interface TextFile {
  /** The file name with its extension. It must not contain a path separator. */
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}
