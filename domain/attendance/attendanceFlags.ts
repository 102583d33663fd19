import type { LocalDate } from "../schemas";
import { getInstantInZone, getMinutesBetween, MINUTE_MS } from "../time/zonedTime";
import type { AttendanceDay, HistoryLine } from "./attendanceDay";

const OVERDUE_AFTER_MS = 30 * MINUTE_MS;

/** Minutes since the expected arrival, or null when the child is not overdue. */
export function getOverdueMinutes(day: AttendanceDay, now: Date, timezone: string): number | null {
  if (day.status !== "expected" || !day.booked || !day.expectedIn) return null;
  const expectedAt = getInstantInZone(day.date, day.expectedIn, timezone);
  return now.getTime() > expectedAt.getTime() + OVERDUE_AFTER_MS ? getMinutesBetween(expectedAt, now) : null;
}

/** Minutes that a present child has stayed past the expected pick-up, or null. */
export function getLatePickupMinutes(day: AttendanceDay, now: Date, timezone: string): number | null {
  if (day.status !== "present" || !day.expectedOut) return null;
  const minutes = getMinutesBetween(getInstantInZone(day.date, day.expectedOut, timezone), now);
  return minutes > 0 ? minutes : null;
}

export function isDepartureMissing(day: AttendanceDay, today: LocalDate): boolean {
  return day.status === "present" && day.date < today;
}

/** The latest call logged about the child's present state. A call from before they arrived no longer counts. */
export function findLatestCall(day: AttendanceDay): HistoryLine | undefined {
  return day.history
    .filter((line) => line.intent === "logCall" && (day.arrivedAt === null || line.at > day.arrivedAt))
    .at(-1);
}
