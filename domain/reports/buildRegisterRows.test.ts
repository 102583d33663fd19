import { ARRIVE, buildAttendanceDay } from "../../test/builders/attendance";
import { buildChild } from "../../test/builders/office";
import { buildAttendedDay, buildRecordedDay, buildTestRegister, RANGE } from "../../test/builders/reports";
import { countAttendedOnDate, countChildren, listRegisterColumns, sumRows } from "./registerTotals";

test("a withdrawn child keeps their days, with empty cells after the last one", () => {
  const days = [buildAttendedDay("08:00", "12:00", { date: RANGE.from })];
  const [row] = buildTestRegister(days, { children: [buildChild({ active: false })] });
  expect(row).toMatchObject({ isWithdrawn: true, cells: [{ mark: "attended", minutes: 240 }, null, null] });
});

test("a child who moved has a row in each class and counts as one child", () => {
  const rows = buildTestRegister([
    buildAttendedDay("08:00", "12:00", { date: RANGE.from }),
    buildAttendedDay("08:00", "13:00", { classId: "wrens" }),
  ]);
  expect(rows.map((row) => `${row.className} ${sumRows([row]).minutes}`)).toEqual([
    "Robins 240",
    "Wrens 300",
  ]);
  expect(countChildren(rows)).toBe(1);
});

test("rows are ordered by class and then by the child's current name", () => {
  const children = [
    buildChild({ id: "first", name: "Ava", classId: "wrens" }),
    buildChild({ id: "second", name: "Zoë" }),
    buildChild({ id: "third", name: "Émile" }),
  ];
  const days = children.map(({ id, classId }) => buildAttendanceDay({ childId: id, classId }));
  expect(buildTestRegister(days, { children }).map((row) => row.name)).toEqual(["Émile", "Zoë", "Ava"]);
});

test("two children with one name stay apart", () => {
  const children = [buildChild({ id: "first" }), buildChild({ id: "second" })];
  const days = children.map(({ id }) => buildAttendanceDay({ childId: id }));
  expect(buildTestRegister(days, { children })).toHaveLength(2);
});

test("an unbooked day with no record has no details", () => {
  const [row] = buildTestRegister([buildAttendanceDay({ booked: false })]);
  expect(row.days).toEqual([]);
});

test("a missing departure counts as a day present and adds no hours", () => {
  const rows = buildTestRegister([
    buildAttendedDay("08:00", "16:30", { date: RANGE.from }),
    buildRecordedDay([["08:00", ARRIVE]]),
    buildAttendanceDay({ date: RANGE.to, status: "absent" }),
  ]);
  expect(sumRows(rows)).toEqual({ attendedCount: 2, absentCount: 1, missingDepartureCount: 1, minutes: 510 });
});

test("a date's total is zero when nobody came and empty when nobody was booked", () => {
  const rows = buildTestRegister([
    buildAttendedDay("08:00", "16:30", { date: RANGE.from }),
    buildAttendanceDay({ status: "absent" }),
    buildAttendanceDay({ date: RANGE.to, booked: false }),
  ]);
  expect(listRegisterColumns(RANGE).map((column) => countAttendedOnDate(rows, column))).toEqual([1, 0, null]);
});
