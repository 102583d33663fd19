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
