import { applyEntryChange } from "../../../domain/book/applyEntryChange";
import { createEntryAction } from "../../../domain/book/entryAction";
import { findOpenNap } from "../../../domain/book/entryRecord";
import { buildSendIntent, findSendBlocker } from "../../../domain/book/sendRules";
import { getTimeInZone } from "../../../domain/time/zonedTime";

/** A new row takes the action's id, and so does a new line of the note, which lets the audit count them. */
export function listEntryChanges(record, { id, authorId, at, timezone }) {
  const row = { id, by: authorId };
  const time = getTimeInZone(at, timezone);
  const openNap = findOpenNap(record);
  const lastMeal = record.meals.at(-1);
  const lastToilet = record.toilets.at(-1);
  return [
    { field: "meals", before: null, after: { ...row, item: "Lunch", amount: "all" } },
    { field: "toilets", before: null, after: { ...row, at: time, type: "diaper", note: "" } },
    { field: "note", before: record.note, after: record.note ? `${record.note}\n${id}` : id },
    {
      field: "temperature",
      before: record.temperature,
      after: 36 + ((at.getUTCMinutes() + at.getUTCMilliseconds()) % 20) / 10,
    },
    openNap
      ? { field: "naps", before: openNap, after: { ...openNap, end: time } }
      : { field: "naps", before: null, after: { ...row, start: time, end: null, checkMinutes: 15 } },
    lastMeal && {
      field: "meals",
      before: lastMeal,
      after: { ...lastMeal, amount: lastMeal.amount === "all" ? "half" : "all" },
    },
    lastToilet && { field: "toilets", before: lastToilet, after: null },
  ].filter(Boolean);
}

export function generateEntryChange({ view, stamp, random }) {
  const { record, day } = random.pickItem(view.entryRows);
  const change = random.pickItem(listEntryChanges(record, stamp));
  const isAccepted = applyEntryChange(record, change).status === "accepted";
  return isAccepted ? createEntryAction(stamp, day, { type: "change", change }) : null;
}

/** Sends a draft, or makes the one edit of a sent entry. */
export function generateEntrySend({ view, stamp, random }) {
  const rows = view.entryRows.filter(
    (row) =>
      !row.isLocked &&
      row.entry.status !== "edited" &&
      row.unsyncedItems.length === 0 &&
      !findSendBlocker(row),
  );
  if (rows.length === 0) return null;
  const row = random.pickItem(rows);
  return createEntryAction(stamp, row.day, buildSendIntent(row));
}
