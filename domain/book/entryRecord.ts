import * as v from "valibot";
import { allowMissing, defineText, idSchema, timeOfDaySchema } from "../schemas";
import { celsiusSchema } from "./temperature";

export const MAX_NOTE_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 5;
export const MAX_ROW_COUNT = 40;

const rowEntries = { id: idSchema, by: idSchema };

export const mealSchema = v.object({
  ...rowEntries,
  item: defineText(200, "Say what was served."),
  amount: v.picklist(["all", "most", "half", "little", "none"]),
});
export type Meal = v.InferOutput<typeof mealSchema>;

export const napSchema = v.object({
  ...rowEntries,
  start: timeOfDaySchema,
  /** Null while the child sleeps. */
  end: allowMissing(timeOfDaySchema),
  /** The class's sleep check interval when the nap was logged, so that a later setting cannot alter the log. */
  checkMinutes: allowMissing(v.pipe(v.number(), v.minValue(1))),
});
export type Nap = v.InferOutput<typeof napSchema>;

export const toiletSchema = v.object({
  ...rowEntries,
  at: timeOfDaySchema,
  type: v.picklist(["urine", "stool", "diaper"]),
  note: defineText(200),
});
export type Toilet = v.InferOutput<typeof toiletSchema>;

export const noteSchema = v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH));
export const photoPathSchema = v.pipe(v.string(), v.maxLength(500));

/** What staff fill in for one child on one day. */
export const entryRecordSchema = v.object({
  meals: v.pipe(v.array(mealSchema), v.maxLength(MAX_ROW_COUNT)),
  naps: v.pipe(v.array(napSchema), v.maxLength(MAX_ROW_COUNT)),
  toilets: v.pipe(v.array(toiletSchema), v.maxLength(MAX_ROW_COUNT)),
  temperature: allowMissing(celsiusSchema),
  note: noteSchema,
  photoPaths: v.pipe(v.array(photoPathSchema), v.maxLength(MAX_PHOTO_COUNT)),
});
export type EntryRecord = v.InferOutput<typeof entryRecordSchema>;

export function isRecordEmpty({ meals, naps, toilets, temperature, note, photoPaths }: EntryRecord): boolean {
  const rowCount = meals.length + naps.length + toilets.length + photoPaths.length;
  return rowCount === 0 && temperature === null && note.trim() === "";
}

export function findOpenNap(record: EntryRecord): Nap | undefined {
  return record.naps.find((nap) => nap.end === null);
}
