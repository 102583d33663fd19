import * as v from "valibot";
import type { DailyEntry } from "../book/dailyEntry";
import { formatMeal, formatNap, formatNapDuration, formatToilet } from "../book/entryText";
import type { ParentEntry } from "../book/parentEntry";
import { formatTemperature } from "../book/temperature";
import { formatTime, formatTimeInZone } from "../time/timeText";
import { getClassName, type ReportContext } from "./reportContext";

const sectionSchema = v.object({ label: v.string(), lines: v.array(v.string()) });
type NotebookSection = v.InferOutput<typeof sectionSchema>;

/** One day of a child's notebook, as text. */
export const notebookDaySchema = v.object({
  date: v.string(),
  /** The class, the author and when the entry was sent. */
  byline: v.string(),
  /** Only sections that were filled in. */
  sections: v.array(sectionSchema),
  photoPaths: v.array(v.string()),
});
export type NotebookDay = v.InferOutput<typeof notebookDaySchema>;

function buildSection(label: string, lines: (string | null)[]): NotebookSection {
  return { label, lines: lines.map((line) => line?.trim() ?? "").filter((line) => line !== "") };
}

function listHomeLines(parentEntry: ParentEntry, { temperatureUnit }: ReportContext): (string | null)[] {
  const { sleepHome, breakfast, temperature, message } = parentEntry;
  return [
    sleepHome && `Slept ${formatTime(sleepHome.from)} – ${formatTime(sleepHome.to)}`,
    breakfast && `Breakfast: ${breakfast}`,
    temperature === null ? null : `Temperature: ${formatTemperature(temperature, temperatureUnit)}`,
    message,
  ];
}

function buildNotebookDay(
  entry: DailyEntry,
  parentEntry: ParentEntry | undefined,
  context: ReportContext,
): NotebookDay {
  const { timezone, temperatureUnit } = context;
  const { date, temperature, sentAt, editedAt, photoPaths } = entry;
  const napLines = entry.naps.map((nap) =>
    [formatNap(nap), formatNapDuration(nap, date, timezone)].filter(Boolean).join(" · "),
  );
  const sections = [
    buildSection("From home", parentEntry ? listHomeLines(parentEntry, context) : []),
    buildSection("Meals", entry.meals.map(formatMeal)),
    buildSection("Sleep", napLines),
    buildSection("Toileting", entry.toilets.map(formatToilet)),
    buildSection(
      "Temperature",
      temperature === null ? [] : [formatTemperature(temperature, temperatureUnit)],
    ),
    buildSection("Daily note", [entry.note]),
  ];
  const bylineParts = [
    getClassName(context, entry.classId),
    context.getStaffName(entry.authorId),
    sentAt && `sent ${formatTimeInZone(sentAt, timezone)}`,
    editedAt && `edited ${formatTimeInZone(editedAt, timezone)}`,
  ];
  return {
    date,
    byline: bylineParts.filter(Boolean).join(" · "),
    sections: sections.filter(({ lines }) => lines.length > 0),
    photoPaths,
  };
}

/** The notebook goes home with the child, so it holds no drafts and no staff-only late additions. */
export function buildNotebookDays(
  entries: readonly DailyEntry[],
  parentEntries: readonly ParentEntry[],
  context: ReportContext,
): NotebookDay[] {
  const parentEntriesById = new Map(parentEntries.map((parentEntry) => [parentEntry.id, parentEntry]));
  return entries
    .filter((entry) => entry.status !== "draft")
    .map((entry) => buildNotebookDay(entry, parentEntriesById.get(entry.id), context));
}
