import * as v from "valibot";
import { defineOperation } from "../operation";
import { refusalSchema } from "../outcome";
import { idSchema, localDateSchema } from "../schemas";
import type { EntryOutcome } from "./applyEntryAction";
import type { DailyEntry } from "./dailyEntry";
import { entryActionSchema } from "./entryAction";
import { lateAdditionSchema } from "./lateAddition";
import { parentEntryReadActionSchema } from "./parentEntry";

const entryWriteResultSchema = v.variant("status", [
  v.object({ status: v.literal("committed"), revision: v.number() }),
  v.object({ status: v.literal("refused"), refusal: refusalSchema }),
  v.object({ status: v.literal("late"), lateAddition: lateAdditionSchema }),
]);
export type EntryWriteResult = v.InferOutput<typeof entryWriteResultSchema>;

/** What a transaction reports once it has stored any accepted `outcome` of an action on `entry`. */
export function getWriteResult(entry: DailyEntry, outcome: EntryOutcome): EntryWriteResult {
  if (outcome.status === "refused" || outcome.status === "late") return outcome;
  const { appliedActionIds } = outcome.status === "accepted" ? outcome.value : entry;
  return { status: "committed", revision: appliedActionIds.length };
}

/** Applies an action for a member of the class team who cannot write the entry directly. */
export const applyEntryActionOperation = defineOperation(
  "book",
  "applyEntryAction",
  entryActionSchema,
  entryWriteResultSchema,
);

/** Sets `staffReadAt` and `staffReadBy`. */
export const markParentEntryReadOperation = defineOperation(
  "book",
  "markParentEntryRead",
  parentEntryReadActionSchema,
  v.null(),
);

/** Sets `parentReadAt`. The parent app calls it as one of the child's guardians. */
export const markDailyEntryReadOperation = defineOperation(
  "guardianBook",
  "markDailyEntryRead",
  v.object({ childId: idSchema, date: localDateSchema }),
  v.null(),
);
