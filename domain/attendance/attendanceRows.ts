import { isChildEnrolled, type Child } from "../office/child";
import type { Facility } from "../office/facility";
import type { Outcome } from "../outcome";
import { applyQueuedActions, isUnsynced, type QueueItem } from "../queue/queueItem";
import type { LocalDate } from "../schemas";
import { sortByName } from "../text";
import { applyAttendanceAction } from "./applyAttendanceAction";
import type { AttendanceAction } from "./attendanceAction";
import { createAttendanceDay, type AttendanceDay } from "./attendanceDay";

type AttendanceItem = QueueItem<AttendanceAction>;

/** One child's attendance as this device knows it. */
export interface AttendanceRow {
  name: string;
  /** Null when the child has since been withdrawn or moved to another class. */
  child: Child | null;
  /** The stored day with the user's queued actions applied. New actions are checked against it. */
  ownDay: AttendanceDay;
  /** `ownDay` with `waitingItems` applied as well. This is what screens show. */
  day: AttendanceDay;
  /** The user's actions that the server does not hold yet. */
  unsyncedItems: AttendanceItem[];
  /** Actions that a colleague left unsynced on this device and that would still change the day. */
  waitingItems: AttendanceItem[];
}

export interface AttendanceSources {
  facility: Facility;
  date: LocalDate;
  children: readonly Child[];
  storedDays: readonly AttendanceDay[];
  ownItems: readonly AttendanceItem[];
  colleagueItems: readonly AttendanceItem[];
}

const outcomesByAction = new WeakMap<
  AttendanceAction,
  { day: AttendanceDay; outcome: Outcome<AttendanceDay> }
>();

/** Rows are rebuilt at every commit and snapshot, so a draining queue would otherwise be applied over and over. */
function applyActionOnce(day: AttendanceDay, action: AttendanceAction): Outcome<AttendanceDay> {
  const cached = outcomesByAction.get(action);
  if (cached?.day === day) return cached.outcome;
  const outcome = applyAttendanceAction(day, action);
  outcomesByAction.set(action, { day, outcome });
  return outcome;
}

function buildRow(storedDay: AttendanceDay, child: Child | null, sources: AttendanceSources): AttendanceRow {
  const targetsDay = (item: AttendanceItem) => item.action.documentId === storedDay.id;
  const ownItems = sources.ownItems.filter(targetsDay);
  const ownDay = applyQueuedActions(storedDay, storedDay.history.length, ownItems, applyActionOnce);

  let day = ownDay;
  const waitingItems: AttendanceItem[] = [];
  for (const item of sources.colleagueItems.filter(targetsDay)) {
    const outcome = applyAttendanceAction(day, item.action);
    if (outcome.status !== "accepted") continue;
    day = outcome.value;
    waitingItems.push(item);
  }
  return {
    name: child?.name ?? day.childName,
    child,
    ownDay,
    day,
    unsyncedItems: ownItems.filter(isUnsynced),
    waitingItems,
  };
}

/**
 * A row for every stored day, and for every enrolled child who has none yet, in name order. Either source alone
 * yields a row, so a child is never missing while the two listeners disagree or the device is offline at midnight.
 */
export function buildAttendanceRows(sources: AttendanceSources): AttendanceRow[] {
  const { facility, date, children, storedDays } = sources;
  const childrenById = new Map(children.map((child) => [child.id, child]));
  const storedChildIds = new Set(storedDays.map((day) => day.childId));
  const missingDays = children
    .filter((child) => !storedChildIds.has(child.id) && isChildEnrolled(child, date))
    .map((child) => createAttendanceDay(child, facility, date));
  // Sorting by id first keeps two children with the same name from swapping tiles when one's day is stored.
  const days = [...storedDays, ...missingDays].sort((first, second) => (first.id < second.id ? -1 : 1));
  return sortByName(days.map((day) => buildRow(day, childrenById.get(day.childId) ?? null, sources)));
}
