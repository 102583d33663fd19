import * as v from "valibot";
import { actionBaseEntries } from "../queue/actionBase";
import { instantSchema, localDateSchema } from "../schemas";

export const SLEEP_POSITIONS = ["back", "side", "tummy"] as const;

const observationSchema = v.object({
  childId: v.string(),
  /** Lets an old log name a child who has since left. */
  childName: v.string(),
  position: v.picklist(SLEEP_POSITIONS),
});
export type SleepObservation = v.InferOutput<typeof observationSchema>;
export type SleepPosition = SleepObservation["position"];

export const SLEEP_POSITION_LABELS: Record<SleepPosition, string> = {
  back: "Back",
  side: "Side",
  tummy: "Tummy",
};

const roundEntries = { classId: v.string(), date: localDateSchema, observations: v.array(observationSchema) };

/** One person's round of a class's sleepers. It can never be changed or deleted. */
export const sleepCheckSchema = v.object({
  id: v.string(),
  authorId: v.string(),
  at: instantSchema,
  ...roundEntries,
});
export type SleepCheck = v.InferOutput<typeof sleepCheckSchema>;

export const sleepCheckActionSchema = v.object({
  ...actionBaseEntries,
  kind: v.literal("sleepCheck"),
  ...roundEntries,
});
export type SleepCheckAction = v.InferOutput<typeof sleepCheckActionSchema>;

export function createSleepCheck({
  documentId,
  authorId,
  at,
  classId,
  date,
  observations,
}: SleepCheckAction): SleepCheck {
  return { id: documentId, authorId, at, classId, date, observations };
}
