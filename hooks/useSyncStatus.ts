import { useStore } from "zustand";
import { useSession } from "../contexts/SessionContext";
import { formatCount } from "../domain/text";
import { useIsOnline } from "./useIsOnline";

interface StorageProblem {
  message: string;
  dismiss?(): void;
}

export function useSyncStatus() {
  const { queue, cache } = useSession();
  const isOnline = useIsOnline();
  const refusedCount = useStore(
    queue.store,
    ({ items }) => items.filter(({ sync }) => sync.status === "refused").length,
  );
  const hasUnstoredActions = useStore(queue.store, (state) => state.unstoredActionIds.length > 0);
  const unreadableCount = useStore(queue.store, (state) => state.unreadableKeys.length);
  const hasCacheWriteFailed = useStore(cache.store, (state) => state.hasWriteFailed);

  function getStorageProblem(): StorageProblem | null {
    if (hasUnstoredActions)
      return { message: "This device’s storage is full. Keep Plumlet open until your changes have synced." };
    if (unreadableCount > 0) {
      const message = `${formatCount(unreadableCount, "change")} saved on this device could not be read. Check today’s records.`;
      return { message, dismiss: queue.discardUnreadableItems };
    }
    return hasCacheWriteFailed
      ? { message: "This device’s storage is full. Free some space so that Plumlet can start offline." }
      : null;
  }

  return { isOnline, refusedCount, storageProblem: getStorageProblem() };
}
