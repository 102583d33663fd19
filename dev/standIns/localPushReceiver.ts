import type { PushReceiver } from "../../services/pushGateway";
import type { KeyValueStorage } from "../../utils/storage";
import { FAULT_KEYS } from "./faults";
import { fetchPushes } from "./pushLog";

const TOKEN_STORAGE_KEY = "plumlet-dev:pushToken";
const POLL_INTERVAL_MS = 1_500;

/** The device half of the local PushGateway. It polls the log that the local sender writes. */
export function createLocalPushReceiver(
  storage: KeyValueStorage,
  createId: () => string,
  host?: string,
): PushReceiver {
  return {
    async register() {
      if ((await storage.getItem(FAULT_KEYS.pushDenied)) === "true") return { status: "denied" };
      const token = (await storage.getItem(TOKEN_STORAGE_KEY)) ?? `local-${createId()}`;
      await storage.setItem(TOKEN_STORAGE_KEY, token);
      return { status: "granted", token };
    },

    onReceive(listener) {
      const startedAtMs = Date.now();
      let seenCount = 0;
      let isListening = true;

      async function deliverNewPushes(): Promise<void> {
        const token = await storage.getItem(TOKEN_STORAGE_KEY);
        const newPushes = (token ? await fetchPushes(token, host) : []).slice(seenCount);
        seenCount += newPushes.length;
        for (const { payload, sentAtMs } of newPushes) {
          if (isListening && sentAtMs >= startedAtMs) listener(payload);
        }
      }

      // A failed poll means that the device is offline. The next one delivers what it missed.
      const timer = setInterval(() => deliverNewPushes().catch(() => undefined), POLL_INTERVAL_MS);
      return () => {
        isListening = false;
        clearInterval(timer);
      };
    },
  };
}
