import type { StoreApi } from "zustand/vanilla";
import type { ConnectionState } from "./connectionStore";

/** Longer than a request's timeout, so that an attempt on a slow but usable link is not cut short. */
const RECONNECT_INTERVAL_MS = 15_000;

/**
 * Calls `reconnect` at intervals while the device has a network and no listen stream. No event marks the return of
 * the internet behind the Wi-Fi, and the SDK's own backoff grows to a minute. Returns a function that stops it.
 */
export function startReconnectTimer(
  connection: StoreApi<ConnectionState>,
  reconnect: () => void,
): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;

  function clearTimer(): void {
    clearInterval(timer);
    timer = undefined;
  }

  const unsubscribe = connection.subscribe(({ hasNetwork, isListening }) => {
    if (hasNetwork && !isListening) timer ??= setInterval(reconnect, RECONNECT_INTERVAL_MS);
    else clearTimer();
  });

  return () => {
    unsubscribe();
    clearTimer();
  };
}
