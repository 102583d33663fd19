// expo-file-system throws in a browser, where a picked file is a blob URL that ends with the page.
const openCopyCache = () => caches.open("plumlet-uploads");
const getCopyUrl = (copyId: string) => `/uploads/${copyId}`;

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function readFileSize(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

export async function readFileAsBase64(uri: string): Promise<string> {
  const blob = await readBlob(uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(",")[1] ?? "");
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function saveLocalCopy(copyId: string, uri: string): Promise<string> {
  await (await openCopyCache()).put(getCopyUrl(copyId), new Response(await readBlob(uri)));
  return uri;
}

export async function findLocalCopy(copyId: string): Promise<string | null> {
  const response = await (await openCopyCache()).match(getCopyUrl(copyId));
  return response ? URL.createObjectURL(await response.blob()) : null;
}

export async function removeLocalCopy(copyId: string): Promise<void> {
  await (await openCopyCache()).delete(getCopyUrl(copyId));
}
