import type { DailyEntry } from "../../domain/book/dailyEntry";
import { formatMeal, formatNap, formatToilet } from "../../domain/book/entryText";
import { formatTemperature } from "../../domain/book/temperature";
import type { Notice } from "../../domain/notices/notice";
import type { Facility } from "../../domain/office/facility";
import type { Guardian } from "../../domain/office/guardian";
import { formatCount } from "../../domain/text";
import { formatAge } from "../../domain/time/timeText";
import { formatDate } from "../../domain/time/zonedTime";
import type { RecordedPush } from "../standIns/pushLog";

/** Leaves out empty `lines`. */
function formatSection(heading: string, lines: string[]): string {
  return [heading, ...lines.filter(Boolean).map((line) => `  ${line}`)].join("\n");
}

export function formatGuardian({ name, childNames }: Guardian): string {
  return `${name}: ${Object.values(childNames).sort().join(", ")}`;
}

export function formatDailyEntry(
  entry: DailyEntry,
  childName: string,
  { temperatureUnit }: Facility,
): string {
  return formatSection(`${childName}, ${formatDate(entry.date)} (${entry.status})`, [
    ...entry.meals.map((meal) => `Meal: ${formatMeal(meal)}`),
    ...entry.naps.map((nap) => `Sleep: ${formatNap(nap)}`),
    ...entry.toilets.map((toilet) => `Toileting: ${formatToilet(toilet)}`),
    entry.temperature === null ? "" : `Temperature: ${formatTemperature(entry.temperature, temperatureUnit)}`,
    entry.note,
    entry.photoPaths.length === 0 ? "" : formatCount(entry.photoPaths.length, "photo"),
  ]);
}

export function formatNotice({ title, category, body, attachments }: Notice): string {
  return formatSection(`${title} (${category})`, [
    body,
    ...attachments.map(({ name }) => `Attached: ${name}`),
  ]);
}

export function formatPush({ payload, priority, sentAtMs }: RecordedPush, { timezone }: Facility): string {
  const age = formatAge(new Date(sentAtMs), new Date(), timezone);
  return formatSection(`${payload.title} (${priority} priority, ${age})`, [payload.body]);
}
