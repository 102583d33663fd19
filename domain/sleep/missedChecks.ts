import { getMinutesBetween, MINUTE_MS } from "../time/zonedTime";
import type { TimeSpan } from "./napCorrection";

/** A span in which a child had to be checked every `intervalMinutes`. */
interface MonitoredSpan extends TimeSpan {
  intervalMinutes: number;
}

/** A span includes the whole of its last minute. */
export function isWithinSpan(instant: Date, { start, end }: TimeSpan): boolean {
  return instant >= start && getMinutesBetween(instant, end) >= 0;
}

function mergeOverlappingSpans(spans: readonly MonitoredSpan[]): MonitoredSpan[] {
  const mergedSpans: MonitoredSpan[] = [];
  for (const span of [...spans].sort((first, second) => first.start.getTime() - second.start.getTime())) {
    const previousSpan = mergedSpans.at(-1);
    if (previousSpan && span.start < previousSpan.end) {
      if (span.end > previousSpan.end) previousSpan.end = span.end;
      previousSpan.intervalMinutes = Math.min(previousSpan.intervalMinutes, span.intervalMinutes);
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}

/** A check made in the minute that it is due is on time. */
function listDueTimes({ start, end, intervalMinutes }: MonitoredSpan): Date[] {
  const dueCount = Math.max(0, Math.ceil(getMinutesBetween(start, end) / intervalMinutes) - 1);
  return Array.from(
    { length: dueCount },
    (_, index) => new Date(start.getTime() + (index + 1) * intervalMinutes * MINUTE_MS),
  );
}

/** Each time in `spans` at which a check fell due and none had been made. `checkTimes` are oldest first. */
export function listMissedCheckTimes(spans: readonly MonitoredSpan[], checkTimes: readonly Date[]): Date[] {
  return mergeOverlappingSpans(spans).flatMap((span) => {
    const seenTimes = [span.start, ...checkTimes.filter((time) => isWithinSpan(time, span))];
    return seenTimes.flatMap((start, index) =>
      listDueTimes({ ...span, start, end: seenTimes[index + 1] ?? span.end }),
    );
  });
}
