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

interface EntrySources {
  userId: string;
  isLocked: boolean;
  storedEntries: readonly DailyEntry[];
  storedAdditions: readonly LateAddition[];
  queueItems: readonly QueueItem<EntryAction>[];
}

/** A queued action is drawn until a snapshot holds its id, either in the entry or as a late addition. */
export function buildEntryRow({ name, child, day }: AttendanceRow, sources: EntrySources): EntryRow {
  const { userId, isLocked, storedEntries, storedAdditions } = sources;
  const items = sources.queueItems.filter(({ action }) => action.documentId === day.id);
  const additions = storedAdditions.filter(({ childId }) => childId === day.childId);
  let entry = storedEntries.find(({ id }) => id === day.id) ?? createDailyEntry(day, userId);
  for (const { action } of items) {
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
    unsyncedItems: items.filter(isUnsynced),
    ...mergeLateAdditions(entry, additions),
  };
}

/** Parents expect an entry for a child who came or is still due, and for any child whose entry has been started. */
export function isEntryExpected({ day, entry }: EntryRow): boolean {
  const isAttending = day.status === "expected" ? day.booked : day.status !== "absent";
  return isAttending || !isRecordEmpty(entry);
}
