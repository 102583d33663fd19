import * as v from "valibot";
import { getChildDayId } from "../collections";
import { actionBaseEntries, type ActionStamp } from "../queue/actionBase";
import { idSchema, localDateSchema } from "../schemas";
import type { ChildDay } from "./dailyEntry";
import { entryChangeSchema } from "./entryChange";
import { entryRecordSchema } from "./entryRecord";

/** Only `change` is ever queued, because sending needs a connection. */
const entryIntentSchema = v.variant("type", [
  v.object({ type: v.literal("change"), change: entryChangeSchema }),
  v.object({ type: v.literal("send") }),
  v.object({
    type: v.literal("sendEdit"),
    record: entryRecordSchema,
    /** The late additions that `record` takes in. */
    lateAdditionIds: v.array(idSchema),
  }),
]);
export type EntryIntent = v.InferOutput<typeof entryIntentSchema>;

export const entryActionSchema = v.object({
  ...actionBaseEntries,
  kind: v.literal("dailyEntry"),
  childId: idSchema,
  classId: idSchema,
  date: localDateSchema,
  intent: entryIntentSchema,
});
export type EntryAction = v.InferOutput<typeof entryActionSchema>;

export function createEntryAction(
  stamp: ActionStamp,
  { childId, classId, date }: ChildDay,
  intent: EntryIntent,
): EntryAction {
  return {
    ...stamp,
    kind: "dailyEntry",
    documentId: getChildDayId(childId, date),
    childId,
    classId,
    date,
    intent,
  };
}
