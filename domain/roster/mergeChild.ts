import type { ScheduleDay } from "../office/child";
import { isSameName } from "./identity";
import type { DraftChild } from "./rosterDraft";
import type { RosterChild } from "./rosterFile";

const MERGED_FIELDS = ["name", "classId", "birthDate", "allergies", "schedule", "guardianIds"] as const;
export type MergedField = (typeof MERGED_FIELDS)[number];

function mergeSchedule(storedDays: ScheduleDay[], row: RosterChild, openWeekdays: number[]): ScheduleDay[] {
  const { expectedIn, expectedOut } = row;
  if (row.schedule.length === 0 && !expectedIn && !expectedOut) return storedDays;
  const usualWeekdays = storedDays.length > 0 ? storedDays.map(({ weekday }) => weekday) : openWeekdays;
  const days =
    row.schedule.length > 0
      ? row.schedule
      : usualWeekdays.map((weekday) => ({ weekday, expectedIn, expectedOut }));
  return days.map((day) => {
    const storedDay = storedDays.find(({ weekday }) => weekday === day.weekday);
    return {
      weekday: day.weekday,
      expectedIn: day.expectedIn ?? storedDay?.expectedIn ?? null,
      expectedOut: day.expectedOut ?? storedDay?.expectedOut ?? null,
    };
  });
}

/** Applies the non-blank cells of `row` to `child`, apart from the class and the guardians. */
export function mergeChild(child: DraftChild, row: RosterChild, openWeekdays: number[]): DraftChild {
  return {
    ...child,
    name: isSameName(child.name, row.name) ? child.name : row.name,
    birthDate: row.birthDate ?? child.birthDate,
    allergies: row.allergies || child.allergies,
    schedule: mergeSchedule(child.schedule, row, openWeekdays),
  };
}

export function listChangedFields(before: DraftChild | undefined, after: DraftChild): MergedField[] {
  return MERGED_FIELDS.filter((field) => JSON.stringify(before?.[field]) !== JSON.stringify(after[field]));
}
