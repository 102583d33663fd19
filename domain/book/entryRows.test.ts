import {
  buildChangeIntent,
  buildDailyEntry,
  buildEntryAction,
  buildNap,
  buildTestEntryRow,
} from "../../test/builders/book";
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

describe("what a colleague left unsynced on the device", () => {
  const nap = buildNap({ end: null });
  const napAction = buildEntryAction({ authorId: "sam", intent: buildChangeIntent("naps", null, nap) });
  const napItem = { sequence: 1, action: napAction, sync: { status: "pending" } };

  test("shows if it is a nap", () => {
    expect(buildTestEntryRow({ colleagueItems: [napItem] })).toMatchObject({
      record: { naps: [nap] },
      waitingNapItems: [napItem],
    });
  });

  test("does not show if it is a meal", () => {
    expect(buildTestEntryRow({ colleagueItems: [{ ...napItem, action }] }).record.meals).toEqual([]);
  });

  test("applies before the user's later changes", () => {
    const undoAction = buildEntryAction({ intent: buildChangeIntent("naps", nap, null) });
    const queueItems = [{ ...napItem, sequence: 2, action: undoAction }];
    expect(buildTestEntryRow({ colleagueItems: [napItem], queueItems }).record.naps).toEqual([]);
  });

  test("stops waiting once the stored entry holds it", () => {
    const storedEntries = [buildDailyEntry({ naps: [nap], appliedActionIds: [napAction.id] })];
    expect(buildTestEntryRow({ colleagueItems: [napItem], storedEntries }).waitingNapItems).toEqual([]);
  });
});
