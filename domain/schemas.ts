import * as v from "valibot";

/** Excludes `_`, which joins the parts of a composite document id, and `/`, which separates path segments. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,128}$/));

/** A calendar date, `YYYY-MM-DD`, in the facility's time zone. */
export type LocalDate = string;
export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate("Enter a date."),
  v.check((date) => new Date(date).getUTCDate() === Number(date.slice(8)), "That date does not exist."),
);

/** A wall-clock time, `HH:mm`, in the facility's time zone. */
export type TimeOfDay = string;
export const timeOfDaySchema = v.pipe(v.string(), v.isoTime("Enter a time such as 8:30."));

const timestampSchema = v.custom<{ toDate(): Date }>(
  (input) =>
    typeof input === "object" && input !== null && "toDate" in input && typeof input.toDate === "function",
);

/** Accepts a Date, a Firestore Timestamp or an ISO string, so one schema parses Firestore, storage and callables. */
export const instantSchema = v.pipe(
  v.union([timestampSchema, v.date(), v.pipe(v.string(), v.isoTimestamp())]),
  v.transform((input) =>
    typeof input === "string" || input instanceof Date ? new Date(input) : input.toDate(),
  ),
);

/** An optional field: missing and null both parse to null, since Firestore cannot store undefined. */
export function allowMissing<TSchema extends v.GenericSchema>(schema: TSchema) {
  return v.optional(v.nullable(schema), null);
}

/** A list field: missing and null both parse to an empty list. */
export function defineList<TSchema extends v.GenericSchema>(itemSchema: TSchema) {
  return v.nullish(v.array(itemSchema), () => []);
}

/** Typed text, trimmed. With `emptyMessage` it is required. */
export function defineText(maxLength: number, emptyMessage?: string) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minLength(emptyMessage ? 1 : 0, emptyMessage),
    v.maxLength(maxLength, `Use at most ${maxLength} characters.`),
  );
}

export type Schema<TOutput> = v.GenericSchema<unknown, TOutput>;
