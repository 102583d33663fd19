import { useMemo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { isDepartureMissing } from "../../domain/attendance/attendanceFlags";
import { buildAttendanceRows } from "../../domain/attendance/attendanceRows";
import { getOpenVisitsSource } from "../../lib/attendance/sources";
import { useIsOnline } from "../useIsOnline";
import { useLiveDocuments } from "../useLiveDocuments";
import { useToday } from "../useNow";
import { useQueueItems } from "../useQueue";

/** The class's earlier days that have an arrival and no departure, however long ago the last open day was. */
export function useMissingDepartures(classId: string) {
  const { facility } = useWorkspace();
  const today = useToday();
  const isOnline = useIsOnline();
  const state = useLiveDocuments(getOpenVisitsSource(classId));
  const ownItems = useQueueItems("attendance");
  const colleagueItems = useQueueItems("attendance", "colleagueItems");

  return useMemo(() => {
    // The device's copy can date from yesterday afternoon, so it stands in only when the server is out of reach.
    if (state.status !== "ready" || (isOnline && !state.isLive)) return { rows: [], staleSince: null };
    const storedDays = state.data.filter((day) => day.date < today);
    const rows = buildAttendanceRows({
      facility,
      date: today,
      children: [],
      storedDays,
      ownItems,
      colleagueItems,
    });
    return {
      rows: rows.filter(({ day }) => isDepartureMissing(day, today)),
      staleSince: state.isLive ? null : state.syncedAt,
    };
  }, [facility, today, isOnline, state, ownItems, colleagueItems]);
}
