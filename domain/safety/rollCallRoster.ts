import type { AttendanceDay } from "../attendance/attendanceDay";
import { buildAttendanceRows, type AttendanceSources } from "../attendance/attendanceRows";
import type { Child } from "../office/child";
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

interface RosterSources extends AttendanceSources {
  classIds: readonly string[];
  /** True when `storedDays` are old enough that more children may have arrived since. */
  isStale: boolean;
}

function getPresence(day: AttendanceDay, hasClassData: boolean, isStale: boolean): Presence {
  if (day.status === "present") return "present";
  if (day.status !== "expected") return "away";
  return !hasClassData || (isStale && day.booked) ? "unknown" : "away";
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
      presence: getPresence(day, hasClassData, sources.isStale),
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
