import * as v from "valibot";
import { buildChild } from "../../test/builders/office";
import { calendarRangeSchema, groupConsecutiveDates } from "./calendar";
import { listEnrolmentEvents, listUpcomingAbsences } from "./upcomingEvents";

test("a range with no last day is a single day", () => {
  expect(v.parse(calendarRangeSchema, { from: "2027-01-07", to: null })).toEqual({
    from: "2027-01-07",
    to: "2027-01-07",
  });
});

test.each([
  [null, null, "Enter a date."],
  ["2027-02-30", null, "That date does not exist."],
  ["2027-01-07", "2027-01-06", "The last day cannot be before the first day."],
  ["2027-01-07", "2072-01-08", "Choose at most 366 days."],
])("the range %s to %s is refused", (from, to, expected) => {
  expect(() => v.parse(calendarRangeSchema, { from, to })).toThrow(expected);
});

test("consecutive dates are grouped into ranges", () => {
  expect(groupConsecutiveDates(["2027-01-01", "2027-01-06", "2026-12-31"])).toEqual([
    { from: "2026-12-31", to: "2027-01-01" },
    { from: "2027-01-06", to: "2027-01-06" },
  ]);
});

test("an absence is upcoming until its last day has passed", () => {
  const plannedAbsences = [
    { id: "ended", from: "2027-01-04", to: "2027-01-05", reason: "Holiday" },
    { id: "ending", from: "2027-01-06", to: "2027-01-07", reason: "Holiday" },
  ];
  const absences = listUpcomingAbsences([buildChild({ plannedAbsences })], "2027-01-07");
  expect(absences.map(({ absence }) => absence.id)).toEqual(["ending"]);
});

test("coming first and last days are listed by date", () => {
  const children = [
    buildChild({ startDate: "2025-09-01", leaveDate: "2027-07-30" }),
    buildChild({ startDate: "2027-02-01" }),
  ];
  expect(listEnrolmentEvents(children, "2027-01-07")).toMatchObject([
    { type: "start", date: "2027-02-01" },
    { type: "leave", date: "2027-07-30" },
  ]);
});
