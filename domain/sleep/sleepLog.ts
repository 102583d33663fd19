import { createDailyEntry, type ChildDay, type DailyEntry } from "../book/dailyEntry";
import type { Nap } from "../book/entryRecord";
import { mergeLateAdditions, type LateAddition } from "../book/lateAddition";
import { getDayEndInZone, getInstantInZone, getMinutesBetween, MINUTE_MS } from "../time/zonedTime";
import { listChildChecks, type ChildCheck } from "./childChecks";
import type { SleepCheck } from "./sleepCheck";

export interface NapLog extends ChildDay {
  nap: Nap;
  /** Oldest first. */
  checks: ChildCheck[];
  /** Each time at which a check fell due and none had been made. */
  missedCheckTimes: Date[];
}

interface SleepLogSources {
  entries: readonly DailyEntry[];
  lateAdditions: readonly LateAddition[];
  checks: readonly SleepCheck[];
  timezone: string;
  now: Date;
}

/** `instants` are a nap's start, its checks and its end, in order. A check made in the minute it is due is on time. */
function findMissedCheckTimes(instants: Date[], intervalMinutes: number): Date[] {
  return instants.flatMap((instant, index) => {
    const gapMinutes = getMinutesBetween(instant, instants[index + 1] ?? instant);
    const missedCount = Math.max(0, Math.ceil(gapMinutes / intervalMinutes) - 1);
    return Array.from(
      { length: missedCount },
      (_, missedIndex) => new Date(instant.getTime() + (missedIndex + 1) * intervalMinutes * MINUTE_MS),
    );
  });
}

function buildNapLog({ childId, classId, date }: ChildDay, nap: Nap, sources: SleepLogSources): NapLog {
  const { timezone, now } = sources;
  const start = getInstantInZone(date, nap.start, timezone);
  const recordedEnd = nap.end ? getInstantInZone(date, nap.end, timezone) : getDayEndInZone(date, timezone);
  const end = recordedEnd < now ? recordedEnd : now;
  const checks = listChildChecks(sources.checks, childId, start).filter(
    ({ at }) => getMinutesBetween(at, end) >= 0,
  );
  const instants = [start, ...checks.map(({ at }) => at), end];
  const missedCheckTimes = nap.checkMinutes ? findMissedCheckTimes(instants, nap.checkMinutes) : [];
  return { childId, classId, date, nap, checks, missedCheckTimes };
}

/** Every nap, late additions included, with the checks that were made and missed. Ordered by date and start. */
export function buildSleepLog(sources: SleepLogSources): NapLog[] {
  const { entries, lateAdditions } = sources;
  // A nap that synced after the lock can belong to a child who has no entry at all.
  const emptyEntries = lateAdditions.map((addition) => createDailyEntry(addition, addition.authorId));
  const entriesById = new Map([...emptyEntries, ...entries].map((entry) => [entry.id, entry]));
  return [...entriesById.values()]
    .flatMap((entry) =>
      mergeLateAdditions(entry, lateAdditions).record.naps.map((nap) => buildNapLog(entry, nap, sources)),
    )
    .sort(
      (first, second) =>
        first.date.localeCompare(second.date) || first.nap.start.localeCompare(second.nap.start),
    );
}
