import { buildDailyEntry, buildEntryAction, buildTestEntryRow } from "../../test/builders/book";
import { createLateAddition } from "./lateAddition";

const action = buildEntryAction();
const committedItem = { action, sync: { status: "committed", revision: 1 } };

test("a committed change is drawn until the snapshot holds it", () => {
  expect(buildTestEntryRow({ queueItems: [committedItem] }).entry.meals).toHaveLength(1);
});

test("a committed change is not drawn over a colleague's later removal", () => {
  const storedEntries = [buildDailyEntry({ appliedActionIds: [action.id, "removal"] })];
  expect(buildTestEntryRow({ storedEntries, queueItems: [committedItem] }).entry.meals).toEqual([]);
});

test.each([
  ["only queued", []],
  ["both queued and stored", [createLateAddition(action, action.intent.change)]],
])("a change to a sent entry that is %s shows as one late addition", (_description, storedAdditions) => {
  const storedEntries = [buildDailyEntry({ status: "sent" })];
  expect(buildTestEntryRow({ storedEntries, storedAdditions, queueItems: [committedItem] })).toMatchObject({
    entry: { meals: [] },
    mergedAdditions: [{ id: action.id }],
  });
});
