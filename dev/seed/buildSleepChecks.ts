import type { DailyEntry } from "../../domain/book/dailyEntry";
import { listGroups, type Group } from "../../domain/groupItems";
import type { SleepCheck } from "../../domain/sleep/sleepCheck";
import { getInstantInZone } from "../../domain/time/zonedTime";
import { INFANT_CLASS_ID } from "./content/classes";
import { addMinutes, listTeacherIds, type DemoRoster } from "./demoRoster";
import { createRandom } from "./random";

/** Just inside the class's interval, so that no check is missed. */
const ROUND_INTERVAL_MINUTES = 14;

function listNaps({ children, facility, now }: DemoRoster, entries: DailyEntry[]) {
  return children.flatMap((child) => {
    const entry = entries.find(({ childId }) => childId === child.id);
    if (!entry) return [];
    return entry.naps.map(({ start, end }) => ({
      child,
      startedAt: getInstantInZone(entry.date, start, facility.timezone),
      endedAt: end ? getInstantInZone(entry.date, end, facility.timezone) : now,
    }));
  });
}

function buildDayChecks(roster: DemoRoster, entries: Group<DailyEntry>): SleepCheck[] {
  const [{ classId, date }] = entries;
  const random = createRandom(`sleep/${date}`);
  const naps = listNaps(roster, entries);
  const checks: SleepCheck[] = [];
  const firstNapStart = new Date(Math.min(...naps.map(({ startedAt }) => startedAt.getTime())));

  let at = addMinutes(firstNapStart, ROUND_INTERVAL_MINUTES);
  const listSleepers = () => naps.filter(({ startedAt, endedAt }) => startedAt <= at && at <= endedAt);
  while (listSleepers().length > 0) {
    checks.push({
      id: `${classId}-${date}-${checks.length}`,
      authorId: random.pickItem(listTeacherIds(roster, classId)),
      at,
      classId,
      date,
      observations: listSleepers().map(({ child }) => ({
        childId: child.id,
        childName: child.name,
        position: random.drawBoolean(0.9) ? "back" : "side",
      })),
    });
    at = addMinutes(at, ROUND_INTERVAL_MINUTES);
  }
  return checks;
}

/** The rounds that cover the infants' naps in `entries`. */
export function buildSleepChecks(roster: DemoRoster, entries: DailyEntry[]): SleepCheck[] {
  const napEntries = entries.filter(({ classId, naps }) => classId === INFANT_CLASS_ID && naps.length > 0);
  return listGroups(napEntries, ({ date }) => date).flatMap((dayEntries) =>
    buildDayChecks(roster, dayEntries),
  );
}
