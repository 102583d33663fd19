import type { AttendanceDay } from "./attendanceDay";

export const COUNT_CATEGORIES = ["expected", "present", "absent", "departed", "notYetArrived"] as const;
export type CountCategory = (typeof COUNT_CATEGORIES)[number];
export type AttendanceCounts = Record<CountCategory, number>;

/** A child who is not booked belongs to no category until they arrive. */
export function getCountCategory(day: AttendanceDay): Exclude<CountCategory, "expected"> | null {
  if (!day.booked && !day.arrivedAt) return null;
  return day.status === "expected" ? "notYetArrived" : day.status;
}

/** `expected` is the sum of the other four. */
export function countAttendance(days: readonly AttendanceDay[]): AttendanceCounts {
  const counts = { expected: 0, present: 0, absent: 0, departed: 0, notYetArrived: 0 };
  for (const day of days) {
    const category = getCountCategory(day);
    if (!category) continue;
    counts[category] += 1;
    counts.expected += 1;
  }
  return counts;
}
