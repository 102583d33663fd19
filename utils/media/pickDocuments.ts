import { getDocumentAsync } from "expo-document-picker";

export interface PickedFile {
  uri: string;
  name: string;
  mime: string | null;
}

/** Opens the system's file picker. Resolves to an empty list when the user cancels. */
export async function pickDocuments(
  mimeTypes: readonly string[],
  { multiple = false } = {},
): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: [...mimeTypes], multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, mime: mimeType ?? null }));
}
