import { randomUUID } from "node:crypto";
import type { AttendanceAction, AttendanceIntent } from "../../domain/attendance/attendanceAction";
import { createAttendanceDay, type AttendanceDay } from "../../domain/attendance/attendanceDay";
import { getInstantInZone } from "../../domain/time/zonedTime";
import { buildChild, buildFacility, TOKYO } from "./office";

/** A Thursday. */
export const DATE = "2027-01-07";
export const ARRIVE: AttendanceIntent = { type: "arrive", clearsAbsence: false };

export function getInstant(time: string, date = DATE): Date {
  return getInstantInZone(date, time, TOKYO);
}

export function buildAttendanceDay(overrides: Partial<AttendanceDay> = {}): AttendanceDay {
  return {
    ...createAttendanceDay(
      buildChild({ id: overrides.childId ?? "amara" }),
      buildFacility(),
      overrides.date ?? DATE,
    ),
    ...overrides,
  };
}

export function buildAttendanceAction(overrides: Partial<AttendanceAction> = {}): AttendanceAction {
  const { childId = "amara", date = DATE } = overrides;
  return {
    id: randomUUID(),
    kind: "attendance",
    authorId: "noor",
    at: getInstant("08:00"),
    timezone: TOKYO,
    documentId: `${childId}_${date}`,
    childId,
    date,
    intent: ARRIVE,
    ...overrides,
  };
}
