import { ARRIVE } from "../../test/builders/attendance";
import { buildChild } from "../../test/builders/office";
import { buildAttendedDay, buildRecordedDay, buildTestRegister, RANGE } from "../../test/builders/reports";
import { formatRegisterDaysCsv, formatRegisterGridCsv } from "./registerCsv";

const DAYS = [
  buildAttendedDay("08:00", "16:20", { date: RANGE.from }),
  buildRecordedDay([["08:05", ARRIVE]]),
  buildRecordedDay([["08:00", { type: "markAbsent", reason: "fever", replaces: null }]], { date: RANGE.to }),
];

function splitLines(csv) {
  return csv.trim().split("\r\n");
}

test("the CSV of every day has a line for each child and day", () => {
  expect(splitLines(formatRegisterDaysCsv(buildTestRegister(DAYS)))).toEqual([
    "Child,Birth date,Class,Withdrawn,Date,Status,Arrived,Departed,Hours,Minutes,Visits,Absence reason,Recorded by,Corrections",
    "Amara Okoye,2023-04-15,Robins,No,2027-01-06,Present,08:00,16:20,8.33,500,8:00 – 16:20,,Noor Haddad,",
    "Amara Okoye,2023-04-15,Robins,No,2027-01-07,Departure missing,08:05,,0,0,8:05 – no departure,,Noor Haddad,",
    "Amara Okoye,2023-04-15,Robins,No,2027-01-08,Absent,,,0,0,,fever,Noor Haddad,",
  ]);
});

test("the CSV of the grid has a column for each date and a line of totals", () => {
  expect(splitLines(formatRegisterGridCsv(buildTestRegister(DAYS), RANGE))).toEqual([
    "Child,Birth date,Class,Withdrawn,2027-01-06,2027-01-07,2027-01-08,Days present,Days absent,Departures missing,Hours",
    "Amara Okoye,2023-04-15,Robins,No,8.33,Departure missing,Absent,2,1,1,8.33",
    "Total present,,,,1,1,0,2,1,1,8.33",
  ]);
});

describe.each([
  ["every day", formatRegisterDaysCsv],
  ["the grid", formatRegisterGridCsv],
])("in the CSV of %s", (_, formatRegisterCsv) => {
  test.each([
    ["=SUM(1,1)", `"'=SUM(1,1)"`],
    ["<b>Al</b>", "<b>Al</b>"],
  ])("a child named %s stays text", (name, expectedCell) => {
    const rows = buildTestRegister(DAYS, { children: [buildChild({ name })] });
    expect(formatRegisterCsv(rows, RANGE)).toContain(`\r\n${expectedCell},2023-04-15,`);
  });
});
