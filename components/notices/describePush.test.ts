import { buildSentNotice } from "../../test/builders/notices";
import { describePush } from "./describePush";

const buildPush = (overrides) => ({
  status: "finished",
  acceptedCount: 0,
  failedCount: 0,
  noTokenCount: 0,
  ...overrides,
});

test.each([
  [null, "Push waiting to go out…"],
  [buildPush({ acceptedCount: 24 }), "Push sent to 24 parents."],
  [buildPush({ noTokenCount: 1 }), "Nobody was alerted. 1 parent cannot get a push."],
  [buildPush({ status: "failed", failedCount: 2 }), "Push failed for 2 parents. Nobody was alerted."],
  [buildPush({ status: "notSetUp" }), expect.stringContaining("not set up")],
])("the push result %j is described truthfully", (push, expected) => {
  expect(describePush(buildSentNotice({ push })).message).toEqual(expected);
});
