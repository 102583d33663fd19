import { getInstant } from "../../test/builders/attendance";
import { buildDailyEntry, buildLateAddition, buildMeal, buildNap } from "../../test/builders/book";
import { collapseLateAdditions, mergeLateAdditions } from "./lateAddition";

const entry = buildDailyEntry({ status: "sent", naps: [buildNap({ start: "12:30", end: "14:00" })] });

function buildAddition(time, field, before, after) {
  return buildLateAddition({ at: getInstant(time), change: { field, before, after } });
}

test("additions apply in the order in which they were made", () => {
  const nap = buildNap({ start: "16:00", end: null });
  const additions = [
    buildAddition("16:30", "naps", nap, { ...nap, end: "16:30" }),
    buildAddition("16:00", "naps", null, nap),
  ];
  expect(mergeLateAdditions(entry, additions).record.naps[1]).toMatchObject({ start: "16:00", end: "16:30" });
});

test("another child's addition is left out", () => {
  expect(mergeLateAdditions(entry, [buildLateAddition({ childId: "ben" })]).mergedAdditions).toEqual([]);
});

test("an addition that the edit took in is no longer late", () => {
  const addition = buildLateAddition();
  expect(
    mergeLateAdditions({ ...entry, appliedActionIds: [addition.id] }, [addition]).mergedAdditions,
  ).toEqual([]);
});

test("an addition that contradicts the entry is kept apart", () => {
  const addition = buildAddition("16:00", "naps", null, buildNap({ start: "13:00", end: "13:30" }));
  expect(mergeLateAdditions(entry, [addition])).toEqual({
    record: entry,
    mergedAdditions: [],
    conflictingAdditions: [addition],
  });
});

test("an undone addition collapses to nothing", () => {
  const meal = buildMeal();
  expect(
    collapseLateAdditions([
      buildAddition("16:00", "meals", null, meal),
      buildAddition("16:01", "meals", meal, null),
    ]),
  ).toEqual([]);
});

test("a note that was saved as it was typed collapses to its final text", () => {
  const additions = [
    buildAddition("16:00", "note", "", "Bum"),
    buildAddition("16:01", "note", "Bum", "Bumped a knee"),
  ];
  expect(collapseLateAdditions(additions)).toMatchObject([
    { change: { before: "", after: "Bumped a knee" } },
  ]);
});
