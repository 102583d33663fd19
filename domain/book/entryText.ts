import type { LocalDate } from "../schemas";
import { formatCount } from "../text";
import { formatDuration, formatTime } from "../time/timeText";
import { getInstantInZone, getMinutesBetween } from "../time/zonedTime";
import type { EntryChange, ValueChange } from "./entryChange";
import type { EntryRecord, Meal, Nap, Toilet } from "./entryRecord";
import { formatTemperature, type TemperatureUnit } from "./temperature";

export const MEAL_AMOUNT_LABELS: Record<Meal["amount"], string> = {
  all: "All",
  most: "Most",
  half: "Half",
  little: "Little",
  none: "None",
};

export const TOILET_TYPE_LABELS: Record<Toilet["type"], string> = {
  urine: "Urine",
  stool: "Stool",
  diaper: "Diaper",
};

/** "Lunch · lentil stew (most)". */
export function formatMeal({ item, amount }: Meal): string {
  return `${item} (${amount})`;
}

/** "12:35 – 14:05", or "Asleep since 12:35". */
export function formatNap({ start, end }: Nap): string {
  return end === null ? `Asleep since ${formatTime(start)}` : `${formatTime(start)} – ${formatTime(end)}`;
}

/** "1 h 30", or null for a nap with no end. */
export function formatNapDuration({ start, end }: Nap, date: LocalDate, timezone: string): string | null {
  if (end === null) return null;
  return formatDuration(
    getMinutesBetween(getInstantInZone(date, start, timezone), getInstantInZone(date, end, timezone)),
  );
}

/** "10:15 · Diaper", followed by any note. */
export function formatToilet({ at, type, note }: Toilet): string {
  return [formatTime(at), TOILET_TYPE_LABELS[type], note].filter(Boolean).join(" · ");
}

/** "2 meals · 1 nap · note". */
export function summarizeRecord({
  meals,
  naps,
  toilets,
  temperature,
  note,
  photoPaths,
}: EntryRecord): string {
  const parts = [
    meals.length > 0 && formatCount(meals.length, "meal"),
    naps.length > 0 && formatCount(naps.length, "nap"),
    toilets.length > 0 && `${toilets.length} toileting`,
    temperature !== null && "temperature",
    note.trim() !== "" && "note",
    photoPaths.length > 0 && formatCount(photoPaths.length, "photo"),
  ];
  return parts.filter(Boolean).join(" · ");
}

function describeValueChange<TValue>(
  subject: string,
  { before, after }: ValueChange<TValue>,
  formatValue: (value: TValue) => string,
): string {
  if (after !== null) return `${subject}${before === null ? "" : " changed"}: ${formatValue(after)}`;
  return before === null ? subject : `${subject} removed: ${formatValue(before)}`;
}

export function describeEntryChange(change: EntryChange, unit: TemperatureUnit): string {
  switch (change.field) {
    case "meals":
      return describeValueChange("Meal", change, formatMeal);
    case "naps":
      return describeValueChange("Nap", change, formatNap);
    case "toilets":
      return describeValueChange("Toileting", change, formatToilet);
    case "temperature":
      return describeValueChange("Temperature", change, (celsius) => formatTemperature(celsius, unit));
    case "photoPaths":
      return change.after === null ? "Photo removed" : "Photo added";
    case "note":
      return change.after === "" ? "Note removed" : `Note: ${change.after}`;
  }
}
