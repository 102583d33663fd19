import { buildDailyEntry, buildMeal, buildNap, buildToilet } from "../../test/builders/book";
import { applyEntryChange } from "./applyEntryChange";
import { invertChange } from "./entryChange";

function applyChange(fields, field, before, after) {
  return applyEntryChange(buildDailyEntry(fields), { field, before, after });
}

describe("rows", () => {
  const meal = buildMeal();

  test("an added row joins a colleague's", () => {
    const snack = buildMeal({ item: "Apple" });
    expect(applyChange({ meals: [meal] }, "meals", null, snack).value.meals).toEqual([meal, snack]);
  });

  test("an update keeps a colleague's change to another field of the row", () => {
    const outcome = applyChange({ meals: [{ ...meal, item: "Soup" }] }, "meals", meal, {
      ...meal,
      amount: "half",
    });
    expect(outcome.value.meals).toEqual([{ ...meal, item: "Soup", amount: "half" }]);
  });

  test.each([
    [
      "an update of a field that a colleague changed",
      [{ ...meal, amount: "none" }],
      { ...meal, amount: "half" },
    ],
    ["an update of a removed row", [], { ...meal, amount: "half" }],
    ["the removal of a row that a colleague changed", [{ ...meal, amount: "none" }], null],
  ])("%s is a conflict", (_description, meals, after) => {
    expect(applyChange({ meals }, "meals", meal, after).refusal.type).toBe("conflict");
  });

  test("the inverse of a change restores the record", () => {
    const entry = buildDailyEntry();
    const change = { field: "meals", before: null, after: meal };
    expect(applyEntryChange(applyEntryChange(entry, change).value, invertChange(change)).value).toEqual(
      entry,
    );
  });

  test("a full list refuses another row", () => {
    const meals = Array.from({ length: 40 }, () => buildMeal());
    expect(applyChange({ meals }, "meals", null, meal).refusal.message).toBe("This list is full at 40 rows.");
  });

  test("toileting rows are kept in order of time", () => {
    const outcome = applyChange(
      { toilets: [buildToilet({ at: "11:00" })] },
      "toilets",
      null,
      buildToilet({ at: "09:00" }),
    );
    expect(outcome.value.toilets.map(({ at }) => at)).toEqual(["09:00", "11:00"]);
  });
});

describe("naps", () => {
  const nap = buildNap({ start: "12:30", end: "14:00" });

  test("a nap inside another is refused, naming the other nap", () => {
    const outcome = applyChange({ naps: [nap] }, "naps", null, buildNap({ start: "13:00", end: "13:30" }));
    expect(outcome.refusal.message).toBe("This overlaps another nap: 12:30 – 14:00.");
  });

  test("a nap can start in the minute that another ended", () => {
    expect(
      applyChange({ naps: [nap] }, "naps", null, buildNap({ start: "14:00", end: null })).value.naps,
    ).toHaveLength(2);
  });

  test("a nap cannot end before it starts", () => {
    expect(applyChange({}, "naps", null, buildNap({ start: "12:30", end: "02:15" })).refusal.message).toMatch(
      /after the start/,
    );
  });

  describe("that two teachers both logged", () => {
    const ownNap = buildNap({ start: "12:32", end: null });
    const colleagueNap = { ...nap, end: null };

    test("are stored once", () => {
      expect(applyChange({ naps: [colleagueNap] }, "naps", null, ownNap).status).toBe("skipped");
    });

    test("end when either teacher wakes the child", () => {
      const outcome = applyChange({ naps: [colleagueNap] }, "naps", ownNap, { ...ownNap, end: "13:40" });
      expect(outcome.value.naps).toEqual([{ ...colleagueNap, end: "13:40" }]);
    });

    test("stay apart when one had ended before the other began", () => {
      const earlierNap = buildNap({ start: "12:26", end: null });
      const endedNap = { ...earlierNap, end: "12:29" };
      const outcome = applyChange({ naps: [colleagueNap] }, "naps", earlierNap, endedNap);
      expect(outcome.value.naps).toEqual([endedNap, colleagueNap]);
    });

    test("survive the second teacher's undo", () => {
      expect(applyChange({ naps: [colleagueNap] }, "naps", ownNap, null).status).toBe("skipped");
    });

    test.each([
      ["14:03", "skipped"],
      ["13:10", "refused"],
    ])("and ended at 14:00 and %s leave the second end %s", (end, expected) => {
      expect(applyChange({ naps: [nap] }, "naps", ownNap, { ...ownNap, end }).status).toBe(expected);
    });
  });

  test("a morning nap that syncs after a colleague's afternoon nap is stored by its end", () => {
    const morningNap = buildNap({ start: "09:30", end: null });
    const endedNap = { ...morningNap, end: "10:15" };
    expect(applyChange({ naps: [nap] }, "naps", morningNap, endedNap).value.naps).toEqual([endedNap, nap]);
  });

  test("two teachers who wake one child within minutes do not conflict", () => {
    expect(applyChange({ naps: [nap] }, "naps", { ...nap, end: null }, { ...nap, end: "14:02" }).status).toBe(
      "skipped",
    );
  });
});

test("a sixth photo is refused", () => {
  expect(applyChange({ photoPaths: ["1", "2", "3", "4", "5"] }, "photoPaths", null, "6").status).toBe(
    "refused",
  );
});

test("a photo that is added twice is stored once", () => {
  expect(applyChange({ photoPaths: ["1"] }, "photoPaths", null, "1").value.photoPaths).toEqual(["1"]);
});

test("a temperature does not overwrite one that its author never saw", () => {
  expect(applyChange({ temperature: 38.9 }, "temperature", null, 36.6).refusal.type).toBe("conflict");
});

test("a merged note over the limit is refused, not cut", () => {
  expect(applyChange({ note: "a".repeat(1500) }, "note", "", "b".repeat(600)).refusal.type).toBe("conflict");
});
