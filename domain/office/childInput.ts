import * as v from "valibot";
import { defineText, idSchema, localDateSchema, type LocalDate } from "../schemas";
import { parseTypedTime } from "../time/timeText";
import type { Child } from "./child";
import { weekdaySchema } from "./facility";
import {
  allergiesSchema,
  childNameSchema,
  defineName,
  guardianNameSchema,
  OFFICE_LIMITS,
  phoneSchema,
} from "./inputs";

/** An older birth date is a mistyped year. */
const MAX_AGE_YEARS = 18;

const optionalTimeSchema = v.pipe(
  v.nullable(v.string(), ""),
  v.trim(),
  v.check((text) => text === "" || parseTypedTime(text) !== null, "Enter a time such as 8:30 or 14:15."),
  v.transform(parseTypedTime),
);

const scheduleDayInputSchema = v.pipe(
  v.object({ weekday: weekdaySchema, expectedIn: optionalTimeSchema, expectedOut: optionalTimeSchema }),
  v.forward(
    v.check(
      ({ expectedIn, expectedOut }) => !expectedIn || !expectedOut || expectedIn < expectedOut,
      "Pick-up must be after arrival. Use the 24-hour clock, such as 17:00.",
    ),
    ["expectedOut"],
  ),
);

const guardianInputSchema = v.object({
  /** With `isNew`, an idempotency key from which the server derives the document id. */
  id: idSchema,
  isNew: v.boolean(),
  name: guardianNameSchema,
  phone: phoneSchema,
});
export type GuardianInput = v.InferOutput<typeof guardianInputSchema>;

function definePeople<TSchema extends v.GenericSchema>(personSchema: TSchema, maxCount: number) {
  return v.pipe(v.array(personSchema), v.maxLength(maxCount, `List at most ${maxCount} people.`));
}

const contactNameSchema = defineName("Enter this person’s name.");

export const childInputSchema = v.object({
  name: childNameSchema,
  classId: v.pipe(v.string(), v.nonEmpty("Choose a class."), idSchema),
  photoPath: v.nullable(v.pipe(v.string(), v.maxLength(400), v.regex(/^[\w/-]+\.(jpg|png)$/))),
  birthDate: v.nullable(localDateSchema),
  startDate: v.nullable(localDateSchema),
  leaveDate: v.nullable(localDateSchema),
  schedule: v.pipe(
    v.array(scheduleDayInputSchema),
    v.check(
      (days) => new Set(days.map(({ weekday }) => weekday)).size === days.length,
      "List each weekday once.",
    ),
  ),
  guardians: definePeople(guardianInputSchema, OFFICE_LIMITS.guardiansPerChild),
  allergies: allergiesSchema,
  careNotes: defineText(OFFICE_LIMITS.careNotesLength),
  collectors: definePeople(
    v.object({ name: contactNameSchema, relation: defineText(40), phone: phoneSchema }),
    OFFICE_LIMITS.contactsPerChild,
  ),
  doNotRelease: definePeople(
    v.object({ name: contactNameSchema, note: defineText(300) }),
    OFFICE_LIMITS.contactsPerChild,
  ),
});
export type ChildFormValues = v.InferInput<typeof childInputSchema>;
export type ChildInput = v.InferOutput<typeof childInputSchema>;

type ChildDates = Partial<Pick<Child, "birthDate" | "startDate" | "leaveDate">>;

export function findChildDateProblem(
  { birthDate, startDate, leaveDate }: ChildDates,
  today: LocalDate,
): { field: keyof ChildDates; message: string } | null {
  if (birthDate && birthDate > today) return { field: "birthDate", message: "That date is in the future." };
  if (birthDate && Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4)) > MAX_AGE_YEARS)
    return { field: "birthDate", message: "That is too long ago. Check the year." };
  if (birthDate && startDate && startDate < birthDate)
    return { field: "startDate", message: "The first day cannot be before the birth date." };
  if (startDate && leaveDate && leaveDate < startDate)
    return { field: "leaveDate", message: "The last day cannot be before the first day." };
  return null;
}
