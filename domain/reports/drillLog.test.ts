import { getInstant } from "../../test/builders/attendance";
import { REPORT_CONTEXT } from "../../test/builders/reports";
import { buildListedChild, buildRollCall } from "../../test/builders/safety";
import { buildDrillLogRows } from "./drillLog";

const SEEN_CHILD = buildListedChild({ seenAt: getInstant("10:01") });

function buildRow(overrides) {
  const rollCall = buildRollCall({
    children: [SEEN_CHILD],
    finishedAt: getInstant("10:02:15"),
    ...overrides,
  });
  return buildDrillLogRows([rollCall], null, REPORT_CONTEXT)[0];
}

test("a finished roll call with everyone seen is complete", () => {
  expect(buildRow({})).toMatchObject({
    timeText: "10:00",
    durationText: "2 min 15 s",
    scopeName: "Robins",
    authorName: "Noor Haddad",
    resultText: "1 of 1 seen",
    isComplete: true,
  });
});

test("children who were not seen are named, and those who were away are not counted", () => {
  const children = [
    SEEN_CHILD,
    buildListedChild({ name: "Ben Ito", seenAt: null }),
    buildListedChild({ name: "Zuri Okoye", seenAt: null, presence: "unknown" }),
    buildListedChild({ name: "Clara Voss", seenAt: null, presence: "away" }),
  ];
  expect(buildRow({ children })).toMatchObject({
    resultText: "1 of 3 seen",
    isComplete: false,
    remarks: ["Not seen: Ben Ito", "Not seen, attendance unknown: Zuri Okoye"],
  });
});

test("an abandoned roll call is not complete", () => {
  expect(buildRow({ finishedAt: null })).toMatchObject({ durationText: "Not finished", isComplete: false });
});

test("a roll call that could not list a class is not complete", () => {
  expect(buildRow({ classId: null, unlistedClassIds: ["wrens"] })).toMatchObject({
    isComplete: false,
    remarks: ["Classes not on the list: Wrens"],
  });
});

test("a class's log holds its own and the whole facility's roll calls, newest first", () => {
  const rollCalls = [
    buildRollCall({ startedAt: getInstant("09:00") }),
    buildRollCall({ startedAt: getInstant("10:00"), classId: "wrens" }),
    buildRollCall({ startedAt: getInstant("11:00"), classId: null }),
  ];
  expect(buildDrillLogRows(rollCalls, "robins", REPORT_CONTEXT).map((row) => row.scopeName)).toEqual([
    "Whole facility",
    "Robins",
  ]);
});
