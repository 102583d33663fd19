import { getInstant } from "../../test/builders/attendance";
import {
  buildChangeIntent,
  buildDailyEntry,
  buildEntryAction,
  buildLateAddition,
  buildNap,
  buildSleepCheck,
} from "../../test/builders/book";
import { TOKYO } from "../../test/builders/office";
import { applyEntryAction } from "../book/applyEntryAction";
import { getTimeInZone } from "../time/zonedTime";
import { buildSleepLog } from "./sleepLog";

function buildLog(sources) {
  return buildSleepLog({
    entries: [],
    lateAdditions: [],
    checks: [],
    days: [],
    timezone: TOKYO,
    now: getInstant("13:20"),
    ...sources,
  });
}

function formatMissedTimes(napLogs) {
  return napLogs
    .flatMap((log) => log.missedCheckTimes)
    .map((instant) => getTimeInZone(instant, TOKYO))
    .sort();
}

function listMissedTimes(napFields, checks, days = []) {
  const nap = buildNap({ start: "12:30", end: "13:15", checkMinutes: 15, ...napFields });
  return formatMissedTimes(buildLog({ entries: [buildDailyEntry({ naps: [nap] })], checks, days }));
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

test("no check falls due after a sleeping child is collected", () => {
  const day = { id: buildDailyEntry().id, departedAt: getInstant("12:50") };
  expect(listMissedTimes({ end: null }, [], [day])).toEqual(["12:45"]);
});

describe("an unchecked nap from 12:30", () => {
  const nap = buildNap({ start: "12:30", end: null, checkMinutes: 15 });
  const missedTimes = ["12:45", "13:00", "13:15"];
  const corrections = [
    ["removed", null],
    ["given an earlier end", { ...nap, end: "12:40" }],
    ["given a later start", { ...nap, start: "12:50" }],
  ];

  function changeNap(time, before, after, entry = buildDailyEntry({ naps: [nap] })) {
    const action = buildEntryAction({
      at: getInstant(time),
      intent: buildChangeIntent("naps", before, after),
    });
    return applyEntryAction(entry, action, false).value;
  }

  test.each(corrections)("keeps its missed checks when it is %s at 13:20", (_description, after) => {
    expect(formatMissedTimes(buildLog({ entries: [changeNap("13:20", nap, after)] }))).toEqual(missedTimes);
  });

  test.each(corrections)("keeps its missed checks when it is %s after Send", (_description, after) => {
    const lateAdditions = [
      buildLateAddition({ at: getInstant("12:30"), change: { field: "naps", before: null, after: nap } }),
      buildLateAddition({ at: getInstant("13:20"), change: { field: "naps", before: nap, after } }),
    ];
    expect(formatMissedTimes(buildLog({ lateAdditions }))).toEqual(missedTimes);
  });

  test("misses no check after its removal", () => {
    expect(formatMissedTimes(buildLog({ entries: [changeNap("12:50", nap, null)] }))).toEqual(["12:45"]);
  });

  test("misses each check once when it is removed and entered again", () => {
    const newNap = buildNap({ start: "12:35", end: null, checkMinutes: 15 });
    const entry = changeNap("13:20", null, newNap, changeNap("13:20", nap, null));
    expect(formatMissedTimes(buildLog({ entries: [entry] }))).toEqual(missedTimes);
  });

  test.each([
    ["undone before a check is late", "12:45", null],
    ["ended as the child wakes", "13:20", { ...nap, end: "13:20" }],
  ])("stores no correction when it is %s", (_description, time, after) => {
    expect(changeNap(time, nap, after).napCorrections).toEqual([]);
  });
});
