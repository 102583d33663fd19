import type { ClassRoom } from "../office/classRoom";
import { countRollCall } from "./rollCall";
import type { RollCallEntry } from "./rollCallRoster";

export interface RollCallSection {
  id: string;
  title: string;
  /** Why the section's list cannot be relied on, or null. */
  notice: string | null;
  entries: RollCallEntry[];
}

function getClassNotice(entries: readonly RollCallEntry[], isUnlisted: boolean): string | null {
  if (isUnlisted) return "This class’s list is not on this device. Check with its staff.";
  return entries.some((entry) => entry.presence === "unknown")
    ? "Arrivals may not have reached this device, so everyone who could be here is listed."
    : null;
}

/** One section for each class that has children to look for or no roster, and one for everybody else. */
export function buildRollCallSections(
  entries: readonly RollCallEntry[],
  classes: readonly ClassRoom[],
  unlistedClassIds: readonly string[],
): { mainSections: RollCallSection[]; awaySection: RollCallSection } {
  const classSections = classes.map(({ id, name }) => {
    const classEntries = entries.filter((entry) => entry.isOnMainList && entry.classId === id);
    const { seenCount, totalCount } = countRollCall(classEntries);
    return {
      id,
      title: totalCount > 0 ? `${name} · ${seenCount} of ${totalCount}` : name,
      notice: getClassNotice(classEntries, unlistedClassIds.includes(id)),
      entries: classEntries,
    };
  });
  return {
    mainSections: classSections.filter((section) => section.entries.length > 0 || section.notice !== null),
    awaySection: {
      id: "_away",
      title: "Not stamped in · tick anyone who is with you",
      notice: null,
      entries: entries.filter((entry) => !entry.isOnMainList),
    },
  };
}
