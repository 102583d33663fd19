import fc from "fast-check";
import * as v from "valibot";
import { buildDailyEntry, buildEntryAction } from "../../test/builders/book";
import {
  assertProperty,
  defineConcurrentHistory,
  selectAcceptedSteps,
} from "../../test/builders/concurrentHistory";
import { listEntryChanges } from "../../test/soak/actions/entryActions";
import { applyEntryAction } from "./applyEntryAction";
import { applyEntryChange } from "./applyEntryChange";
import { dailyEntrySchema } from "./dailyEntry";
import { invertChange } from "./entryChange";
import { mergeNote } from "./mergeNote";

function listChangeActions(entry, stamp) {
  return listEntryChanges(entry, stamp).map((change) =>
    buildEntryAction({ ...stamp, intent: { type: "change", change } }),
  );
}

function listAllActions(entry, stamp) {
  const editIntent = {
    type: "sendEdit",
    record: { ...entry, note: stamp.id },
    lateAdditionIds: [`late-${stamp.id}`],
  };
  return [
    ...listChangeActions(entry, stamp),
    ...[{ type: "send" }, editIntent].map((intent) => buildEntryAction({ ...stamp, intent })),
  ];
}

const applyUnlocked = (entry, action) => applyEntryAction(entry, action, false);
const draftHistoryArbitrary = defineConcurrentHistory(buildDailyEntry(), listChangeActions, applyUnlocked);
const fullHistoryArbitrary = defineConcurrentHistory(buildDailyEntry(), listAllActions, applyUnlocked);

function listChanges(steps, field) {
  return steps.map(({ action }) => action.intent.change).filter((change) => change.field === field);
}

test("an entry always passes its schema", () => {
  assertProperty(fullHistoryArbitrary, (steps) => {
    for (const { after } of steps) expect(v.safeParse(dailyEntrySchema, after).issues).toBeUndefined();
  });
});

test("naps never overlap", () => {
  assertProperty(draftHistoryArbitrary, (steps) => {
    for (const { after } of steps) {
      const times = after.naps.flatMap(({ start, end }) => [start, end ?? "24:00"]);
      expect(times).toEqual([...times].sort());
    }
  });
});

test.each(["meals", "toilets"])("every row added to %s stays, once, until someone removes it", (field) => {
  assertProperty(draftHistoryArbitrary, (steps) => {
    const changes = listChanges(steps, field);
    const addedIds = changes.filter(({ before }) => before === null).map(({ after }) => after.id);
    const removedIds = changes.filter(({ after }) => after === null).map(({ before }) => before.id);
    const storedIds = steps.at(-1).after[field].map(({ id }) => id);
    expect(storedIds.sort()).toEqual(addedIds.filter((id) => !removedIds.includes(id)).sort());
  });
});

test("every line appended to the note stays, once", () => {
  assertProperty(draftHistoryArbitrary, (steps) => {
    const appendedLines = listChanges(steps, "note").map(({ after }) => after.split("\n").at(-1));
    expect(steps.at(-1).after.note.split("\n").filter(Boolean).sort()).toEqual(appendedLines.sort());
  });
});

test("two people who edit the same note anywhere both keep what they typed", () => {
  const lineEditArbitrary = fc.record({ index: fc.nat(5), removedCount: fc.nat(2), addedCount: fc.nat(2) });
  const editsArbitrary = fc.array(lineEditArbitrary, { minLength: 1, maxLength: 2 });
  const originalLines = ["Painted.", "", "Sang.", "", "Slept well."];

  function editNote(author, edits) {
    const lines = [...originalLines];
    for (const [editIndex, { index, removedCount, addedCount }] of edits.entries())
      lines.splice(
        index,
        removedCount,
        ...Array.from({ length: addedCount }, (_, lineIndex) => `${author} ${editIndex}.${lineIndex}`),
      );
    return lines;
  }

  assertProperty(fc.tuple(editsArbitrary, editsArbitrary), ([noorEdits, samEdits]) => {
    const [noorLines, samLines] = [editNote("noor", noorEdits), editNote("sam", samEdits)];
    const mergedLines = mergeNote(noorLines.join("\n"), originalLines.join("\n"), samLines.join("\n")).split(
      "\n",
    );
    const selectTypedLines = (lines) => lines.filter((line) => !originalLines.includes(line)).sort();
    expect(selectTypedLines(mergedLines)).toEqual(selectTypedLines([...noorLines, ...samLines]));
  });
});

test("an accepted action is skipped however late it is replayed, even after the lock", () => {
  assertProperty(fc.tuple(fullHistoryArbitrary, fc.boolean()), ([steps, isLocked]) => {
    for (const { action } of selectAcceptedSteps(steps))
      expect(applyEntryAction(steps.at(-1).after, action, isLocked)).toEqual({ status: "skipped" });
  });
});

test("a change that arrives after Send becomes a late addition under its own author and time", () => {
  assertProperty(fullHistoryArbitrary, (steps) => {
    const lateSteps = steps.filter(
      ({ action, before }) => action.intent.type === "change" && before.status !== "draft",
    );
    for (const {
      action: { id, authorId, at, intent },
      outcome,
    } of lateSteps)
      expect(outcome).toMatchObject({
        status: "late",
        lateAddition: { id, authorId, at, change: intent.change },
      });
  });
});

test("a locked entry accepts nothing", () => {
  assertProperty(fullHistoryArbitrary, (steps) => {
    for (const { action, before } of steps)
      expect(applyEntryAction(before, action, true).status).not.toBe("accepted");
  });
});

test("an entry is sent at most once, and then edited at most once", () => {
  assertProperty(fullHistoryArbitrary, (steps) => {
    const sendTypes = selectAcceptedSteps(steps)
      .map(({ action }) => action.intent.type)
      .filter((type) => type !== "change");
    expect(sendTypes).toEqual(["send", "sendEdit"].slice(0, sendTypes.length));
  });
});

test("the inverse of a change undoes it", () => {
  assertProperty(draftHistoryArbitrary, (steps) => {
    const { action, after: entry } = steps.at(-1);
    for (const change of listEntryChanges(entry, { ...action, id: "undone" })) {
      const outcome = applyEntryChange(entry, change);
      if (outcome.status === "accepted")
        expect(applyEntryChange(outcome.value, invertChange(change)).value).toEqual(entry);
    }
  });
});
