import { getLoadedData } from "../../stores/loadState";
import { useToday } from "../useNow";
import { useSelectedClass } from "../useSelectedClass";
import { useParentEntries } from "./useParentEntries";

/** Today's unread parent entries in the selected class. */
export function useUnreadParentEntryCount(): number {
  const { selectedClass } = useSelectedClass();
  const entries = getLoadedData(useParentEntries(selectedClass?.id ?? null, useToday())) ?? [];
  return entries.filter((entry) => entry.isUnread).length;
}
