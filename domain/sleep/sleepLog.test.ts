import { getInstant } from "../../test/builders/attendance";
import { buildDailyEntry, buildLateAddition, buildNap, buildSleepCheck } from "../../test/builders/book";
import { TOKYO } from "../../test/builders/office";
import { getTimeInZone } from "../time/zonedTime";
import { buildSleepLog } from "./sleepLog";

function buildLog(sources) {
  return buildSleepLog({
    entries: [],
    lateAdditions: [],
    checks: [],
    timezone: TOKYO,
    now: getInstant("13:20"),
    ...sources,
  });
}

function listMissedTimes(napFields, checks) {
  const nap = buildNap({ start: "12:30", end: "13:15", checkMinutes: 15, ...napFields });
  const [napLog] = buildLog({ entries: [buildDailyEntry({ naps: [nap] })], checks });
  return napLog.missedCheckTimes.map((instant) => getTimeInZone(instant, TOKYO));
}

const buildChecks = (times) => times.map((time) => buildSleepCheck({ at: getInstant(time) }));

test.each([
  [["12:45", "13:00"], []],
  [["12:40", "12:50", "13:05"], []],
  [["12:46", "13:00"], ["12:45"]],
  [["12:40"], ["12:55", "13:10"]],
  [[], ["12:45", "13:00"]],
  [
    ["12:20", "13:16"],
    ["12:45", "13:00"],
  ],
])("a nap from 12:30 to 13:15, checked at %j, misses %j", (checkTimes, expected) => {
  expect(listMissedTimes({}, buildChecks(checkTimes))).toEqual(expected);
});

test("a nap in progress misses checks only up to now", () => {
  expect(listMissedTimes({ end: null }, [])).toEqual(["12:45", "13:00", "13:15"]);
});

test("a nap in a class with no interval misses nothing", () => {
  expect(listMissedTimes({ checkMinutes: null }, [])).toEqual([]);
});

test("a round that left the child out is not a check of that child", () => {
  const check = buildSleepCheck({
    at: getInstant("12:45"),
    observations: [{ childId: "ben", position: "back" }],
  });
  expect(listMissedTimes({ end: "12:50" }, [check])).toEqual(["12:45"]);
});

test("a nap that exists only as a late addition is in the log", () => {
  const lateAdditions = [buildLateAddition({ change: { field: "naps", before: null, after: buildNap() } })];
  expect(buildLog({ lateAdditions, checks: buildChecks(["12:45"]) })).toMatchObject([
    { childId: "amara", checks: [{ authorId: "noor", position: "back" }] },
  ]);
});
