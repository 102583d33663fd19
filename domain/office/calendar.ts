import * as v from "valibot";
import { dateRangeSchema, type DateRange } from "../reports/dateRange";
import type { LocalDate } from "../schemas";
import { addDays, formatDate } from "../time/zonedTime";

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const REFERENCE_MONDAY = "2024-01-01";

export function formatWeekday(weekday: number, width: "long" | "short" = "long"): string {
  return formatDate(addDays(REFERENCE_MONDAY, weekday - 1), width === "long" ? "cccc" : "ccc");
}

/** A null `to` means the single day `from`. */
export const calendarRangeSchema = v.pipe(
  v.object({ from: dateRangeSchema.entries.from, to: v.nullable(v.string()) }),
  v.transform(({ from, to }): v.InferInput<typeof dateRangeSchema> => ({ from, to: to ?? from })),
  dateRangeSchema,
);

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
