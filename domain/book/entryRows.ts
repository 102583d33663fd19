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
  /** The stored entry, or an empty draft, with the user's queued changes and `waitingNapItems` applied. */
  entry: DailyEntry;
  isLocked: boolean;
  unsyncedItems: QueueItem<EntryAction>[];
  /** Nap changes that a colleague left unsynced on this device. They show, because a sleeping child needs checks. */
  waitingNapItems: QueueItem<EntryAction>[];
}

export interface EntrySources {
  userId: string;
  isLocked: boolean;
  storedEntries: readonly DailyEntry[];
  storedAdditions: readonly LateAddition[];
  queueItems: readonly QueueItem<EntryAction>[];
  colleagueItems: readonly QueueItem<EntryAction>[];
}

function isPendingNapChange({ action: { intent }, sync }: QueueItem<EntryAction>): boolean {
  return sync.status === "pending" && intent.type === "change" && intent.change.field === "naps";
}

/** Narrows a class's `sources` to the child and date of `day`. */
export function selectChildSources(day: AttendanceDay, sources: EntrySources): EntrySources {
  const targetsDay = ({ action }: QueueItem) => action.documentId === day.id;
  return {
    ...sources,
    storedEntries: sources.storedEntries.filter(({ id }) => id === day.id),
    storedAdditions: sources.storedAdditions.filter(({ childId }) => childId === day.childId),
    queueItems: sources.queueItems.filter(targetsDay),
    colleagueItems: sources.colleagueItems.filter(targetsDay),
  };
}

/** A queued action is drawn until a snapshot holds its id, either in the entry or as a late addition. */
export function buildEntryRow({ name, child, day }: AttendanceRow, childSources: EntrySources): EntryRow {
  const { userId, isLocked, storedEntries, storedAdditions, queueItems } = childSources;
  const colleagueNapItems = childSources.colleagueItems.filter(isPendingNapChange);
  const items = [...colleagueNapItems, ...queueItems].sort(
    (first, second) => first.sequence - second.sequence,
  );
  const additions = [...storedAdditions];
  let entry = storedEntries[0] ?? createDailyEntry(day, userId);
  const storedActionIds = [...entry.appliedActionIds, ...storedAdditions.map(({ id }) => id)];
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
    unsyncedItems: queueItems.filter(isUnsynced),
    waitingNapItems: colleagueNapItems.filter(({ action }) => !storedActionIds.includes(action.id)),
    ...mergeLateAdditions(entry, additions),
  };
}

/** Parents expect an entry for a child who came or is still due, and for any child whose entry has been started. */
export function isEntryExpected({ day, entry }: EntryRow): boolean {
  const isAttending = day.status === "expected" ? day.booked : day.status !== "absent";
  return isAttending || !isRecordEmpty(entry);
}
