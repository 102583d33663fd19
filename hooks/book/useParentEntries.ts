import { useMemo } from "react";
import { isUnreadByStaff, type ParentEntry } from "../../domain/book/parentEntry";
import type { LocalDate } from "../../domain/schemas";
import { getParentEntriesSource } from "../../lib/book/sources";
import { mapLoadState, type LoadState } from "../../stores/loadState";
import { useLiveDocuments } from "../useLiveDocuments";
import { useQueueItems } from "../useQueue";

export type ListedParentEntry = ParentEntry & { isUnread: boolean };

/** A class's parent entries on `date`. `isUnread` takes account of read marks that are still queued. */
export function useParentEntries(classId: string | null, date: LocalDate): LoadState<ListedParentEntry[]> {
  const state = useLiveDocuments(classId === null ? null : getParentEntriesSource(classId, date));
  const queueItems = useQueueItems("parentEntryRead");
  return useMemo(() => {
    const queuedReads = queueItems.map(({ action }) => action);
    return mapLoadState(state, (entries) =>
      entries.map((entry) => ({ ...entry, isUnread: isUnreadByStaff(entry, queuedReads) })),
    );
  }, [state, queueItems]);
}
