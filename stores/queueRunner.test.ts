import { deviceClock } from "../dev/standIns/deviceClock";
import { refuseChange } from "../domain/outcome";
import { buildAttendanceAction, getInstant } from "../test/builders/attendance";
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

test.each(["denied", "clock"])("a %s refusal parks its lane and lets other lanes go on", async (type) => {
  replayAction.mockResolvedValueOnce(refuseChange("Refused", type));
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

test("retrying denials leaves other refusals parked", async () => {
  for (const type of ["denied", "conflict", "clock"])
    replayAction.mockResolvedValueOnce(refuseChange("Refused", type));
  await enqueueActions("amara-1", "ben-1", "clara-1");
  queue.retryDeniedActions();
  await jest.advanceTimersByTimeAsync(0);
  expect(getStatuses()).toEqual(["committed", "refused", "refused"]);
});

describe("an action that its author has undone", () => {
  const undo = buildAttendanceAction({
    id: "undo",
    intent: {
      type: "undoArrival",
      visitIndex: 0,
      replaces: getInstant("08:00"),
      restoredAbsenceReason: null,
    },
  });

  test("leaves the queue when it is refused", async () => {
    replayAction.mockResolvedValueOnce(refuseChange("Already recorded", "conflict"));
    queue.enqueueAction(buildAttendanceAction(), "arrival");
    queue.enqueueAction(undo, "undo");
    await jest.advanceTimersByTimeAsync(0);
    expect(queue.store.getState().items).toMatchObject([{ action: undo, sync: { status: "committed" } }]);
  });

  test("leaves the queue when it was refused before the undo", async () => {
    replayAction.mockResolvedValueOnce(refuseChange("No access", "denied"));
    await enqueueActions("amara-1");
    queue.enqueueAction(undo, "undo");
    await jest.advanceTimersByTimeAsync(0);
    expect(queue.store.getState().items).toMatchObject([{ action: undo, sync: { status: "committed" } }]);
  });
});

describe("restamping an action from a clock that was ahead", () => {
  const now = getInstant("07:00");
  const getTimes = () => queue.store.getState().items.map(({ action }) => action.at);

  beforeEach(() => {
    replayAction.mockImplementation(async ({ at }) =>
      at > now ? refuseChange("Ahead", "clock") : COMMITTED,
    );
  });

  test("saves its whole lane and no other", async () => {
    await enqueueActions("amara-1", "amara-2", "ben-1");
    queue.restampAction("amara-1", now);
    await jest.advanceTimersByTimeAsync(0);
    expect(getStatuses()).toEqual(["committed", "committed", "refused"]);
  });

  test("never moves a time forward", async () => {
    await enqueueActions("amara-1");
    queue.restampAction("amara-1", getInstant("09:00"));
    expect(getTimes()).toEqual([getInstant("08:00")]);
  });

  test("keeps the time by which an undo names its stamp", async () => {
    const at = getInstant("08:30");
    await enqueueActions("amara-1");
    queue.enqueueAction(
      buildAttendanceAction({ at, intent: { type: "depart", visitIndex: 0 } }),
      "departure",
    );
    queue.enqueueAction(
      buildAttendanceAction({ at, intent: { type: "undoDeparture", visitIndex: 0, replaces: at } }),
      "undo",
    );
    queue.restampAction("amara-1", now);
    expect(getTimes()).toEqual([now, at, now]);
  });
});
