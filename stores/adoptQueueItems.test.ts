import { buildEntryAction } from "../test/builders/book";
import { createMemoryStorage } from "../test/support/memoryStorage";
import { openActionQueue } from "./actionQueue";
import { adoptQueueItems } from "./adoptQueueItems";
import { createQueueStorage } from "./queueStorage";

const item = { action: buildEntryAction({ authorId: "noor" }), label: "Nap" };
let queue;

beforeEach(async () => {
  queue = await openActionQueue(createQueueStorage(createMemoryStorage(), "maple-lane"), "sam");
  adoptQueueItems(queue, [item], "sam");
});

test("an adopted action changes only its author", () => {
  expect(queue.store.getState().items).toMatchObject([{ action: { ...item.action, authorId: "sam" } }]);
});

test("an action that is adopted twice is queued once", () => {
  adoptQueueItems(queue, [item], "sam");
  expect(queue.store.getState().items).toHaveLength(1);
});
