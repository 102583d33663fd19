import * as v from "valibot";
import {
  dateRangeSchema,
  formatDateRange,
  getMonthRange,
  getWeekRange,
  listDates,
  shiftRange,
} from "./dateRange";

test.each([
  ["2027-01-31", "2027-01-01", "2027-01-31"],
  ["2027-02-10", "2027-02-01", "2027-02-28"],
  ["2028-02-01", "2028-02-01", "2028-02-29"],
])("the month of %s runs from %s to %s", (date, from, to) => {
  expect(getMonthRange(date)).toEqual({ from, to });
});

test("the week of a Sunday starts on the Monday before it", () => {
  expect(getWeekRange("2027-01-03")).toEqual({ from: "2026-12-28", to: "2027-01-03" });
});

test("a range lists both of its ends", () => {
  expect(listDates({ from: "2026-12-31", to: "2027-01-02" })).toEqual([
    "2026-12-31",
    "2027-01-01",
    "2027-01-02",
  ]);
});

test.each([
  ["2027-01-01", "2027-01-31", 1, "February 2027"],
  ["2027-01-01", "2027-01-31", -1, "December 2026"],
  ["2027-01-07", "2027-01-07", -1, "Wed 6 Jan 2027"],
  ["2027-01-04", "2027-01-10", 1, "11 Jan – 17 Jan 2027"],
  ["2027-01-04", "2027-01-10", -1, "28 Dec 2026 – 3 Jan 2027"],
])("%s to %s shifted by %i is %s", (from, to, direction, expected) => {
  expect(formatDateRange(shiftRange({ from, to }, direction))).toBe(expected);
});

test("a whole leap year is a valid range", () => {
  expect(v.is(dateRangeSchema, { from: "2028-01-01", to: "2028-12-31" })).toBe(true);
});

test.each([
  ["2027-01-08", "2027-01-07", "to", "The last day cannot be before the first day."],
  ["2027-01-01", "2028-01-02", "to", "Choose at most 366 days."],
  [null, "2027-01-07", "from", "Enter a date."],
  ["2027-02-01", "2027-02-30", "to", "That date does not exist."],
])("%s to %s is refused at the field %s with: %s", (from, to, field, message) => {
  const [issue] = v.safeParse(dateRangeSchema, { from, to }).issues;
  expect([v.getDotPath(issue), issue.message]).toEqual([field, message]);
});
