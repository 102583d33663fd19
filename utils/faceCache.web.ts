// expo-image has no disk cache in a browser, so faces go to Cache Storage.
const CACHE_NAME = "plumlet-faces";

const objectUrlsByPath = new Map<string, string>();

function getCacheKey(photoPath: string): string {
  return `/faces/${encodeURIComponent(photoPath)}`;
}

export async function findCachedFace(photoPath: string): Promise<string | null> {
  const knownUrl = objectUrlsByPath.get(photoPath);
  if (knownUrl) return knownUrl;
  const response = await caches.match(getCacheKey(photoPath), { cacheName: CACHE_NAME });
  if (!response) return null;
  const objectUrl = URL.createObjectURL(await response.blob());
  objectUrlsByPath.set(photoPath, objectUrl);
  return objectUrl;
}

export async function cacheFace(photoPath: string, url: string, signal: AbortSignal): Promise<void> {
  const response = await fetch(url, { signal, cache: "no-store" });
  if (!response.ok) throw new Error(`Fetching photoPath=${photoPath} returned status=${response.status}.`);
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(photoPath), response);
}

export async function clearCachedFaces(): Promise<void> {
  objectUrlsByPath.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
  objectUrlsByPath.clear();
  await caches.delete(CACHE_NAME);
}
