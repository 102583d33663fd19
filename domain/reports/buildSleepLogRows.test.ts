import { getInstant } from "../../test/builders/attendance";
import { buildDailyEntry, buildLateAddition, buildNap, buildSleepCheck } from "../../test/builders/book";
import { REPORT_CONTEXT } from "../../test/builders/reports";
import { buildSleepLogRows } from "./buildSleepLogRows";
import { FACILITY_SCOPE } from "./reportFilter";

function buildRows(overrides) {
  const defaults = {
    scope: FACILITY_SCOPE,
    entries: [],
    lateAdditions: [],
    checks: [],
    days: [],
    now: getInstant("18:00"),
  };
  return buildSleepLogRows({ ...defaults, getChildName: (childId) => childId, ...overrides }, REPORT_CONTEXT);
}

function buildNapEntry(start, end, overrides = {}) {
  return buildDailyEntry({ naps: [buildNap({ start, end, checkMinutes: 15 })], ...overrides });
}

function buildChecks(...times) {
  return times.map((time) => buildSleepCheck({ at: getInstant(time) }));
}

function listEventTexts(row) {
  return row.events.map(({ timeText, resultText }) => `${timeText} ${resultText}`);
}

test("a check shows its time, the position and who made it", () => {
  const [row] = buildRows({ entries: [buildNapEntry("12:30", "12:55")], checks: buildChecks("12:44") });
  expect(row.events).toEqual([
    { isMissed: false, timeText: "12:44", resultText: "Back", checkerName: "Noor Haddad" },
  ]);
});

test("a missed check stays missed after a later check", () => {
  const [row] = buildRows({
    entries: [buildNapEntry("12:30", "13:20")],
    checks: buildChecks("12:45", "13:10"),
  });
  expect(listEventTexts(row)).toEqual(["12:45 Back", "13:00 Missed", "13:10 Back"]);
});

test("consecutive missed checks are one event that counts each of them", () => {
  const [row] = buildRows({ entries: [buildNapEntry("12:30", "13:20")] });
  expect(listEventTexts(row)).toEqual(["12:45 – 13:15 3 missed"]);
  expect(row.missedCount).toBe(3);
});

test("checks stay in the log after their nap is deleted", () => {
  const rows = buildRows({ entries: [buildDailyEntry()], checks: buildChecks("12:45") });
  expect(rows).toMatchObject([{ napText: "Outside any recorded nap", checkCount: 1 }]);
});

test("a shortened nap's missed checks are listed with who changed it, and when", () => {
  const nap = buildNap({ start: "12:30", end: null, checkMinutes: 15 });
  const napCorrections = [{ id: "correction", authorId: "noor", at: getInstant("12:55"), nap }];
  expect(buildRows({ entries: [buildNapEntry("12:30", "12:40", { napCorrections })] })).toMatchObject([
    { napText: "12:30 – 12:40 · every 15 min", missedCount: 0 },
    { napText: "Read “Asleep since 12:30” until Noor Haddad corrected it at 12:55", missedCount: 1 },
  ]);
});

test("a nap that was added after the entry was sent is in the log", () => {
  const change = {
    field: "naps",
    before: null,
    after: buildNap({ start: "16:00", end: "16:10", checkMinutes: 15 }),
  };
  const rows = buildRows({
    entries: [buildDailyEntry({ status: "sent" })],
    lateAdditions: [buildLateAddition({ change })],
  });
  expect(rows).toMatchObject([{ napText: "16:00 – 16:10 · every 15 min" }]);
});

test("a nap in a class that does no checks is left out", () => {
  expect(buildRows({ entries: [buildDailyEntry({ naps: [buildNap()] })] })).toEqual([]);
});

test("a child who changed class keeps the checks made in the former class", () => {
  const rows = buildRows({
    scope: { classId: "wrens", childId: null },
    entries: [buildNapEntry("12:30", "12:55", { classId: "wrens" })],
    checks: buildChecks("12:45"),
  });
  expect(rows).toMatchObject([{ className: "Wrens", checkCount: 1, missedCount: 0 }]);
});

test.each([
  ["class", { classId: "wrens", childId: null }],
  ["child", { classId: null, childId: "ben" }],
])("the log of one %s leaves out the checks of other children", (_, scope) => {
  expect(buildRows({ scope, checks: buildChecks("12:45") })).toEqual([]);
});
