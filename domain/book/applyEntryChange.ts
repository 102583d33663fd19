import { acceptChange, refuseChange, type Outcome } from "../outcome";
import { applyNapChange } from "./applyNapChange";
import { applyRowChange, CONFLICT_MESSAGE } from "./applyRowChange";
import type { EntryChange, ValueChange } from "./entryChange";
import { MAX_NOTE_LENGTH, MAX_PHOTO_COUNT, type EntryRecord, type Toilet } from "./entryRecord";
import { mergeNote } from "./mergeNote";

function applyToiletChange(toilets: Toilet[], change: ValueChange<Toilet>): Outcome<Toilet[]> {
  const outcome = applyRowChange(toilets, change);
  if (outcome.status !== "accepted") return outcome;
  return acceptChange(outcome.value.sort((first, second) => first.at.localeCompare(second.at)));
}

function applyPhotoChange(paths: string[], { before, after }: ValueChange<string>): Outcome<string[]> {
  const keptPaths = paths.filter((path) => path !== before);
  if (after === null || keptPaths.includes(after)) return acceptChange(keptPaths);
  return keptPaths.length < MAX_PHOTO_COUNT
    ? acceptChange([...keptPaths, after])
    : refuseChange(`An entry holds ${MAX_PHOTO_COUNT} photos. Remove one, then try again.`);
}

function applyNoteChange(note: string, before: string, after: string): Outcome<string> {
  const mergedNote = mergeNote(note, before, after);
  return mergedNote.length <= MAX_NOTE_LENGTH
    ? acceptChange(mergedNote)
    : refuseChange(
        `With a colleague’s text, the note is over ${MAX_NOTE_LENGTH} characters. Shorten it, then try again.`,
        "conflict",
      );
}

function getChangedValue(record: EntryRecord, change: EntryChange): Outcome<EntryRecord[keyof EntryRecord]> {
  switch (change.field) {
    case "meals":
      return applyRowChange(record.meals, change);
    case "naps":
      return applyNapChange(record.naps, change);
    case "toilets":
      return applyToiletChange(record.toilets, change);
    case "photoPaths":
      return applyPhotoChange(record.photoPaths, change);
    case "note":
      return applyNoteChange(record.note, change.before, change.after);
    case "temperature":
      return record.temperature === change.before || record.temperature === change.after
        ? acceptChange(change.after)
        : refuseChange(CONFLICT_MESSAGE, "conflict");
  }
}

export function applyEntryChange<TRecord extends EntryRecord>(
  record: TRecord,
  change: EntryChange,
): Outcome<TRecord> {
  const outcome = getChangedValue(record, change);
  return outcome.status === "accepted" ? acceptChange({ ...record, [change.field]: outcome.value }) : outcome;
}
