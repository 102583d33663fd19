import { formatWeekday, WEEKDAYS } from "../office/calendar";
import type { ScheduleDay } from "../office/child";
import { formatTime } from "../time/timeText";
import { formatBirthDate } from "./dateText";
import { listChangedFields } from "./mergeChild";
import type { DraftChild, RosterDraft } from "./rosterDraft";
import type { Hours, RosterChild, RosterGuardian } from "./rosterFile";

const MIN_RANGE_DAY_COUNT = 3;
const SHORT_WEEKDAY_NAMES = WEEKDAYS.map((weekday) => formatWeekday(weekday, "short"));

export function joinFacts(...facts: (string | null | false)[]): string {
  return facts.filter(Boolean).join(" · ");
}

function formatHours({ expectedIn, expectedOut }: Hours): string {
  if (expectedIn && expectedOut) return `${formatTime(expectedIn)}–${formatTime(expectedOut)}`;
  if (expectedIn) return `from ${formatTime(expectedIn)}`;
  return expectedOut ? `until ${formatTime(expectedOut)}` : "";
}

function formatWeekdays(weekdays: number[]): string {
  const names = weekdays.map((weekday) => SHORT_WEEKDAY_NAMES[weekday - 1]);
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  return isConsecutive && names.length >= MIN_RANGE_DAY_COUNT
    ? `${names[0]}–${names.at(-1)}`
    : names.join(", ");
}

/** "Mon–Thu 8:00–17:00; Fri 8:00–12:00". */
function formatSchedule(schedule: ScheduleDay[]): string {
  return [...new Set(schedule.map(formatHours))]
    .map((hours) => {
      const weekdays = schedule.filter((day) => formatHours(day) === hours).map(({ weekday }) => weekday);
      return `${formatWeekdays(weekdays)} ${hours}`.trim();
    })
    .join("; ");
}

export function formatGuardian({ name, phone }: RosterGuardian): string {
  return [name, phone].filter(Boolean).join(", ");
}

/** The facts by which a director tells two children apart. */
export function describeIdentity(
  { birthDate, allergies }: Pick<RosterChild, "birthDate" | "allergies">,
  className: string,
  guardians: RosterGuardian[],
): string {
  return joinFacts(
    className,
    birthDate ? `born ${formatBirthDate(birthDate)}` : "no birth date",
    allergies && `allergy: ${allergies}`,
    ...guardians.map(({ name, phone }) => `guardian ${name ?? phone}`),
  );
}

export function describeChange(label: string, before: string, after: string): string {
  return before ? `${label}: ${before} → ${after}` : `${label} added: ${after}`;
}

/** A line per changed field, apart from the guardians. */
export function describeChildChanges(before: DraftChild, after: DraftChild, draft: RosterDraft): string[] {
  const formats = {
    name: ["Name", ({ name }) => name],
    classId: ["Class", ({ classId }) => draft.getClassName(classId)],
    birthDate: ["Birth date", ({ birthDate }) => (birthDate ? formatBirthDate(birthDate) : "")],
    allergies: ["Allergies", ({ allergies }) => allergies],
    schedule: ["Usual days", ({ schedule }) => formatSchedule(schedule)],
  } satisfies Record<string, [string, (child: DraftChild) => string]>;
  return listChangedFields(before, after).flatMap((field) => {
    if (field === "guardianIds") return [];
    const [label, formatField] = formats[field];
    return describeChange(label, formatField(before), formatField(after));
  });
}

export function summarizeChild({ classId, birthDate, schedule }: DraftChild, draft: RosterDraft): string {
  return joinFacts(
    draft.getClassName(classId),
    birthDate && `born ${formatBirthDate(birthDate)}`,
    formatSchedule(schedule),
  );
}
