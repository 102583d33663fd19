import { findOpenNap, type Nap } from "../book/entryRecord";
import type { EntryRow } from "../book/entryRows";
import { getInstantInZone, MINUTE_MS } from "../time/zonedTime";
import { listChildChecks, type ChildCheck } from "./childChecks";
import type { SleepCheck } from "./sleepCheck";

export interface Sleeper extends EntryRow {
  nap: Nap;
  /** The latest check during `nap`. */
  lastCheck: ChildCheck | null;
  /** The time of `lastCheck`, or else the start of `nap`. */
  lastSeenAt: Date;
}

/** The nap of a child who is asleep here now, in their entry or as a late addition. It needs no arrival stamp. */
export function findCurrentNap({ day, record, isLocked }: EntryRow): Nap | undefined {
  const isAway = day.status === "departed" || day.status === "absent";
  return isLocked || isAway ? undefined : findOpenNap(record);
}

export function listSleepers(
  rows: readonly EntryRow[],
  checks: readonly SleepCheck[],
  timezone: string,
): Sleeper[] {
  return rows.flatMap((row) => {
    const { childId, date } = row.day;
    const nap = findCurrentNap(row);
    if (!nap) return [];
    const start = getInstantInZone(date, nap.start, timezone);
    const lastCheck = listChildChecks(checks, childId, start).at(-1) ?? null;
    return [{ ...row, nap, lastCheck, lastSeenAt: lastCheck?.at ?? start }];
  });
}

/** A round is due one interval after the sleeper who has gone unseen the longest. Null when nobody sleeps. */
export function getNextCheckTime(sleepers: readonly Sleeper[], intervalMinutes: number): Date | null {
  if (sleepers.length === 0) return null;
  return new Date(
    Math.min(...sleepers.map(({ lastSeenAt }) => lastSeenAt.getTime())) + intervalMinutes * MINUTE_MS,
  );
}
