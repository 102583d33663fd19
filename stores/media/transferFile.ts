import type { MediaStore } from "../../services/mediaStore";

/** Counted from the latest progress, so that a large file on a slow link can take as long as it needs. */
export const STALL_TIMEOUT_MS = 45_000;

/** `mediaStore.upload` with a timeout. After it settles, `onProgress` is not called again. */
export function transferFile(
  mediaStore: MediaStore,
  localUri: string,
  path: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;

  return new Promise<void>((resolve, reject) => {
    function reportProgress(fraction: number): void {
      if (isSettled) return;
      clearTimeout(stallTimer);
      stallTimer = setTimeout(
        () => reject(new Error(`No progress on path=${path} within timeoutMs=${STALL_TIMEOUT_MS}.`)),
        STALL_TIMEOUT_MS,
      );
      onProgress(fraction);
    }

    reportProgress(0);
    mediaStore.upload(localUri, path, reportProgress).then(resolve, reject);
  }).finally(() => {
    isSettled = true;
    clearTimeout(stallTimer);
  });
}
