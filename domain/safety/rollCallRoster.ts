import type { AttendanceAction } from "../attendance/attendanceAction";
import type { AttendanceDay } from "../attendance/attendanceDay";
import { buildAttendanceRows } from "../attendance/attendanceRows";
import type { Child } from "../office/child";
import type { Facility } from "../office/facility";
import type { QueueItem } from "../queue/queueItem";
import type { LocalDate } from "../schemas";
import type { ListedChild, Presence, RollCall } from "./rollCall";

export interface RosterChild extends ListedChild {
  /** Null when the child was withdrawn after the day began. */
  child: Child | null;
  day: AttendanceDay;
}

export interface RollCallEntry extends RosterChild {
  seenAt: Date | null;
  /** False for a child who was already away when the roll call started. One who leaves later keeps their row. */
  isOnMainList: boolean;
}

interface RosterSources {
  facility: Facility;
  date: LocalDate;
  classIds: readonly string[];
  children: readonly Child[];
  storedDays: readonly AttendanceDay[];
  ownItems: readonly QueueItem<AttendanceAction>[];
  colleagueItems: readonly QueueItem<AttendanceAction>[];
}

function getPresence(day: AttendanceDay, hasClassData: boolean): Presence {
  if (day.status === "present") return "present";
  return day.status === "expected" && !hasClassData ? "unknown" : "away";
}

/** Every child of `classIds`, by class and then by name, with the device's unsynced attendance applied. */
export function buildRollCallRoster(sources: RosterSources): RosterChild[] {
  return sources.classIds.flatMap((classId) => {
    const children = sources.children.filter((child) => child.classId === classId);
    const storedDays = sources.storedDays.filter((day) => day.classId === classId);
    // Days exist from midnight, so only a stored arrival shows that the class's stamps are reaching this device.
    const hasClassData = storedDays.some((day) => day.arrivedAt !== null);
    return buildAttendanceRows({ ...sources, children, storedDays }).map(({ name, child, day }) => ({
      childId: day.childId,
      name,
      classId,
      presence: getPresence(day, hasClassData),
      child,
      day,
    }));
  });
}

export function buildRollCallEntries(
  roster: readonly RosterChild[],
  rollCall: RollCall | null,
): RollCallEntry[] {
  const recordedById = new Map(rollCall?.children.map((child) => [child.childId, child]));
  return roster.map((rosterChild) => {
    const recorded = recordedById.get(rosterChild.childId);
    const wasListed = recorded !== undefined && recorded.presence !== "away";
    return {
      ...rosterChild,
      seenAt: recorded?.seenAt ?? null,
      isOnMainList: wasListed || rosterChild.presence !== "away",
    };
  });
}

export function pickListedChild({ childId, name, classId, presence }: RosterChild): ListedChild {
  return { childId, name, classId, presence };
}
