import { buildAttendanceDay, DATE, getInstant } from "../../test/builders/attendance";
import { buildChild, buildFacility, buildSchedule, TOKYO } from "../../test/builders/office";
import { countAttendance } from "./attendanceCounts";
import { createAttendanceDay, getAttendedMinutes } from "./attendanceDay";
import { getLatePickupMinutes, getOverdueMinutes, isDepartureMissing } from "./attendanceFlags";

const presentDay = buildAttendanceDay({ status: "present", arrivedAt: getInstant("08:00") });

test("a new day takes its times from the child's schedule", () => {
  const child = buildChild({ schedule: buildSchedule("08:15", "15:30", [4]) });
  expect(createAttendanceDay(child, buildFacility(), DATE)).toMatchObject({
    status: "expected",
    booked: true,
    expectedIn: "08:15",
    expectedOut: "15:30",
  });
});

test("a child is not booked on a weekday outside their schedule", () => {
  const child = buildChild({ schedule: buildSchedule("08:15", "15:30", [1]) });
  expect(createAttendanceDay(child, buildFacility(), DATE)).toMatchObject({
    booked: false,
    expectedIn: null,
  });
});

test("nobody is booked on a closed date", () => {
  expect(createAttendanceDay(buildChild(), buildFacility({ closedDates: [DATE] }), DATE).booked).toBe(false);
});

test("a day inside a planned absence starts absent", () => {
  const child = buildChild({ plannedAbsences: [{ id: "trip", from: DATE, to: DATE, reason: "Holiday" }] });
  expect(createAttendanceDay(child, buildFacility(), DATE)).toMatchObject({
    status: "absent",
    absenceReason: "Holiday",
  });
});

test.each([
  ["08:30", null],
  ["08:31", 31],
])("due at 08:00 and seen at %s, the overdue minutes are %s", (time, expected) => {
  expect(getOverdueMinutes(buildAttendanceDay(), getInstant(time), TOKYO)).toBe(expected);
});

test("a child who is not booked is never overdue", () => {
  expect(getOverdueMinutes(buildAttendanceDay({ booked: false }), getInstant("12:00"), TOKYO)).toBeNull();
});

test.each([
  ["17:00", null],
  ["17:12", 12],
])("due out at 17:00 and present at %s, the late minutes are %s", (time, expected) => {
  expect(getLatePickupMinutes(presentDay, getInstant(time), TOKYO)).toBe(expected);
});

test("a child never stamped out is missing a departure next morning, and no time is invented", () => {
  expect(isDepartureMissing(presentDay, "2027-01-08")).toBe(true);
  expect(getAttendedMinutes(presentDay)).toBe(0);
});

test("a child who is not booked counts only after arriving", () => {
  const days = [
    buildAttendanceDay(),
    buildAttendanceDay({ status: "absent" }),
    buildAttendanceDay({ booked: false }),
    { ...presentDay, booked: false },
  ];
  expect(countAttendance(days)).toEqual({
    expected: 3,
    present: 1,
    absent: 1,
    departed: 0,
    notYetArrived: 1,
  });
});
