import type { LocalDate } from "./schemas";

/** The collections under `facilities/{facilityId}`. */
export type CollectionName =
  | "staff"
  | "classes"
  | "formerClasses"
  | "children"
  | "guardians"
  | "attendance"
  | "parentEntries"
  | "dailyEntries"
  | "lateAdditions"
  | "sleepChecks"
  | "rollCalls"
  | "notices"
  | "noticeReads"
  | "noticePushes"
  | "noticeViews"
  | "markers"
  | "staffPosts"
  | "pushRegistrations"
  | "pushDeliveries";

/** The document id of a child's attendance day, parent entry and daily entry. */
export function getChildDayId(childId: string, date: LocalDate): string {
  return `${childId}_${date}`;
}
