import { getInstant } from "../../test/builders/attendance";
import {
  buildChangeIntent,
  buildDailyEntry,
  buildEntryAction,
  buildLateAddition,
  buildNap,
  buildSleepCheck,
  buildTestEntryRow,
} from "../../test/builders/book";
import { TOKYO } from "../../test/builders/office";
import { getNextCheckTime, listSleepers } from "./sleepers";

function buildSleepingRow(childId, start, status = "present") {
  const storedEntries = [buildDailyEntry({ childId, naps: [buildNap({ start, end: null })] })];
  return buildTestEntryRow({ storedEntries }, { childId, status });
}

const getDueTime = (rows, checks = []) => getNextCheckTime(listSleepers(rows, checks, TOKYO), 15);

test("no check is due while nobody sleeps", () => {
  expect(getDueTime([buildTestEntryRow()])).toBeNull();
});

test("the first check is due one interval after the first child fell asleep", () => {
  expect(getDueTime([buildSleepingRow("amara", "12:40"), buildSleepingRow("ben", "12:30")])).toEqual(
    getInstant("12:45"),
  );
});

test("a check moves the due time only for the children in it", () => {
  const rows = [buildSleepingRow("amara", "12:30"), buildSleepingRow("ben", "12:35")];
  expect(getDueTime(rows, [buildSleepCheck({ at: getInstant("12:44") })])).toEqual(getInstant("12:50"));
});

test("a check from an earlier nap does not count", () => {
  expect(
    getDueTime([buildSleepingRow("amara", "12:30")], [buildSleepCheck({ at: getInstant("09:30") })]),
  ).toEqual(getInstant("12:45"));
});

test.each([
  ["expected", 1],
  ["departed", 0],
])("a child with a nap in progress who is %s makes %i sleepers", (status, expected) => {
  expect(listSleepers([buildSleepingRow("amara", "12:30", status)], [], TOKYO)).toHaveLength(expected);
});

test("a child who falls asleep after their entry was sent is a sleeper", () => {
  const change = { field: "naps", before: null, after: buildNap({ start: "16:00", end: null }) };
  const row = buildTestEntryRow({
    storedEntries: [buildDailyEntry({ status: "edited" })],
    storedAdditions: [buildLateAddition({ change })],
  });
  expect(getDueTime([row])).toEqual(getInstant("16:15"));
});

test("a child whose nap a colleague left unsynced on the device is a sleeper", () => {
  const intent = buildChangeIntent("naps", null, buildNap({ start: "12:30", end: null }));
  const colleagueItems = [
    { action: buildEntryAction({ authorId: "sam", intent }), sync: { status: "pending" } },
  ];
  expect(getDueTime([buildTestEntryRow({ colleagueItems })])).toEqual(getInstant("12:45"));
});
