import { deviceClock } from "../dev/standIns/deviceClock";
import { refuseChange } from "../domain/outcome";
import { buildAttendanceAction } from "../test/builders/attendance";
import { createMemoryStorage } from "../test/support/memoryStorage";
import { openActionQueue } from "./actionQueue";
import { startQueueRunner } from "./queueRunner";
import { createQueueStorage } from "./queueStorage";

const COMMITTED = { status: "committed", revision: 1 };
const NETWORK_FAILURE = { status: "retry", isNetworkFailure: true };

let storage;
let queue;
let runner;
let replayAction;

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  queue = await openActionQueue(createQueueStorage(storage, "maple-lane"), "noor");
  replayAction = jest.fn().mockResolvedValue(COMMITTED);
  runner = startQueueRunner(queue, deviceClock, replayAction);
});

afterEach(() => runner.stop());

/** An id such as "amara-1" names the child, and so the lane. */
async function enqueueActions(...ids) {
  for (const id of ids) queue.enqueueAction(buildAttendanceAction({ id, childId: id.split("-")[0] }), id);
  await jest.advanceTimersByTimeAsync(0);
}

const getReplayedIds = () => replayAction.mock.calls.map(([action]) => action.id);
const getStatuses = () => queue.store.getState().items.map(({ sync }) => sync.status);

test("an action is in storage before it is sent", async () => {
  let storedCountAtReplay;
  replayAction.mockImplementation(async () => {
    storedCountAtReplay = storage.values.size;
    return COMMITTED;
  });
  await enqueueActions("amara-1");
  expect(storedCountAtReplay).toBe(1);
});

test("a hung action holds back its own lane only", async () => {
  replayAction.mockReturnValueOnce(new Promise(() => undefined));
  await enqueueActions("amara-1", "amara-2", "ben-1");
  expect(getStatuses()).toEqual(["pending", "pending", "committed"]);
});

test("an unknown outcome is retried on a timer, before later actions", async () => {
  replayAction.mockResolvedValueOnce(NETWORK_FAILURE);
  await enqueueActions("amara-1", "amara-2");
  await jest.runAllTimersAsync();
  expect(getReplayedIds()).toEqual(["amara-1", "amara-1", "amara-2"]);
});

test("a reconnection retries without waiting for the timer", async () => {
  replayAction.mockResolvedValueOnce(NETWORK_FAILURE);
  await enqueueActions("amara-1");
  runner.skipBackoff();
  await jest.advanceTimersByTimeAsync(0);
  expect(getStatuses()).toEqual(["committed"]);
});

test("a denial parks its lane and lets other lanes go on", async () => {
  replayAction.mockResolvedValueOnce(refuseChange("No access", "denied"));
  await enqueueActions("amara-1", "amara-2", "ben-1");
  expect(getStatuses()).toEqual(["refused", "pending", "committed"]);
});

test("a conflict does not hold back later actions in its lane", async () => {
  replayAction.mockResolvedValueOnce(refuseChange("Already recorded", "conflict"));
  await enqueueActions("amara-1", "amara-2");
  expect(getStatuses()).toEqual(["refused", "committed"]);
});

test("retrying a refused action also retries those refused after it", async () => {
  replayAction
    .mockResolvedValueOnce(refuseChange("Absent", "conflict"))
    .mockResolvedValueOnce(refuseChange("Not arrived"));
  await enqueueActions("amara-1", "amara-2");
  queue.retryAction("amara-1");
  await jest.advanceTimersByTimeAsync(0);
  expect(getStatuses()).toEqual(["committed", "committed"]);
});

test("discarding a denied action releases its lane", async () => {
  replayAction.mockResolvedValueOnce(refuseChange("No access", "denied"));
  await enqueueActions("amara-1", "amara-2");
  queue.discardAction("amara-1");
  await jest.advanceTimersByTimeAsync(0);
  expect(getStatuses()).toEqual(["committed"]);
});

test("a stopped runner sends nothing", async () => {
  runner.stop();
  await enqueueActions("amara-1");
  expect(replayAction).not.toHaveBeenCalled();
});
