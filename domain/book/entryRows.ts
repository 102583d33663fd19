import type { AttendanceDay } from "../attendance/attendanceDay";
import type { AttendanceRow } from "../attendance/attendanceRows";
import type { Child } from "../office/child";
import { isUnsynced, type QueueItem } from "../queue/queueItem";
import { applyEntryAction } from "./applyEntryAction";
import { createDailyEntry, type DailyEntry } from "./dailyEntry";
import type { EntryAction } from "./entryAction";
import { isRecordEmpty } from "./entryRecord";
import { mergeLateAdditions, type LateAddition, type MergedRecord } from "./lateAddition";

/** One child's daily entry as this device knows it. */
export interface EntryRow extends MergedRecord {
  name: string;
  /** Null when the child has since been withdrawn or moved to another class. */
  child: Child | null;
  day: AttendanceDay;
  /** The stored entry, or an empty draft, with the user's queued changes applied. */
  entry: DailyEntry;
  isLocked: boolean;
  unsyncedItems: QueueItem<EntryAction>[];
}

export interface EntrySources {
  userId: string;
  isLocked: boolean;
  storedEntries: readonly DailyEntry[];
  storedAdditions: readonly LateAddition[];
  queueItems: readonly QueueItem<EntryAction>[];
}

/** Narrows a class's `sources` to the child and date of `day`. */
export function selectChildSources(day: AttendanceDay, sources: EntrySources): EntrySources {
  return {
    ...sources,
    storedEntries: sources.storedEntries.filter(({ id }) => id === day.id),
    storedAdditions: sources.storedAdditions.filter(({ childId }) => childId === day.childId),
    queueItems: sources.queueItems.filter(({ action }) => action.documentId === day.id),
  };
}

/** A queued action is drawn until a snapshot holds its id, either in the entry or as a late addition. */
export function buildEntryRow({ name, child, day }: AttendanceRow, childSources: EntrySources): EntryRow {
  const { userId, isLocked, storedEntries, storedAdditions, queueItems } = childSources;
  const additions = [...storedAdditions];
  let entry = storedEntries[0] ?? createDailyEntry(day, userId);
  for (const { action } of queueItems) {
    if (additions.some(({ id }) => id === action.id)) continue;
    const outcome = applyEntryAction(entry, action, isLocked);
    if (outcome.status === "accepted") entry = outcome.value;
    if (outcome.status === "late") additions.push(outcome.lateAddition);
  }
  return {
    name,
    child,
    day,
    entry,
    isLocked,
    unsyncedItems: queueItems.filter(isUnsynced),
    ...mergeLateAdditions(entry, additions),
  };
}

/** Parents expect an entry for a child who came or is still due, and for any child whose entry has been started. */
export function isEntryExpected({ day, entry }: EntryRow): boolean {
  const isAttending = day.status === "expected" ? day.booked : day.status !== "absent";
  return isAttending || !isRecordEmpty(entry);
}
