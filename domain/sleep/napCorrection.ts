import * as v from "valibot";
import { napSchema, type Nap } from "../book/entryRecord";
import type { ActionStamp } from "../queue/actionBase";
import { instantSchema, type LocalDate } from "../schemas";
import { getDayEndInZone, getInstantInZone, getMinutesBetween } from "../time/zonedTime";

/** A change that shortened or removed a nap after a check had fallen due. It keeps a missed check in the log. */
export const napCorrectionSchema = v.object({
  /** The id of the action that carried the change. */
  id: v.string(),
  authorId: v.string(),
  at: instantSchema,
  /** The nap before the change. */
  nap: napSchema,
});
export type NapCorrection = v.InferOutput<typeof napCorrectionSchema>;

export interface TimeSpan {
  start: Date;
  end: Date;
}

/** The part of `nap` that had elapsed by `cutoff`. */
export function getElapsedSpan(nap: Nap, date: LocalDate, timezone: string, cutoff: Date): TimeSpan {
  const end = nap.end ? getInstantInZone(date, nap.end, timezone) : getDayEndInZone(date, timezone);
  return { start: getInstantInZone(date, nap.start, timezone), end: end < cutoff ? end : cutoff };
}

/** The correction to keep when `nap` becomes `changedNap`, or null if the change cannot hide a missed check. */
export function findNapCorrection(
  nap: Nap,
  changedNap: Nap | null,
  { id, authorId, at, date, timezone }: ActionStamp & { date: LocalDate },
): NapCorrection | null {
  if (nap.checkMinutes === null || nap === changedNap) return null;
  const span = getElapsedSpan(nap, date, timezone, at);
  if (getMinutesBetween(span.start, span.end) <= nap.checkMinutes) return null;
  const changedSpan = changedNap && getElapsedSpan(changedNap, date, timezone, at);
  const isShortened =
    !changedSpan || changedSpan.start > span.start || getMinutesBetween(changedSpan.end, span.end) > 0;
  return isShortened ? { id, authorId, at, nap } : null;
}
