import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useSession } from "../../contexts/SessionContext";
import type { EntryRow } from "../../domain/book/entryRows";
import { getLoadedData } from "../../stores/loadState";
import { useActionStamp } from "../useQueue";
import { useStableCallback } from "../useStableCallback";
import { useParentEntries } from "./useParentEntries";

/**
 * The parent entry of `row`, which opening marks as read. One that arrives or changes later stays unread until
 * `markRead` is called, because a tablet can lie open on a child with nobody looking.
 */
export function useOpenedParentEntry({ name, day }: EntryRow) {
  const { queue } = useSession();
  const createStamp = useActionStamp();
  const state = useParentEntries(day.classId, day.date);
  const parentEntry = getLoadedData(state)?.find(({ id }) => id === day.id);
  const isOpen = useIsFocused() && state.status === "ready";

  const markRead = useStableCallback(() => {
    if (!parentEntry?.isUnread) return;
    queue.enqueueAction(
      { ...createStamp(), kind: "parentEntryRead", documentId: parentEntry.id, sentAt: parentEntry.sentAt },
      `${name}: Parent entry read`,
    );
  });

  useLayoutEffect(() => {
    if (isOpen) markRead();
  }, [isOpen, day.id, markRead]);

  return { state, parentEntry, markRead };
}
