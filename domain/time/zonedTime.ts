import { DateTime, IANAZone, Info, type Zone } from "luxon";
import type { LocalDate, TimeOfDay } from "../schemas";

export const MINUTE_MS = 60_000;

// A fixed locale keeps digits and the calendar the same on every device.
const LOCALE = "en-US";

/** Hermes takes its zone names from the operating system, which may know a renamed zone only by its former name. */
const FORMER_ZONE_NAMES: Record<string, string> = {
  "America/Nuuk": "America/Godthab",
  "Asia/Kolkata": "Asia/Calcutta",
  "Asia/Yangon": "Asia/Rangoon",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Kanton": "Pacific/Enderbury",
};

/** Every zone changes its clocks on a quarter hour in UTC. */
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_CACHED_OFFSETS = 5_000;

/** Luxon asks `Intl` for each offset, which costs more than the rest of a conversion, above all on Hermes. */
class CachingZone extends IANAZone {
  private readonly offsetsByInterval = new Map<number, number>();

  override offset(epochMs: number): number {
    const interval = Math.floor(epochMs / OFFSET_INTERVAL_MS);
    const offset = this.offsetsByInterval.get(interval) ?? super.offset(epochMs);
    if (this.offsetsByInterval.size >= MAX_CACHED_OFFSETS) this.offsetsByInterval.clear();
    this.offsetsByInterval.set(interval, offset);
    return offset;
  }
}

const zonesByName = new Map<string, Zone>();

/** `timezone` is an IANA name, a fixed offset such as "UTC+9", or "system" for the device's zone. */
function createZone(timezone: string): Zone {
  const zone = Info.normalizeZone(FORMER_ZONE_NAMES[timezone] ?? timezone);
  return zone.type === "iana" ? new CachingZone(zone.name) : zone;
}

function getZone(timezone: string): Zone {
  const zone = zonesByName.get(timezone) ?? createZone(timezone);
  if (zone.isValid) zonesByName.set(timezone, zone);
  return zone;
}

function convertInstant(instant: Date, timezone: string): DateTime {
  return DateTime.fromMillis(instant.getTime(), { zone: getZone(timezone), locale: LOCALE });
}

function convertDate(date: LocalDate): DateTime {
  return DateTime.fromISO(date, { zone: "utc", locale: LOCALE });
}

export function isValidTimezone(timezone: string): boolean {
  return IANAZone.isValidZone(timezone);
}

export function getDateInZone(instant: Date, timezone: string): LocalDate {
  return convertInstant(instant, timezone).toFormat("yyyy-MM-dd");
}

export function getTimeInZone(instant: Date, timezone: string): TimeOfDay {
  return convertInstant(instant, timezone).toFormat("HH:mm");
}

/** A `time` that a clock change repeats resolves to its first occurrence; one that it skips moves forward. */
export function getInstantInZone(date: LocalDate, time: TimeOfDay, timezone: string): Date {
  const occurrences = DateTime.fromISO(`${date}T${time}`, {
    zone: getZone(timezone),
    locale: LOCALE,
  }).getPossibleOffsets();
  return new Date(Math.min(...occurrences.map((occurrence) => occurrence.toMillis())));
}

/** The first instant that no longer belongs to `date`. */
export function getDayEndInZone(date: LocalDate, timezone: string): Date {
  return getInstantInZone(addDays(date, 1), "00:00", timezone);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return convertDate(date).plus({ days: dayCount }).toFormat("yyyy-MM-dd");
}

/** ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return convertDate(date).weekday;
}

/** `pattern` uses Luxon's tokens. The default gives "Thursday 7 January". */
export function formatDate(date: LocalDate, pattern = "cccc d LLLL"): string {
  return convertDate(date).toFormat(pattern);
}

/** Counts minute boundaries, so the result agrees with the two times as they are displayed. */
export function getMinutesBetween(start: Date, end: Date): number {
  return Math.floor(end.getTime() / MINUTE_MS) - Math.floor(start.getTime() / MINUTE_MS);
}
