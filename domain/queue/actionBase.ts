import * as v from "valibot";
import { idSchema, instantSchema } from "../schemas";
import { MINUTE_MS } from "../time/zonedTime";

/** The same limit as `isDeviceTime` in the security rules. */
const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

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

export function isStampedAhead({ at }: ActionStamp, now: Date): boolean {
  return at.getTime() - now.getTime() > MAX_CLOCK_LEAD_MS;
}
