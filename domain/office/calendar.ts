import * as v from "valibot";
import { localDateSchema, type LocalDate } from "../schemas";
import { addDays, formatDate } from "../time/zonedTime";
import { OFFICE_LIMITS } from "./inputs";

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const REFERENCE_MONDAY = "2024-01-01";

export function formatWeekday(weekday: number, width: "long" | "short" = "long"): string {
  return formatDate(addDays(REFERENCE_MONDAY, weekday - 1), width === "long" ? "cccc" : "ccc");
}

const requiredDateSchema = v.pipe(v.nullable(v.string(), ""), localDateSchema);

/** Both ends are inclusive. A null `to` means the single day `from`. */
export const dateRangeSchema = v.pipe(
  v.object({ from: requiredDateSchema, to: v.nullable(localDateSchema) }),
  v.transform(({ from, to }) => ({ from, to: to ?? from })),
  v.forward(
    v.check(({ from, to }) => from <= to, "The last day cannot be before the first day."),
    ["to"],
  ),
  v.forward(
    v.check(
      ({ from, to }) => to < addDays(from, OFFICE_LIMITS.daysPerRange),
      "Choose at most a year at a time.",
    ),
    ["to"],
  ),
);
export type DateRange = v.InferOutput<typeof dateRangeSchema>;

export function listDatesInRange({ from, to }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = from; date <= to; date = addDays(date, 1)) dates.push(date);
  return dates;
}

export function groupConsecutiveDates(dates: readonly LocalDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of [...dates].sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.to, 1) === date) lastRange.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges;
}

export function hasOverlap(first: DateRange, second: DateRange): boolean {
  return first.from <= second.to && second.from <= first.to;
}

/** "Mon 4 Jan 2027", "Mon 4 Jan – Fri 8 Jan 2027" or "Thu 24 Dec 2026 – Fri 1 Jan 2027". */
export function formatDateRange({ from, to }: DateRange): string {
  const endText = formatDate(to, "ccc d LLL yyyy");
  if (from === to) return endText;
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? "ccc d LLL" : "ccc d LLL yyyy")} – ${endText}`;
}
