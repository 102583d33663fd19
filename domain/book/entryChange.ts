import * as v from "valibot";
import { mealSchema, napSchema, noteSchema, photoPathSchema, toiletSchema } from "./entryRecord";
import { celsiusSchema } from "./temperature";

/** `before` is what the author saw. In a list, a null `before` adds an item and a null `after` removes one. */
export interface ValueChange<TValue> {
  before: TValue | null;
  after: TValue | null;
}

function defineChange<TField extends string, TSchema extends v.GenericSchema>(
  field: TField,
  schema: TSchema,
) {
  return v.object({ field: v.literal(field), before: schema, after: schema });
}

export const entryChangeSchema = v.variant("field", [
  defineChange("meals", v.nullable(mealSchema)),
  defineChange("naps", v.nullable(napSchema)),
  defineChange("toilets", v.nullable(toiletSchema)),
  defineChange("photoPaths", v.nullable(photoPathSchema)),
  defineChange("temperature", v.nullable(celsiusSchema)),
  defineChange("note", noteSchema),
]);
export type EntryChange = v.InferOutput<typeof entryChangeSchema>;

/** The change that undoes `change`. */
export function invertChange<TChange extends EntryChange>(change: TChange): TChange {
  return { ...change, before: change.after, after: change.before };
}
