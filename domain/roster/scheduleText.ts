import type { ScheduleDay } from "../office/child";
import type { TimeOfDay } from "../schemas";
import { parseTypedTime } from "../time/timeText";
import type { Hours } from "./rosterFile";
import { parseWeekdays } from "./weekdayText";

const MINUTES_PER_DAY = 24 * 60;
const NO_HOURS: Hours = { expectedIn: null, expectedOut: null };

/** Excel stores a time as a fraction of a day, which shows when the cell has lost its format. */
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;

/** Hours that mean the afternoon when written with no leading zero and no am or pm, as in "1-5:30". */
const AFTERNOON_PATTERNS: Record<keyof Hours, RegExp> = {
  expectedIn: /^[1-4]([:.]?\d\d(:\d\d)?)?$/,
  expectedOut: /^[1-7]([:.]?\d\d(:\d\d)?)?$/,
};

const TIME = String.raw`\d[\d:.h]{0,7}(?: ?[ap]\.?m?\.?(?![a-z]))?`;
const TIME_RANGE_PATTERN = new RegExp(String.raw`(${TIME} ?(?:[-–—~]|to|until) ?${TIME})`, "i");
export const TICK_PATTERN = /^(x|y|yes|true|1|[✓✔☑✅√•●○]\uFE0F?)$/i;
const SESSION_PATTERN = /^(am|pm|(full|half|all)( day)?|fd|hd)$/i;
const SESSION_SUFFIX_PATTERN = /\b(am|pm|mornings?|afternoons?|(full|half|all) days?)\b/gi;
const DOES_NOT_ATTEND_PATTERN = /^(n|no|false|0|off)$/i;

export function parseTime(text: string, field: keyof Hours): TimeOfDay | null {
  if (DAY_FRACTION_PATTERN.test(text)) {
    const minutes = Math.round(Number(text.replace(",", ".")) * MINUTES_PER_DAY);
    return parseTypedTime(`${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`);
  }
  if (/^(12 ?)?(noon|midday)$/i.test(text)) return "12:00";
  return parseTypedTime(AFTERNOON_PATTERNS[field].test(text) ? `${text} pm` : text);
}

/** Parses `8:30-17:00`, `8am to 5pm` or `8-5`. */
export function parseHours(text: string): Hours | null {
  const [arrivalText = "", departureText = "", ...rest] = text.split(/ ?(?:[-–—~]|to|until) ?/i);
  const expectedIn = parseTime(arrivalText, "expectedIn");
  const expectedOut = parseTime(departureText, "expectedOut");
  return expectedIn && expectedOut && rest.length === 0 ? { expectedIn, expectedOut } : null;
}

/** Parses days with or without hours: `Mon-Fri`, `Mon am`, `MWF 8-5` or `Mon 8:00-12:00; Tue-Thu 8:00-17:00`. */
export function parseSchedule(text: string): ScheduleDay[] | null {
  // The pattern captures, so the parts alternate between days and hours.
  const parts = text.split(TIME_RANGE_PATTERN);
  const schedule: ScheduleDay[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const daysText = (parts[index] ?? "").replace(SESSION_SUFFIX_PATTERN, "").replace(/[():]/g, " ");
    const hoursText = parts[index + 1];
    if (index > 0 && hoursText === undefined && !/\w/.test(daysText)) break;
    const weekdays = parseWeekdays(daysText);
    const hours = hoursText === undefined ? NO_HOURS : parseHours(hoursText);
    if (!weekdays || !hours) return null;
    schedule.push(...weekdays.map((weekday) => ({ weekday, ...hours })));
  }
  return schedule;
}

/** Parses a cell under a weekday's own heading, which holds a tick or that day's hours. */
export function parseWeekdayCell(text: string, weekday: number): ScheduleDay[] | null {
  if (DOES_NOT_ATTEND_PATTERN.test(text)) return [];
  const hours = TICK_PATTERN.test(text) || SESSION_PATTERN.test(text) ? NO_HOURS : parseHours(text);
  return hours && [{ weekday, ...hours }];
}

export function hasReversedHours({ expectedIn, expectedOut }: Hours): boolean {
  return expectedIn !== null && expectedOut !== null && expectedOut <= expectedIn;
}
