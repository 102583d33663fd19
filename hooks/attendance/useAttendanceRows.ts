import { useMemo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { buildAttendanceRows, type AttendanceRow } from "../../domain/attendance/attendanceRows";
import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import type { Child } from "../../domain/office/child";
import type { LocalDate } from "../../domain/schemas";
import { getChildrenAttendanceSource, getClassAttendanceSource } from "../../lib/attendance/sources";
import { getClassChildrenSource } from "../../lib/office/sources";
import { combineLoadStates, getLoadedData, mapLoadState, type LoadState } from "../../stores/loadState";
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

  // A child with no day in this class on an earlier date may have spent it in another class.
  const unrecordedIds = getLoadedData(
    combineLoadStates(childrenState, daysState, (children, days) =>
      children.map((child) => child.id).filter((id) => !days.some((day) => day.childId === id)),
    ),
  );
  const otherClassDays = getLoadedData(
    useLiveDocuments(
      !isToday && unrecordedIds?.length ? getChildrenAttendanceSource(unrecordedIds, date) : null,
    ),
  );

  return useMemo(() => {
    function buildRows(roster: Child[], storedDays: AttendanceDay[]) {
      const children = roster.filter(
        (child) => !otherClassDays?.some((day) => day.childId === child.id && day.classId !== classId),
      );
      return buildAttendanceRows({ facility, date, children, storedDays, ownItems, colleagueItems });
    }
    // A morning that starts with no connection has only the cached roster, which is enough to take attendance.
    const isRosterFromCache = childrenState.status === "ready" && !childrenState.isLive;
    const areDaysUnreachable =
      daysState.status === "failed"
        ? daysState.reason === "offline"
        : daysState.status === "loading" && isRosterFromCache;
    if (isToday && areDaysUnreachable)
      return mapLoadState(childrenState, (children) => buildRows(children, []));
    return combineLoadStates(childrenState, daysState, buildRows);
  }, [facility, classId, date, isToday, childrenState, daysState, otherClassDays, ownItems, colleagueItems]);
}
