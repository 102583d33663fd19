/** Every `path` starts with `facilities/{facilityId}/`, so that a provider can restrict access by prefix. */
export interface MediaStore {
  /** Replaces any file at `path`. `onProgress` receives a fraction from 0 to 1. */
  upload(localUri: string, path: string, onProgress: (fraction: number) => void): Promise<void>;
  getUrl(path: string): Promise<string>;
  /** Resolves even when no file exists at `path`. */
  remove(path: string): Promise<void>;
}
