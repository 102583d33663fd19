import * as v from "valibot";
import { actionBaseEntries } from "../queue/actionBase";
import { allowMissing, instantSchema, localDateSchema, timeOfDaySchema } from "../schemas";
import { addDays, getInstantInZone, getMinutesBetween } from "../time/zonedTime";
import { celsiusSchema } from "./temperature";

export const parentEntrySchema = v.object({
  id: v.string(),
  childId: v.string(),
  classId: v.string(),
  date: localDateSchema,
  authorId: v.string(),
  /** `to` is on `date`. A later `from` is on the evening before. */
  sleepHome: allowMissing(v.object({ from: timeOfDaySchema, to: timeOfDaySchema })),
  breakfast: allowMissing(v.string()),
  temperature: allowMissing(celsiusSchema),
  message: v.string(),
  /** Rules make this the server's time of the guardian's latest write. */
  sentAt: instantSchema,
  staffReadAt: allowMissing(instantSchema),
  staffReadBy: allowMissing(v.string()),
});
export type ParentEntry = v.InferOutput<typeof parentEntrySchema>;

export const parentEntryReadActionSchema = v.object({
  ...actionBaseEntries,
  kind: v.literal("parentEntryRead"),
  /** The `sentAt` of the version that was on screen, so that a late replay cannot mark a newer one as read. */
  sentAt: instantSchema,
});
export type ParentEntryReadAction = v.InferOutput<typeof parentEntryReadActionSchema>;

export function targetsCurrentVersion(action: ParentEntryReadAction, entry: ParentEntry): boolean {
  // The client SDK truncates a Timestamp to milliseconds and the Admin SDK rounds it.
  return action.documentId === entry.id && entry.sentAt.getTime() - action.sentAt.getTime() <= 1;
}

/** An entry that changed after staff read it is unread again. */
export function isUnreadByStaff(
  entry: ParentEntry,
  queuedReads: readonly ParentEntryReadAction[] = [],
): boolean {
  const hasReadMark = entry.staffReadAt !== null && entry.staffReadAt >= entry.sentAt;
  return !hasReadMark && !queuedReads.some((action) => targetsCurrentVersion(action, entry));
}

/** Elapsed time, so a night on which the clocks change is an hour longer or shorter. */
export function getHomeSleepMinutes({ sleepHome, date }: ParentEntry, timezone: string): number | null {
  if (!sleepHome) return null;
  const startDate = sleepHome.from > sleepHome.to ? addDays(date, -1) : date;
  return getMinutesBetween(
    getInstantInZone(startDate, sleepHome.from, timezone),
    getInstantInZone(date, sleepHome.to, timezone),
  );
}
