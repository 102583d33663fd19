import type { ChildDay } from "../book/dailyEntry";
import type { Nap } from "../book/entryRecord";
import { formatNap } from "../book/entryText";
import { groupItems, listGroups } from "../groupItems";
import { listChildChecks } from "../sleep/childChecks";
import { SLEEP_POSITION_LABELS, type SleepCheck } from "../sleep/sleepCheck";
import { buildSleepLog, type NapLog, type SleepLogDocuments } from "../sleep/sleepLog";
import { sortByName } from "../text";
import { formatTimeInZone } from "../time/timeText";
import { getClassName, sortByClass, type ReportContext } from "./reportContext";
import type { ReportScope } from "./reportFilter";
import type { SleepEvent, SleepLogRow } from "./sleepLogRow";

/** `nap` is null for checks that belong to no nap. */
type CheckLog = Omit<NapLog, "nap"> & { nap: Nap | null };

/** `checks` may include some outside `scope`. */
interface SleepLogSources extends SleepLogDocuments {
  scope: ReportScope;
  getChildName(childId: string): string;
  now: Date;
}

/** A nap can be shortened or deleted but a check cannot, so its checks stay in the log. */
function listUnmatchedChecks(dayChecks: SleepCheck[], napLogs: NapLog[]): CheckLog[] {
  const napLogsByChildId = groupItems(napLogs, (log) => log.childId);
  const checkedChildren = dayChecks.flatMap(({ classId, date, observations }) =>
    observations.map(({ childId }): ChildDay => ({ childId, classId, date })),
  );
  return listGroups(checkedChildren, ({ childId }) => childId).map(([childDay]) => {
    const matchedChecks = (napLogsByChildId.get(childDay.childId) ?? []).flatMap((log) => log.checks);
    const matchedTimes = new Set(matchedChecks.map(({ at }) => at.getTime()));
    const checks = listChildChecks(dayChecks, childDay.childId, new Date(0)).filter(
      ({ at }) => !matchedTimes.has(at.getTime()),
    );
    return { ...childDay, nap: null, correction: null, checks, missedCheckTimes: [] };
  });
}

function listEvents({ checks, missedCheckTimes }: CheckLog, context: ReportContext): SleepEvent[] {
  const formatInstant = (instant: Date) => formatTimeInZone(instant, context.timezone);
  const madeEvents = checks.map(({ at, position, authorId }) => ({
    at,
    isMissed: false,
    timeText: formatInstant(at),
    resultText: SLEEP_POSITION_LABELS[position],
    checkerName: context.getStaffName(authorId),
  }));
  // Missed times are consecutive when the same number of checks precedes them.
  const missedRuns = listGroups(missedCheckTimes, (time) =>
    String(checks.filter(({ at }) => at < time).length),
  );
  const missedEvents = missedRuns.map(([firstTime, ...laterTimes]) => ({
    at: firstTime,
    isMissed: true,
    timeText: [firstTime, ...laterTimes.slice(-1)].map(formatInstant).join(" – "),
    resultText: laterTimes.length === 0 ? "Missed" : `${laterTimes.length + 1} missed`,
    checkerName: null,
  }));
  return [...madeEvents, ...missedEvents]
    .sort((first, second) => first.at.getTime() - second.at.getTime())
    .map(({ at, ...event }) => event);
}

function describeNap({ nap, correction }: CheckLog, context: ReportContext): string {
  if (!nap) return "Outside any recorded nap";
  if (correction) {
    const timeText = formatTimeInZone(correction.at, context.timezone);
    return `Read “${formatNap(nap)}” until ${context.getStaffName(correction.authorId)} corrected it at ${timeText}`;
  }
  return nap.checkMinutes ? `${formatNap(nap)} · every ${nap.checkMinutes} min` : formatNap(nap);
}

function buildRow(log: CheckLog, name: string, context: ReportContext): SleepLogRow {
  return {
    id: [log.childId, log.date, (log.correction ?? log.nap)?.id].join("/"),
    date: log.date,
    classId: log.classId,
    className: getClassName(context, log.classId),
    name,
    napText: describeNap(log, context),
    events: listEvents(log, context),
    checkCount: log.checks.length,
    missedCount: log.missedCheckTimes.length,
  };
}

function isInScope(log: CheckLog, { classId, childId }: ReportScope): boolean {
  return childId ? log.childId === childId : classId === null || log.classId === classId;
}

/** Ordered by date, class and name. A nap for which no check was due or made is left out. */
export function buildSleepLogRows(sources: SleepLogSources, context: ReportContext): SleepLogRow[] {
  const getDate = ({ date }: { date: string }) => date;
  const entriesByDate = groupItems(sources.entries, getDate);
  const additionsByDate = groupItems(sources.lateAdditions, getDate);
  const checksByDate = groupItems(sources.checks, getDate);
  const daysByDate = groupItems(sources.days, getDate);
  const dates = new Set([...entriesByDate.keys(), ...additionsByDate.keys(), ...checksByDate.keys()]);

  // `buildSleepLog` compares every nap with every check, so it gets one date at a time.
  return [...dates].sort().flatMap((date) => {
    const checks = checksByDate.get(date) ?? [];
    const napLogs = buildSleepLog({
      entries: entriesByDate.get(date) ?? [],
      lateAdditions: additionsByDate.get(date) ?? [],
      checks,
      days: daysByDate.get(date) ?? [],
      timezone: context.timezone,
      now: sources.now,
    });
    const rows = [...napLogs, ...listUnmatchedChecks(checks, napLogs)]
      .filter((log) => isInScope(log, sources.scope) && (log.nap?.checkMinutes || log.checks.length > 0))
      .map((log) => buildRow(log, sources.getChildName(log.childId), context));
    return sortByClass(context, sortByName(rows));
  });
}
