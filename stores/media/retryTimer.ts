/** Long, because each attempt can send megabytes over a link that has just failed. */
export const INITIAL_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Calls `retry` some time after a failure, and doubles that delay until something succeeds. */
export function createRetryTimer(retry: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = INITIAL_RETRY_DELAY_MS;

  function cancelRetry(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    cancelRetry,

    scheduleRetry(): void {
      timer ??= setTimeout(() => {
        cancelRetry();
        delayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS);
        retry();
      }, delayMs);
    },

    resetDelay(): void {
      delayMs = INITIAL_RETRY_DELAY_MS;
    },
  };
}
