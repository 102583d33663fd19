import * as v from "valibot";
import { localDateSchema, type LocalDate } from "../schemas";
import { addDays, formatDate, getWeekday, MINUTE_MS } from "../time/zonedTime";

export const MAX_RANGE_DAYS = 366;
export const MAX_MONTH_DAYS = 31;

const DAY_MS = 24 * 60 * MINUTE_MS;

/** Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

function countDays({ from, to }: DateRange): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

/** An empty date field holds null. */
const requiredDateSchema = v.pipe(v.nullable(v.string(), ""), localDateSchema);

export const dateRangeSchema = v.pipe(
  v.object({ from: requiredDateSchema, to: requiredDateSchema }),
  v.forward(
    v.rawCheck(({ dataset, addIssue }) => {
      if (dataset.issues) return;
      const dayCount = countDays(dataset.value);
      if (dayCount < 1) addIssue({ message: "The last day cannot be before the first day." });
      if (dayCount > MAX_RANGE_DAYS) addIssue({ message: `Choose at most ${MAX_RANGE_DAYS} days.` });
    }),
    ["to"],
  ),
);

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.from, index));
}

function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthRange(date: LocalDate): DateRange {
  const from = getMonthStart(date);
  return { from, to: addDays(getMonthStart(addDays(from, MAX_MONTH_DAYS)), -1) };
}

export function getDayRange(date: LocalDate): DateRange {
  return { from: date, to: date };
}

/** Monday to Sunday. */
export function getWeekRange(date: LocalDate): DateRange {
  const from = addDays(date, 1 - getWeekday(date));
  return { from, to: addDays(from, 6) };
}

/** The 365 days that end on `date`. */
export function getPastYearRange(date: LocalDate): DateRange {
  return { from: addDays(date, -364), to: date };
}

export function getRangeUnit({ from, to }: DateRange): "day" | "month" | "period" {
  if (from === to) return "day";
  const month = getMonthRange(from);
  return from === month.from && to === month.to ? "month" : "period";
}

/** The adjacent month for a whole month, and otherwise the adjacent range of the same length. */
export function shiftRange(range: DateRange, direction: -1 | 1): DateRange {
  if (getRangeUnit(range) === "month")
    return getMonthRange(addDays(direction === 1 ? range.to : range.from, direction));
  const offsetDays = direction * countDays(range);
  return { from: addDays(range.from, offsetDays), to: addDays(range.to, offsetDays) };
}

/** "Thu 7 Jan 2027", "January 2027", "4 Jan – 15 Jan 2027" or "28 Dec 2026 – 8 Jan 2027". */
export function formatDateRange(range: DateRange): string {
  const { from, to } = range;
  const unit = getRangeUnit(range);
  if (unit === "day") return formatDate(from, "ccc d LLL yyyy");
  if (unit === "month") return formatDate(from, "LLLL yyyy");
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? "d LLL" : "d LLL yyyy")} – ${formatDate(to, "d LLL yyyy")}`;
}
