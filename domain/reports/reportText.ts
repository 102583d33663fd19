import { formatCount } from "../text";
import { formatDuration, formatTime, formatTimeInZone } from "../time/timeText";
import { formatDate, getDateInZone } from "../time/zonedTime";
import type { RegisterDay } from "./register";
import type { RegisterTotals } from "./registerTotals";

/** About 240 pages. A device lays out the whole document in memory before it prints. */
const MAX_PRINT_LINES = 5_000;

export const TOTAL_HEADINGS = ["Present", "Absent", "Hours"];

/** The text under each of TOTAL_HEADINGS. */
export function listTotalTexts({ attendedCount, absentCount, minutes }: RegisterTotals): string[] {
  return [String(attendedCount), String(absentCount), minutes > 0 ? formatDuration(minutes) : "0"];
}

/** Why a report of `lineCount` lines cannot be printed, or null when it can. */
export function describePrintLimit(lineCount: number): string | null {
  if (lineCount <= MAX_PRINT_LINES) return null;
  return `Printing is limited to ${MAX_PRINT_LINES.toLocaleString("en-US")} lines. Choose fewer days or one class.`;
}

/** "7 Jan 2027 8:04". */
export function formatDateTimeInZone(instant: Date, timezone: string): string {
  return `${formatDate(getDateInZone(instant, timezone), "d LLL yyyy")} ${formatTimeInZone(instant, timezone)}`;
}

/** One line for each visit, such as "8:04 – 16:30, collected by Ada Okoye" or "8:04 – no departure". */
export function describeVisits({ visits, mark }: RegisterDay): string[] {
  const openEnd = mark === "departureMissing" ? "no departure" : "still here";
  return visits.map(({ arrival, departure, collectedBy }) => {
    const times = `${formatTime(arrival)} – ${departure ? formatTime(departure) : openEnd}`;
    return collectedBy ? `${times}, collected by ${collectedBy}` : times;
  });
}

/** "18 days · 2 absent · 142 h 30". */
export function describeTotals({ attendedCount, absentCount, minutes }: RegisterTotals): string {
  return [
    formatCount(attendedCount, "day"),
    absentCount > 0 && `${absentCount} absent`,
    minutes > 0 && formatDuration(minutes),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function describeMissingDepartures(count: number): string {
  return `${formatCount(count, "departure")} missing`;
}
