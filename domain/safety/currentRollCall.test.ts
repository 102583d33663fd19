import { DATE, getInstant } from "../../test/builders/attendance";
import {
  buildListedChild,
  buildRollCall,
  buildRollCallAction,
  buildRollCallList,
} from "../../test/builders/safety";
import { buildLatestRollCall, isRollCallCurrent } from "./currentRollCall";

const START = { type: "start", date: DATE, list: buildRollCallList() };
const SEE_AMARA = { type: "setSeen", child: buildListedChild(), isSeen: true };

function buildItem(intent, overrides = {}) {
  return { action: buildRollCallAction(intent, overrides), sync: { status: "pending" } };
}

test("a roll call that only the queue holds is rebuilt from it", () => {
  const rollCall = buildLatestRollCall(null, [buildItem(START), buildItem(SEE_AMARA)]);
  expect(rollCall.children).toMatchObject([{ seenAt: getInstant("10:02") }]);
});

test("queued marks apply to a roll call whose start has synced", () => {
  const rollCall = buildLatestRollCall(buildRollCall(), [buildItem(SEE_AMARA)]);
  expect(rollCall.children).toMatchObject([{ seenAt: getInstant("10:02") }]);
});

test("a new roll call inherits no marks from the one before it", () => {
  const items = [buildItem(SEE_AMARA), buildItem(START, { documentId: "next" })];
  expect(buildLatestRollCall(buildRollCall(), items)).toMatchObject({
    id: "next",
    children: [{ seenAt: null }],
  });
});

test.each([
  ["10:50", true],
  ["10:51", false],
])("last marked at 10:20 and reopened at %s, a roll call resumes: %s", (time, expected) => {
  const rollCall = buildRollCall({ children: [buildListedChild({ seenAt: getInstant("10:20") })] });
  expect(isRollCallCurrent(rollCall, "robins", getInstant(time))).toBe(expected);
});

test("a finished roll call does not resume", () => {
  const rollCall = buildRollCall({ finishedAt: getInstant("10:03") });
  expect(isRollCallCurrent(rollCall, "robins", getInstant("10:04"))).toBe(false);
});

test("another class's roll call does not resume", () => {
  expect(isRollCallCurrent(buildRollCall(), "wrens", getInstant("10:01"))).toBe(false);
});
