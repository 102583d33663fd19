import * as v from "valibot";
import { allowMissing, defineList, localDateSchema, type LocalDate } from "../schemas";
import { addDays, getDayEndInZone, getWeekday } from "../time/zonedTime";

export const weekdaySchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(7));

/** The stored document also holds `dayEnds`, which only the security rules read. */
export const facilitySchema = v.object({
  id: v.string(),
  name: v.string(),
  code: v.string(),
  timezone: v.string(),
  temperatureUnit: v.picklist(["celsius", "fahrenheit"]),
  openWeekdays: v.array(weekdaySchema),
  closedDates: defineList(localDateSchema),
  /** The latest date for which the midnight job has finished. */
  preparedDate: allowMissing(localDateSchema),
});
export type Facility = v.InferOutput<typeof facilitySchema>;

export function isFacilityOpen(facility: Facility, date: LocalDate): boolean {
  return facility.openWeekdays.includes(getWeekday(date)) && !facility.closedDates.includes(date);
}

const DAY_END_HORIZON_DAYS = 60;

/** Security rules have no time zones, so they look up the instant at which each date ends. */
export function buildDayEnds(today: LocalDate, timezone: string): Record<LocalDate, Date> {
  const dates = Array.from({ length: DAY_END_HORIZON_DAYS + 1 }, (_, index) => addDays(today, index));
  return Object.fromEntries(dates.map((date) => [date, getDayEndInZone(date, timezone)]));
}
