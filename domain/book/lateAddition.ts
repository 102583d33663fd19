import * as v from "valibot";
import { instantSchema, localDateSchema } from "../schemas";
import { applyEntryChange } from "./applyEntryChange";
import { listChangedKeys } from "./applyRowChange";
import type { DailyEntry } from "./dailyEntry";
import { entryChangeSchema, type EntryChange } from "./entryChange";
import type { EntryRecord } from "./entryRecord";

/** A change that reached an entry after Send or after the lock. Only staff can read it, and nobody can alter it. */
export const lateAdditionSchema = v.object({
  /** The id of the action that carried the change. */
  id: v.string(),
  childId: v.string(),
  classId: v.string(),
  date: localDateSchema,
  authorId: v.string(),
  at: instantSchema,
  change: entryChangeSchema,
});
export type LateAddition = v.InferOutput<typeof lateAdditionSchema>;

export function createLateAddition(
  { id, childId, classId, date, authorId, at }: Omit<LateAddition, "change">,
  change: EntryChange,
): LateAddition {
  return { id, childId, classId, date, authorId, at, change };
}

export interface MergedRecord {
  /** The entry's record with `mergedAdditions` applied: everything that staff know of the day. */
  record: EntryRecord;
  mergedAdditions: LateAddition[];
  /** Additions that contradict the record, such as an overlapping nap. */
  conflictingAdditions: LateAddition[];
}

/** Applies, oldest first, those of `lateAdditions` that belong to `entry` and that its edit has not taken in. */
export function mergeLateAdditions(entry: DailyEntry, lateAdditions: readonly LateAddition[]): MergedRecord {
  const additions = lateAdditions
    .filter(({ childId, date }) => childId === entry.childId && date === entry.date)
    .filter(({ id }) => !entry.appliedActionIds.includes(id))
    .sort((first, second) => first.at.getTime() - second.at.getTime());
  const result: MergedRecord = { record: entry, mergedAdditions: [], conflictingAdditions: [] };
  for (const addition of additions) {
    const outcome = applyEntryChange(result.record, addition.change);
    if (outcome.status === "accepted") result.record = outcome.value;
    if (outcome.status === "refused") result.conflictingAdditions.push(addition);
    else result.mergedAdditions.push(addition);
  }
  return result;
}

function getTargetKey(change: EntryChange): string {
  if (change.field === "note" || change.field === "temperature") return change.field;
  if (change.field === "photoPaths") return `${change.field}/${change.after ?? change.before}`;
  return `${change.field}/${(change.after ?? change.before)?.id}`;
}

function hasEffect({ before, after }: EntryChange): boolean {
  const isRowUpdate = before && after && typeof before === "object" && typeof after === "object";
  return isRowUpdate ? listChangedKeys(before, after).length > 0 : before !== after;
}

/** One net addition for each row or field, so that an undone row disappears and a typed note appears once. */
export function collapseLateAdditions(additions: readonly LateAddition[]): LateAddition[] {
  const additionsByTarget = new Map<string, LateAddition>();
  for (const addition of additions) {
    // Each writer's version of the note may lack the others' text, so each is kept.
    const key = getTargetKey(addition.change) + (addition.change.field === "note" ? addition.authorId : "");
    const { before } = (additionsByTarget.get(key) ?? addition).change;
    // Changes with the same key have the same `field`, and so the same type of `before`.
    additionsByTarget.set(key, { ...addition, change: { ...addition.change, before } as EntryChange });
  }
  return [...additionsByTarget.values()].filter(({ change }) => hasEffect(change));
}
