import { formatAge, formatDuration, parseTypedTime } from "./timeText";

test.each([
  ["830", "08:30"],
  ["8:30", "08:30"],
  ["8.30", "08:30"],
  ["08:30", "08:30"],
  ["8h30", "08:30"],
  ["８：３０", "08:30"],
  ["08:30:00", "08:30"],
  [" 8 ", "08:00"],
  ["1415", "14:15"],
  ["2:15 pm", "14:15"],
  ["2 P.M.", "14:00"],
  ["12:05am", "00:05"],
  ["12pm", "12:00"],
])("typed time %p parses to %s", (text, expected) => {
  expect(parseTypedTime(text)).toBe(expected);
});

test.each(["", "24:00", "8:60", "8:3", "13 pm", "noon", "83000"])("typed time %p is refused", (text) => {
  expect(parseTypedTime(text)).toBeNull();
});

test.each([
  [45, "45 min"],
  [65, "1 h 05"],
  [585, "9 h 45"],
  [660, "11 h"],
])("%i minutes read as %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ["2027-01-08T10:00:00Z", "Just now"],
  ["2027-01-08T09:48:00Z", "12 min ago"],
  ["2027-01-08T08:04:00Z", "Today 8:04"],
  ["2027-01-07T16:30:00Z", "Yesterday 16:30"],
  ["2027-01-04T09:15:00Z", "4 Jan 9:15"],
  ["2026-12-30T09:15:00Z", "30 Dec 2026"],
])("the age of %s at 10:00 on 8 January is %s", (instant, expected) => {
  expect(formatAge(new Date(instant), new Date("2027-01-08T10:00:00Z"), "UTC")).toBe(expected);
});
