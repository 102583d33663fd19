import * as v from "valibot";
import { actionBaseEntries } from "../queue/actionBase";
import { defineText, localDateSchema } from "../schemas";
import { listCoverageEntries, listedChildSchema } from "./rollCall";

export const MAX_ROLL_CALL_NOTE_LENGTH = 500;

const rollCallListSchema = v.object({ ...listCoverageEntries, children: v.array(listedChildSchema) });
export type RollCallList = v.InferOutput<typeof rollCallListSchema>;

const rollCallIntentSchema = v.variant("type", [
  v.object({ type: v.literal("start"), date: localDateSchema, list: rollCallListSchema }),
  v.object({ type: v.literal("replaceList"), list: rollCallListSchema }),
  v.object({ type: v.literal("setSeen"), child: listedChildSchema, isSeen: v.boolean() }),
  v.object({
    type: v.literal("finish"),
    list: rollCallListSchema,
    note: defineText(MAX_ROLL_CALL_NOTE_LENGTH),
  }),
]);
export type RollCallIntent = v.InferOutput<typeof rollCallIntentSchema>;

export const rollCallActionSchema = v.object({
  ...actionBaseEntries,
  kind: v.literal("rollCall"),
  intent: rollCallIntentSchema,
});
export type RollCallAction = v.InferOutput<typeof rollCallActionSchema>;

/** The action's label in the list of unsynced changes. */
export function describeRollCallIntent(intent: RollCallIntent): string {
  switch (intent.type) {
    case "start":
      return "Roll call started";
    case "replaceList":
      return `Roll call changed to ${intent.list.classId === null ? "the whole facility" : "one class"}`;
    case "setSeen":
      return `Roll call: ${intent.child.name} ${intent.isSeen ? "seen" : "not seen"}`;
    case "finish":
      return "Roll call finished";
  }
}
