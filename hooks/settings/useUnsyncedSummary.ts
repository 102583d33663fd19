import { useStore } from "zustand";
import { useSession } from "../../contexts/SessionContext";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import { isUnsynced } from "../../domain/queue/queueItem";
import { formatCount } from "../../domain/text";

/** What exists only on this device, such as "2 unsynced changes and 1 unfinished upload". Null when nothing does. */
export function useUnsyncedSummary(): string | null {
  const changeCount = useStore(useSession().queue.store, ({ items }) => items.filter(isUnsynced).length);
  const uploadCount = useStore(useUploadQueue().store, ({ uploads }) => uploads.length);
  const parts = [
    changeCount > 0 && formatCount(changeCount, "unsynced change"),
    uploadCount > 0 && formatCount(uploadCount, "unfinished upload"),
  ];
  return parts.filter(Boolean).join(" and ") || null;
}
