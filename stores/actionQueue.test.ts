import { buildAttendanceAction } from "../test/builders/attendance";
import { createMemoryStorage } from "../test/support/memoryStorage";
import { openActionQueue } from "./actionQueue";
import { createQueueStorage } from "./queueStorage";

function openQueue(storage, uid = "noor", facilityId = "maple-lane") {
  return openActionQueue(createQueueStorage(storage, facilityId), uid);
}

async function storeActions(storage, actions) {
  const queue = await openQueue(storage);
  for (const action of actions) queue.enqueueAction(action, "label");
  await queue.waitForStorage();
  return queue;
}

test("actions come back whole and in order after a restart", async () => {
  const storage = createMemoryStorage();
  const actions = ["c", "a", "b"].map((id) => buildAttendanceAction({ id }));
  await storeActions(storage, actions);

  const { items } = (await openQueue(storage)).store.getState();

  expect(items.map((item) => item.action)).toEqual(actions);
});

test("another user sees the actions as a colleague's, not as their own", async () => {
  const storage = createMemoryStorage();
  const action = buildAttendanceAction();
  await storeActions(storage, [action]);

  expect((await openQueue(storage, "sam")).store.getState()).toMatchObject({
    items: [],
    colleagueItems: [{ action }],
  });
});

test("a user of another facility sees none of the actions", async () => {
  const storage = createMemoryStorage();
  await storeActions(storage, [buildAttendanceAction()]);

  expect((await openQueue(storage, "sam", "maple")).store.getState()).toMatchObject({
    items: [],
    colleagueItems: [],
  });
});

test("a corrupt item is reported and the others still load", async () => {
  const storage = createMemoryStorage();
  await storeActions(storage, [
    buildAttendanceAction({ id: "first" }),
    buildAttendanceAction({ id: "second" }),
  ]);
  const [firstKey] = await storage.getAllKeys();
  await storage.setItem(firstKey, '{"sequence":');

  expect((await openQueue(storage)).store.getState()).toMatchObject({
    items: [{ action: { id: "second" } }],
    unreadableKeys: [firstKey],
  });
});

test("full storage gives up cached results to keep an action", async () => {
  const storage = createMemoryStorage(1000);
  await storage.setItem("plumlet:cache:v1:children", "x".repeat(990));

  await storeActions(storage, [buildAttendanceAction()]);

  expect((await openQueue(storage)).store.getState().items).toHaveLength(1);
});

test("an action that storage refuses stays in memory and is reported", async () => {
  const action = buildAttendanceAction();
  const queue = await storeActions(createMemoryStorage(0), [action]);
  expect(queue.store.getState()).toMatchObject({ items: [{ action }], unstoredActionIds: [action.id] });
});
