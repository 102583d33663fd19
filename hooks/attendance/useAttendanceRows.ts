import { useMemo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { buildAttendanceRows, type AttendanceRow } from "../../domain/attendance/attendanceRows";
import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import type { Child } from "../../domain/office/child";
import type { LocalDate } from "../../domain/schemas";
import { getClassAttendanceSource } from "../../lib/attendance/sources";
import { getClassChildrenSource } from "../../lib/office/sources";
import { combineLoadStates, mapLoadState, type LoadState } from "../../stores/loadState";
import { useLiveDocuments } from "../useLiveDocuments";
import { useToday } from "../useNow";
import { useQueueItems } from "../useQueue";

/** A class's children on `date` with their attendance, queued actions included. */
export function useAttendanceRows(classId: string, date: LocalDate): LoadState<AttendanceRow[]> {
  const { facility } = useWorkspace();
  const isToday = useToday() === date;
  const childrenState = useLiveDocuments(getClassChildrenSource(classId));
  const daysState = useLiveDocuments(getClassAttendanceSource(classId, date));
  const ownItems = useQueueItems("attendance");
  const colleagueItems = useQueueItems("attendance", "colleagueItems");

  return useMemo(() => {
    const buildRows = (children: Child[], storedDays: AttendanceDay[]) =>
      buildAttendanceRows({ facility, date, children, storedDays, ownItems, colleagueItems });
    // A morning that starts with no connection has only the cached roster, which is enough to take attendance.
    const isRosterFromCache = childrenState.status === "ready" && !childrenState.isLive;
    const areDaysUnreachable =
      daysState.status === "failed"
        ? daysState.reason === "offline"
        : daysState.status === "loading" && isRosterFromCache;
    if (isToday && areDaysUnreachable)
      return mapLoadState(childrenState, (children) => buildRows(children, []));
    return combineLoadStates(childrenState, daysState, buildRows);
  }, [facility, date, isToday, childrenState, daysState, ownItems, colleagueItems]);
}
