import * as v from "valibot";
import type { TimeOfDay } from "../schemas";
import { addDays, formatDate, getDateInZone, getMinutesBetween, getTimeInZone } from "./zonedTime";

const TYPED_TIME_PATTERN = /^(\d{1,2})(?:\s*[:.,h ]?\s*(\d{2})(?::\d{2})?|h)?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/;

/** Parses `830`, `8:30`, `8.30`, `08:30` or `2:15 pm`. Returns null when `text` is not a time. */
export function parseTypedTime(text: string): TimeOfDay | null {
  const match = TYPED_TIME_PATTERN.exec(text.normalize("NFKC").trim().toLowerCase());
  if (!match) return null;
  const [, hourText, minuteText = "00", meridiem] = match;
  const typedHour = Number(hourText);
  const isHourValid = meridiem ? typedHour >= 1 && typedHour <= 12 : typedHour <= 23;
  if (!isHourValid || Number(minuteText) > 59) return null;
  const hour = meridiem ? (typedHour % 12) + (meridiem === "p" ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, "0")}:${minuteText}`;
}

export const typedTimeSchema = v.pipe(
  v.string(),
  v.transform(parseTypedTime),
  v.string("Enter a time such as 8:30 or 14:15."),
);

/** "08:04" becomes "8:04". */
export function formatTime(time: TimeOfDay): string {
  return time.replace(/^0/, "");
}

export function formatTimeInZone(instant: Date, timezone: string): string {
  return formatTime(getTimeInZone(instant, timezone));
}

/** "45 min", "11 h" or "9 h 45". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, "0")}`;
}

/** "Just now", "12 min ago", "Today 8:04", "Yesterday 16:30" or "4 Jan 9:15". */
export function formatAge(instant: Date, now: Date, timezone: string): string {
  const minutes = getMinutesBetween(instant, now);
  if (minutes < 1) return "Just now";
  if (minutes < 60) return `${minutes} min ago`;
  const date = getDateInZone(instant, timezone);
  const today = getDateInZone(now, timezone);
  const time = formatTimeInZone(instant, timezone);
  if (date === today) return `Today ${time}`;
  if (date === addDays(today, -1)) return `Yesterday ${time}`;
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? `${formatDate(date, "d LLL")} ${time}` : formatDate(date, "d LLL yyyy");
}
