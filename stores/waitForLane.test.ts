import { buildEntryAction } from "../test/builders/book";
import { createMemoryStorage } from "../test/support/memoryStorage";
import { openActionQueue } from "./actionQueue";
import { createConnectionStore } from "./connectionStore";
import { createQueueStorage } from "./queueStorage";
import { waitForLane } from "./waitForLane";

const change = buildEntryAction();
const send = buildEntryAction({ intent: { type: "send" } });
let session;

beforeEach(async () => {
  const queue = await openActionQueue(createQueueStorage(createMemoryStorage(), "maple-lane"), "noor");
  queue.enqueueAction(change, "Meal");
  session = { queue, connection: createConnectionStore() };
});

test.each([
  [{ status: "committed", revision: 1, committedAt: new Date(0) }, "drained"],
  [{ status: "refused", refusal: { type: "conflict", message: "No" } }, "refused"],
])("a pending change that settles as %j leaves the lane %s", async (sync, expected) => {
  const result = waitForLane(session, send);
  session.queue.setSyncState(change.id, sync);
  expect(await result).toBe(expected);
});

test("the wait ends when the connection drops", async () => {
  const result = waitForLane(session, send);
  session.connection.setState({ hasNetwork: false });
  expect(await result).toBe("offline");
});

test("another child's pending change does not hold the lane", async () => {
  expect(await waitForLane(session, buildEntryAction({ childId: "ben" }))).toBe("drained");
});
