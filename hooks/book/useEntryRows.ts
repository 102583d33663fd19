import { useMemo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { EntryRow } from "../../domain/book/entryRows";
import type { LocalDate } from "../../domain/schemas";
import { getDailyEntriesSource, getLateAdditionsSource } from "../../lib/book/sources";
import { combineLoadStates, type LoadState } from "../../stores/loadState";
import { useAttendanceRows } from "../attendance/useAttendanceRows";
import { useToday } from "../useNow";
import { useQueueItems } from "../useQueue";
import { getCachedEntryRow } from "./getCachedEntryRow";
import { useDayDocuments } from "./useDayDocuments";

/** A class's children on `date` with their daily entries, queued changes and late additions included. */
export function useEntryRows(classId: string, date: LocalDate): LoadState<EntryRow[]> {
  const userId = useWorkspace().user.id;
  const isLocked = date < useToday();
  const attendanceState = useAttendanceRows(classId, date);
  const entriesState = useDayDocuments(getDailyEntriesSource(classId, date), date);
  const additionsState = useDayDocuments(getLateAdditionsSource(classId, date), date);
  const queueItems = useQueueItems("dailyEntry");
  const colleagueItems = useQueueItems("dailyEntry", "colleagueItems");

  return useMemo(() => {
    const sourcesState = combineLoadStates(
      entriesState,
      additionsState,
      (storedEntries, storedAdditions) => ({
        userId,
        isLocked,
        storedEntries,
        storedAdditions,
        queueItems,
        colleagueItems,
      }),
    );
    return combineLoadStates(attendanceState, sourcesState, (rows, sources) =>
      rows.map((row) => getCachedEntryRow(row, sources)),
    );
  }, [userId, isLocked, attendanceState, entriesState, additionsState, queueItems, colleagueItems]);
}
