import { getSearchKey } from "../office/inputs";
import { formatLocation, type RosterChild, type RosterProblem } from "./rosterFile";

function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function hasSameDetails(first: RosterChild, repeat: RosterChild): boolean {
  const optionalFields = ["allergies", "schedule", "expectedIn", "expectedOut"] as const;
  return (
    first.className === repeat.className &&
    optionalFields.every((field) => !repeat[field]?.length || isSameJson(first[field], repeat[field]))
  );
}

/**
 * Rows with the same name and birth date are one child. Some products export a row per guardian, and those rows
 * merge. Any other repeat is a problem.
 */
export function mergeRepeatedRows(rows: RosterChild[]): {
  children: RosterChild[];
  problems: RosterProblem[];
} {
  const childrenByKey = new Map<string, RosterChild>();
  const problems: RosterProblem[] = [];
  for (const child of rows) {
    const key = `${getSearchKey(child.name)}|${child.birthDate ?? formatLocation(child)}`;
    const first = childrenByKey.get(key);
    if (!first) {
      childrenByKey.set(key, child);
      continue;
    }
    const addedGuardians = child.guardians.filter(
      (guardian) => !first.guardians.some((other) => isSameJson(guardian, other)),
    );
    const isConsistent = hasSameDetails(first, child);
    if (isConsistent && addedGuardians.length > 0) {
      childrenByKey.set(key, { ...first, guardians: [...first.guardians, ...addedGuardians] });
      continue;
    }
    const advice = isConsistent
      ? "The child is imported once."
      : "Their details differ. Keep one row with all of them.";
    const message = `${formatLocation(first)} has the same name and birth date. ${advice}`;
    problems.push({ row: child.row, sheet: child.sheet, name: child.name, message });
  }
  return { children: [...childrenByKey.values()], problems };
}
