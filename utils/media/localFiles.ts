import { Directory, File, Paths } from "expo-file-system";

// Pickers write to the cache directory, which the system can empty before an upload has finished.
const getCopyDirectory = () => new Directory(Paths.document, "uploads");
const getCopy = (copyId: string) => new File(getCopyDirectory(), copyId);

export async function readFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export function readFileAsBase64(uri: string): Promise<string> {
  return new File(uri).base64();
}

/** Keeps the file at `uri` across restarts, and returns the URI to read it from. */
export async function saveLocalCopy(copyId: string, uri: string): Promise<string> {
  getCopyDirectory().create({ idempotent: true });
  await new File(uri).move(getCopy(copyId));
  return getCopy(copyId).uri;
}

/** Returns the URI of the copy, or null when it no longer exists. */
export async function findLocalCopy(copyId: string): Promise<string | null> {
  const copy = getCopy(copyId);
  return copy.exists ? copy.uri : null;
}

export async function removeLocalCopy(copyId: string): Promise<void> {
  const copy = getCopy(copyId);
  if (copy.exists) copy.delete();
}
