import * as v from "valibot";
import { idSchema, instantSchema } from "../schemas";

/** The fields that the app fixes at the moment of the tap. */
export const actionStampSchema = v.object({
  id: idSchema,
  authorId: v.string(),
  at: instantSchema,
  timezone: v.string(),
});
export type ActionStamp = v.InferOutput<typeof actionStampSchema>;

/** Spread into each action's schema, beside its `kind`. */
export const actionBaseEntries = {
  ...actionStampSchema.entries,
  documentId: v.pipe(v.string(), v.regex(/^[\w-]{1,256}$/)),
};
