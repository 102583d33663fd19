import type { ClassRoom } from "../office/classRoom";
import { formatCount } from "../text";

export const EMPTY_AUDIENCE_MESSAGE =
  "No parents are in this audience. Choose other classes, or add parents in Office.";

export function isClassInAudience(classId: string, audienceClassIds: readonly string[]): boolean {
  return audienceClassIds.length === 0 || audienceClassIds.includes(classId);
}

/** The guardians of active children in the audience. A guardian of siblings appears once. */
export function selectAudience<TGuardian extends { classIds: string[] }>(
  guardians: readonly TGuardian[],
  audienceClassIds: readonly string[],
): TGuardian[] {
  return guardians.filter(({ classIds }) =>
    classIds.some((classId) => isClassInAudience(classId, audienceClassIds)),
  );
}

/** "All parents" or "Robins, Wrens". */
export function describeAudience(audienceClassIds: readonly string[], classes: readonly ClassRoom[]): string {
  if (audienceClassIds.length === 0) return "All parents";
  const names = classes.filter(({ id }) => audienceClassIds.includes(id)).map(({ name }) => name);
  const deletedCount = audienceClassIds.length - names.length;
  if (deletedCount > 0) names.push(formatCount(deletedCount, "deleted class", "deleted classes"));
  return names.join(", ");
}
