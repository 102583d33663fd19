import { readFileSync } from "node:fs";
import { actionSchema } from "../domain/queue/action";
import { createMemoryStorage } from "../test/support/memoryStorage";
import { createQueueStorage } from "./queueStorage";

/** One stored value per line. A device can hold any of them across an app update, so add lines and never edit one. */
const STORED_VALUES = readFileSync("test/formats/queueV1.jsonl", "utf8").trim().split("\n");

test.each(STORED_VALUES.map((json) => [JSON.parse(json).action.id, json]))(
  "a version 1 item opens with every field: %s",
  async (actionId, json) => {
    const storage = createMemoryStorage();
    await storage.setItem(`plumlet:queue:v1:maple-lane:noor:${actionId}`, json);

    const { items } = await createQueueStorage(storage, "maple-lane").readItems();

    expect(JSON.parse(JSON.stringify(items))).toMatchObject([JSON.parse(json)]);
  },
);

test("every action kind has a stored value", () => {
  const storedKinds = STORED_VALUES.map((json) => JSON.parse(json).action.kind);
  const kinds = actionSchema.options.map((schema) => schema.entries.kind.literal);
  expect(new Set(storedKinds)).toEqual(new Set(kinds));
});
