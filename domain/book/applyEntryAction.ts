import { acceptChange, refuseChange, skipChange, type Outcome } from "../outcome";
import { findNapCorrection } from "../sleep/napCorrection";
import { applyEntryChange } from "./applyEntryChange";
import type { DailyEntry } from "./dailyEntry";
import type { EntryAction, EntryIntent } from "./entryAction";
import { findOpenNap, isRecordEmpty, type EntryRecord } from "./entryRecord";
import { createLateAddition, type LateAddition } from "./lateAddition";

const MAX_ACTION_COUNT = 5000;
const LOCKED_MESSAGE = "This entry was locked at the end of its day.";

/** `late` leaves the entry alone: the author stores `lateAddition` instead. */
export type EntryOutcome = Outcome<DailyEntry> | { status: "late"; lateAddition: LateAddition };

/** Why `record` cannot go to parents, or null when it can. */
export function findRecordProblem(record: EntryRecord): string | null {
  if (isRecordEmpty(record)) return "Nothing to send yet.";
  return findOpenNap(record) ? "End the nap before sending." : null;
}

function sendDraft(entry: DailyEntry, at: Date, isLocked: boolean): Outcome<DailyEntry> {
  if (entry.status !== "draft") return skipChange();
  const problem = isLocked ? LOCKED_MESSAGE : findRecordProblem(entry);
  return problem ? refuseChange(problem) : acceptChange({ ...entry, status: "sent", sentAt: at });
}

function sendEdit(
  entry: DailyEntry,
  { record, lateAdditionIds }: Extract<EntryIntent, { type: "sendEdit" }>,
  at: Date,
  isLocked: boolean,
): Outcome<DailyEntry> {
  if (entry.status === "draft") return refuseChange("This entry has not been sent yet.");
  if (lateAdditionIds.every((id) => entry.appliedActionIds.includes(id))) return skipChange();
  if (entry.status === "edited") return refuseChange("This entry has already had its one edit.", "conflict");
  const problem = isLocked ? LOCKED_MESSAGE : findRecordProblem(record);
  if (problem) return refuseChange(problem);
  const { meals, naps, toilets, temperature, note, photoPaths } = record;
  return acceptChange({
    ...entry,
    meals,
    naps,
    toilets,
    temperature,
    note,
    photoPaths,
    status: "edited",
    editedAt: at,
    appliedActionIds: [...entry.appliedActionIds, ...lateAdditionIds],
  });
}

function appendNapCorrections(entry: DailyEntry, changedEntry: DailyEntry, action: EntryAction): DailyEntry {
  const corrections = entry.naps.flatMap((nap) => {
    const changedNap = changedEntry.naps.find(({ id }) => id === nap.id) ?? null;
    return findNapCorrection(nap, changedNap, action) ?? [];
  });
  return { ...changedEntry, napCorrections: [...entry.napCorrections, ...corrections] };
}

function applyIntent(entry: DailyEntry, action: EntryAction, isLocked: boolean): EntryOutcome {
  const { intent, at } = action;
  if (intent.type === "send") return sendDraft(entry, at, isLocked);
  if (intent.type === "sendEdit") return sendEdit(entry, intent, at, isLocked);
  if (isLocked || entry.status !== "draft")
    return { status: "late", lateAddition: createLateAddition(action, intent.change) };
  const outcome = applyEntryChange(entry, intent.change);
  if (outcome.status === "accepted") return acceptChange(appendNapCorrections(entry, outcome.value, action));
  // A change with no effect still has its id recorded, so that it cannot take effect on a later replay.
  return outcome.status === "skipped" ? acceptChange(entry) : outcome;
}

/** The one rule for an entry. It draws the screen, and runs in the author's transaction and in Functions. */
export function applyEntryAction(entry: DailyEntry, action: EntryAction, isLocked: boolean): EntryOutcome {
  if (entry.appliedActionIds.includes(action.id)) return skipChange();
  const outcome = applyIntent(entry, action, isLocked);
  if (outcome.status !== "accepted") return outcome;
  const appliedActionIds = [...outcome.value.appliedActionIds, action.id];
  if (appliedActionIds.length > MAX_ACTION_COUNT)
    return refuseChange(`This entry has reached its limit of ${MAX_ACTION_COUNT} changes.`);
  const updatedAt = entry.updatedAt && entry.updatedAt > action.at ? entry.updatedAt : action.at;
  return acceptChange({ ...outcome.value, updatedAt, appliedActionIds });
}
