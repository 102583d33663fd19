import { attendanceDaySchema } from "../../domain/attendance/attendanceDay";
import type { LocalDate } from "../../domain/schemas";
import { defineSource } from "../firebase/dataSource";

export function getFacilityAttendanceSource(date: LocalDate) {
  return defineSource(
    attendanceDaySchema,
    { collection: "attendance", filters: [["date", "==", date]] },
    { retention: { date } },
  );
}

export function getClassAttendanceSource(classId: string, date: LocalDate) {
  return defineSource(
    attendanceDaySchema,
    {
      collection: "attendance",
      filters: [
        ["classId", "==", classId],
        ["date", "==", date],
      ],
    },
    {
      retention: { date },
      superset: { key: getFacilityAttendanceSource(date).key, includes: (day) => day.classId === classId },
    },
  );
}

/** The days of `childIds` in any class. An `in` filter takes at most 30 values. */
export function getChildrenAttendanceSource(childIds: string[], date: LocalDate) {
  return defineSource(
    attendanceDaySchema,
    {
      collection: "attendance",
      filters: [
        ["childId", "in", childIds.slice(0, 30)],
        ["date", "==", date],
      ],
    },
    { retention: { date } },
  );
}

/** The class's days with an arrival and no departure. It names no date, so that its stored result outlasts a weekend. */
export function getOpenVisitsSource(classId: string) {
  return defineSource(attendanceDaySchema, {
    collection: "attendance",
    filters: [
      ["classId", "==", classId],
      ["status", "==", "present"],
    ],
    orderBy: ["date", "desc"],
    limit: 200,
  });
}
