import { DATE, getInstant } from "../../test/builders/attendance";
import {
  buildListedChild,
  buildRollCall,
  buildRollCallAction,
  buildRollCallList,
} from "../../test/builders/safety";
import { applyRollCallAction } from "./applyRollCallAction";
import { countRollCall } from "./rollCall";

const AMARA = buildListedChild();
const BEN = buildListedChild({ childId: "ben", name: "Ben Ito" });
const START = { type: "start", date: DATE, list: buildRollCallList([AMARA, BEN]) };
const SEE_AMARA = { type: "setSeen", child: AMARA, isSeen: true };
const FINISH = { type: "finish", list: START.list, note: "Fire drill" };

function applyIntents(...intents) {
  return intents.reduce(
    (rollCall, intent) => applyRollCallAction(rollCall, buildRollCallAction(intent)).value,
    null,
  );
}

test("a roll call starts with everyone missing", () => {
  expect(countRollCall(applyIntents(START).children)).toEqual({
    seenCount: 0,
    missingCount: 2,
    totalCount: 2,
  });
});

test("a mark records when that child was seen", () => {
  expect(applyIntents(START, SEE_AMARA).children).toMatchObject([
    { seenAt: getInstant("10:02") },
    { seenAt: null },
  ]);
});

test("a mark can be taken back", () => {
  expect(applyIntents(START, SEE_AMARA, { ...SEE_AMARA, isSeen: false }).children[0].seenAt).toBeNull();
});

test("a child who was seen without being stamped in stays on the finished record", () => {
  const clara = buildListedChild({ childId: "clara", presence: "away" });
  const rollCall = applyIntents(START, { ...SEE_AMARA, child: clara }, FINISH);
  expect(countRollCall(rollCall.children)).toEqual({ seenCount: 1, missingCount: 2, totalCount: 3 });
});

test("widening to the whole facility keeps the marks", () => {
  const zuri = buildListedChild({ childId: "zuri", classId: "wrens" });
  const list = buildRollCallList([AMARA, BEN, zuri], { classId: null });
  expect(applyIntents(START, SEE_AMARA, { type: "replaceList", list })).toMatchObject({
    classId: null,
    children: [{ seenAt: getInstant("10:02") }, { seenAt: null }, { seenAt: null }],
  });
});

test.each([START, SEE_AMARA, FINISH])("a replay of $type after a lost reply is skipped", (intent) => {
  const rollCall = intent === START ? applyIntents(START) : applyIntents(START, intent);
  expect(applyRollCallAction(rollCall, buildRollCallAction(intent)).status).toBe("skipped");
});

test("a finished roll call refuses a mark", () => {
  const rollCall = buildRollCall({ finishedAt: getInstant("10:01") });
  expect(applyRollCallAction(rollCall, buildRollCallAction(SEE_AMARA)).status).toBe("refused");
});

test("a mark is refused when its roll call was never started", () => {
  expect(applyRollCallAction(null, buildRollCallAction(SEE_AMARA)).status).toBe("refused");
});
