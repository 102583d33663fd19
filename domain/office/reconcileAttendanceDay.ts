import { createAttendanceDay, type AttendanceDay, type HistoryLine } from "../attendance/attendanceDay";
import { isChildEnrolled, type Child } from "./child";
import type { Facility } from "./facility";

const PLANNED_ABSENCE_INTENT = "planAbsence";
const STAFF_ABSENCE_INTENTS = ["markAbsent", "clearAbsence"];

export type HistoryStamp = Pick<HistoryLine, "id" | "at" | "by">;

function hasStaffStatus(day: AttendanceDay): boolean {
  return day.arrivedAt !== null || day.history.some(({ intent }) => STAFF_ABSENCE_INTENTS.includes(intent));
}

function applyPlannedStatus(day: AttendanceDay, planned: AttendanceDay, stamp: HistoryStamp): AttendanceDay {
  const { status, absenceReason } = planned;
  if (hasStaffStatus(day) || day.absenceReason === absenceReason) return day;
  const change = absenceReason === null ? "Planned absence removed" : `Planned absence: ${absenceReason}`;
  const history = [...day.history, { ...stamp, change, intent: PLANNED_ABSENCE_INTENT }];
  return { ...day, status, absenceReason, history };
}

/**
 * Updates a stored day from `child` and `facility`, and keeps everything that staff recorded. Returns null when the
 * day should be deleted: the child is not enrolled on its date and staff recorded nothing.
 */
export function reconcileAttendanceDay(
  storedDay: AttendanceDay,
  child: Child,
  facility: Facility,
  stamp: HistoryStamp,
): AttendanceDay | null {
  const day = { ...storedDay, childName: child.name, classId: child.classId };
  if (isChildEnrolled(child, day.date)) {
    const planned = createAttendanceDay(child, facility, day.date);
    const { booked, expectedIn, expectedOut } = planned;
    return applyPlannedStatus({ ...day, booked, expectedIn, expectedOut }, planned, stamp);
  }
  if (day.arrivedAt !== null) return day;
  if (day.history.every(({ intent }) => intent === PLANNED_ABSENCE_INTENT)) return null;
  return day.status === "absent" ? day : { ...day, booked: false, expectedIn: null, expectedOut: null };
}
