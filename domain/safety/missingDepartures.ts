import { isDepartureMissing } from "../attendance/attendanceFlags";
import {
  buildAttendanceRows,
  type AttendanceRow,
  type AttendanceSources,
} from "../attendance/attendanceRows";

/**
 * The days before `sources.date` that have an arrival and no departure, latest first. `sources.storedDays` holds
 * the stored days with an open visit, of any date. The user's pending arrivals count too.
 */
export function listMissingDepartures(sources: Omit<AttendanceSources, "colleagueItems">): AttendanceRow[] {
  const { date: today, storedDays, ownItems } = sources;
  const actions = ownItems.map((item) => item.action);
  const dates = new Set([...storedDays, ...actions].map(({ date }) => date).filter((date) => date < today));

  // A committed arrival proves nothing: if its visit were still open, `storedDays` would hold it.
  const hasOpenVisit = ({ day, unsyncedItems }: AttendanceRow) =>
    storedDays.some(({ id }) => id === day.id) || unsyncedItems.some(({ sync }) => sync.status === "pending");

  return [...dates]
    .sort()
    .reverse()
    .flatMap((date) =>
      buildAttendanceRows({
        ...sources,
        date,
        colleagueItems: [],
        storedDays: storedDays.filter((day) => day.date === date),
      }),
    )
    .filter((row) => isDepartureMissing(row.day, today) && hasOpenVisit(row));
}
