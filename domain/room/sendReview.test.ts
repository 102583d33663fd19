import { buildDailyEntry, buildEntryAction, buildNap, buildTestEntryRow } from "../../test/builders/book";
import { reviewDrafts } from "./sendReview";

const draft = buildDailyEntry({ note: "Built a tower." });

function listBlockers(sources, { dayOverrides = {}, uploads = [] } = {}) {
  return reviewDrafts([buildTestEntryRow(sources, dayOverrides)], uploads).map(({ blocker }) => blocker);
}

test.each([
  ["with a note", draft, null],
  ["with nothing in it", buildDailyEntry(), "The entry is empty."],
  [
    "with a nap in progress",
    buildDailyEntry({ naps: [buildNap({ end: null })] }),
    "End the nap before sending.",
  ],
])("a draft %s is reviewed", (_description, entry, expected) => {
  expect(listBlockers({ storedEntries: [entry] })).toEqual([expected]);
});

test("a draft with a photo that is still uploading is not ready", () => {
  const uploads = [{ owner: { id: draft.id }, status: "uploading" }];
  expect(listBlockers({ storedEntries: [draft] }, { uploads })).toEqual(["Waiting for 1 upload to finish."]);
});

test("a draft with a refused change is not ready", () => {
  const queueItems = [{ action: buildEntryAction(), sync: { status: "refused" } }];
  expect(listBlockers({ storedEntries: [draft], queueItems })).toEqual([
    expect.stringContaining("could not be saved"),
  ]);
});

test("a sent entry is left out, so that Send all never spends its edit", () => {
  expect(listBlockers({ storedEntries: [{ ...draft, status: "sent" }] })).toEqual([]);
});

test("an absent child with an empty entry is left out", () => {
  expect(listBlockers({}, { dayOverrides: { status: "absent" } })).toEqual([]);
});
