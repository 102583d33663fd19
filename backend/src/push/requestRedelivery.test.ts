import { requestRedeliveryOnFailure } from "./requestRedelivery";

const FAILED_RESULT = { status: "failed", acceptedCount: 1, failedCount: 2, noTokenCount: 0 };
const buildEvent = (time = new Date()) => ({ document: "staffPosts/post", time: time.toISOString() });

test("a failed push of a recent event throws", () => {
  expect(() => requestRedeliveryOnFailure(FAILED_RESULT, buildEvent())).toThrow("failedCount=2");
});

test("a failed push of an old event is given up", () => {
  expect(() => requestRedeliveryOnFailure(FAILED_RESULT, buildEvent(new Date(0)))).not.toThrow();
});

test("a push without a gateway is not retried", () => {
  const result = { status: "notSetUp", acceptedCount: 0, failedCount: 0, noTokenCount: 0 };
  expect(() => requestRedeliveryOnFailure(result, buildEvent())).not.toThrow();
});
