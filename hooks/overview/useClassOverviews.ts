import { useMemo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { buildAttendanceRows } from "../../domain/attendance/attendanceRows";
import { buildClassOverviews, type ClassOverview } from "../../domain/overview/classOverview";
import type { LocalDate } from "../../domain/schemas";
import { getFacilityAttendanceSource } from "../../lib/attendance/sources";
import { getActiveChildrenSource } from "../../lib/office/sources";
import { getFacilityEntriesSource } from "../../lib/overview/sources";
import { combineLoadStates, type LoadState } from "../../stores/loadState";
import { useLiveDocuments } from "../useLiveDocuments";
import { useNow } from "../useNow";
import { useQueueItems } from "../useQueue";

/** Every class on `date`, live. Queued attendance is included, so that the counts agree with Today's. */
export function useClassOverviews(date: LocalDate): LoadState<ClassOverview[]> {
  const { facility, classes } = useWorkspace();
  const now = useNow();
  const childrenState = useLiveDocuments(getActiveChildrenSource());
  const daysState = useLiveDocuments(getFacilityAttendanceSource(date));
  const entriesState = useLiveDocuments(getFacilityEntriesSource(date));
  const ownItems = useQueueItems("attendance");
  const colleagueItems = useQueueItems("attendance", "colleagueItems");

  return useMemo(() => {
    const rowsState = combineLoadStates(childrenState, daysState, (children, storedDays) =>
      buildAttendanceRows({ facility, date, children, storedDays, ownItems, colleagueItems }),
    );
    return combineLoadStates(rowsState, entriesState, (rows, entries) =>
      buildClassOverviews({ classes, rows, entries, now, timezone: facility.timezone }),
    );
  }, [facility, classes, date, now, childrenState, daysState, entriesState, ownItems, colleagueItems]);
}
