import { formatDuration, formatTimeInZone } from "../time/timeText";
import { getMinutesBetween } from "../time/zonedTime";

/** How old an offline list is. `syncedAt` is null when the device holds no attendance for today. */
export function describeListAge(syncedAt: Date | null, now: Date, timezone: string): string {
  if (!syncedAt) return "Not updated today";
  const minutes = getMinutesBetween(syncedAt, now);
  const age = minutes < 1 ? "under 1 min" : formatDuration(minutes);
  return `List from ${formatTimeInZone(syncedAt, timezone)} · ${age} old`;
}
