import type { AttendanceDay } from "../attendance/attendanceDay";
import { createDailyEntry, type ChildDay, type DailyEntry } from "../book/dailyEntry";
import type { Nap } from "../book/entryRecord";
import { mergeLateAdditions, type LateAddition } from "../book/lateAddition";
import { listChildChecks, type ChildCheck } from "./childChecks";
import { isWithinSpan, listMissedCheckTimes } from "./missedChecks";
import { findNapCorrection, getElapsedSpan, type NapCorrection, type TimeSpan } from "./napCorrection";
import type { SleepCheck } from "./sleepCheck";

interface NapVersion {
  nap: Nap;
  /** The change that shortened or removed `nap`. Null while `nap` is in the entry. */
  correction: NapCorrection | null;
}

export interface NapLog extends ChildDay, NapVersion {
  /** Oldest first. */
  checks: ChildCheck[];
  missedCheckTimes: Date[];
}

export interface SleepLogDocuments {
  entries: readonly DailyEntry[];
  lateAdditions: readonly LateAddition[];
  checks: readonly SleepCheck[];
  days: readonly Pick<AttendanceDay, "id" | "date" | "departedAt">[];
}

interface SleepLogSources extends SleepLogDocuments {
  timezone: string;
  now: Date;
}

/** The current naps, then the corrected ones. A late addition is immutable, so it is its own record of a correction. */
function listNapVersions(entry: DailyEntry, { lateAdditions, timezone }: SleepLogSources): NapVersion[] {
  const additions = lateAdditions.filter(
    ({ childId, date }) => childId === entry.childId && date === entry.date,
  );
  const lateCorrections = additions.flatMap(({ change, ...addition }) => {
    if (change.field !== "naps" || !change.before) return [];
    return findNapCorrection(change.before, change.after, { ...addition, timezone }) ?? [];
  });
  return [
    ...mergeLateAdditions(entry, additions).record.naps.map((nap) => ({ nap, correction: null })),
    ...[...entry.napCorrections, ...lateCorrections].map((correction) => ({
      nap: correction.nap,
      correction,
    })),
  ];
}

/** A child who is collected asleep needs no more checks, whether or not anyone ends the nap. */
function getSleepSpan(
  { id, date }: DailyEntry,
  { nap, correction }: NapVersion,
  sources: SleepLogSources,
): TimeSpan {
  const span = getElapsedSpan(nap, date, sources.timezone, correction?.at ?? sources.now);
  const departedAt = sources.days.find((day) => day.id === id)?.departedAt;
  return departedAt && isWithinSpan(departedAt, span) ? { ...span, end: departedAt } : span;
}

function buildNapLogs(entry: DailyEntry, sources: SleepLogSources): NapLog[] {
  const { childId, classId, date } = entry;
  const versions = listNapVersions(entry, sources).map((version) => ({
    ...version,
    span: getSleepSpan(entry, version, sources),
  }));
  const checks = listChildChecks(sources.checks, childId, new Date(0));
  const missedCheckTimes = listMissedCheckTimes(
    versions.flatMap(({ nap, span }) =>
      nap.checkMinutes ? { ...span, intervalMinutes: nap.checkMinutes } : [],
    ),
    checks.map(({ at }) => at),
  );
  // Versions of a nap overlap, so each check is listed under the first version that covers it.
  const findVersionIndex = (instant: Date) => versions.findIndex(({ span }) => isWithinSpan(instant, span));
  return versions
    .map(({ nap, correction }, index) => ({
      childId,
      classId,
      date,
      nap,
      correction,
      checks: checks.filter(({ at }) => findVersionIndex(at) === index),
      missedCheckTimes: missedCheckTimes.filter((time) => findVersionIndex(time) === index),
    }))
    .filter((log) => !log.correction || log.checks.length + log.missedCheckTimes.length > 0);
}

/** Every nap, late additions included, with the checks that were made and missed. Ordered by date and start. */
export function buildSleepLog(sources: SleepLogSources): NapLog[] {
  const { entries, lateAdditions } = sources;
  // A nap that synced after the lock can belong to a child who has no entry at all.
  const emptyEntries = lateAdditions.map((addition) => createDailyEntry(addition, addition.authorId));
  const entriesById = new Map([...emptyEntries, ...entries].map((entry) => [entry.id, entry]));
  return [...entriesById.values()]
    .flatMap((entry) => buildNapLogs(entry, sources))
    .sort(
      (first, second) =>
        first.date.localeCompare(second.date) || first.nap.start.localeCompare(second.nap.start),
    );
}
