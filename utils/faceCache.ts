import { Image } from "expo-image";

/** Covers the largest avatar on a 3x screen. */
const FACE_SIZE_PX = 256;

/** A local URI for the photo stored under `photoPath`, or null. */
export async function findCachedFace(photoPath: string): Promise<string | null> {
  const filePath = await Image.getCachePathAsync(photoPath);
  return filePath === null ? null : `file://${filePath}`;
}

/** `Image.prefetch` keys by URL, which a provider may sign anew each time and cannot resolve offline. */
export async function cacheFace(photoPath: string, url: string, signal: AbortSignal): Promise<void> {
  const image = await Image.loadAsync(url, { maxWidth: FACE_SIZE_PX, maxHeight: FACE_SIZE_PX });
  try {
    if (!signal.aborted) await Image.writeToCacheAsync(image, photoPath);
  } finally {
    image.release();
  }
}

/** Also removes every other photo that the app has displayed. */
export async function clearCachedFaces(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
