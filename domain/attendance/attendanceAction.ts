import * as v from "valibot";
import { actionBaseEntries, type ActionStamp } from "../queue/actionBase";
import { defineText, instantSchema, localDateSchema } from "../schemas";
import type { AttendanceDay } from "./attendanceDay";

export const absenceReasonSchema = defineText(200, "Give a reason for the absence.");
export const pickupNoteSchema = defineText(500);
export const callOutcomeSchema = defineText(200, "Say how the call went.");

/** Names the visit, so that a late replay can never change a different one. */
const visitIndex = v.pipe(v.number(), v.integer(), v.minValue(0));

/** `replaces` is the value that the author saw. If the record holds another, a colleague changed it first. */
const attendanceIntentSchema = v.variant("type", [
  v.object({ type: v.literal("arrive"), clearsAbsence: v.boolean() }),
  v.object({ type: v.literal("comeBack"), visitIndex }),
  v.object({ type: v.literal("depart"), visitIndex, collectedBy: v.nullable(v.string()) }),
  v.object({
    type: v.literal("setArrival"),
    visitIndex,
    time: instantSchema,
    replaces: v.nullable(instantSchema),
    clearsAbsence: v.boolean(),
  }),
  v.object({
    type: v.literal("setDeparture"),
    visitIndex,
    time: instantSchema,
    replaces: v.nullable(instantSchema),
    collectedBy: v.nullable(v.string()),
  }),
  v.object({
    type: v.literal("undoArrival"),
    visitIndex,
    replaces: instantSchema,
    restoredAbsenceReason: v.nullable(v.string()),
  }),
  v.object({ type: v.literal("undoDeparture"), visitIndex, replaces: instantSchema }),
  v.object({ type: v.literal("markAbsent"), reason: absenceReasonSchema, replaces: v.nullable(v.string()) }),
  v.object({ type: v.literal("clearAbsence"), replaces: v.nullable(v.string()) }),
  v.object({ type: v.literal("setPickupNote"), note: pickupNoteSchema, replaces: v.nullable(v.string()) }),
  v.object({ type: v.literal("logCall"), guardianName: v.string(), outcome: callOutcomeSchema }),
]);
export type AttendanceIntent = v.InferOutput<typeof attendanceIntentSchema>;
export type IntentOfType<TType extends AttendanceIntent["type"]> = Extract<AttendanceIntent, { type: TType }>;

export const attendanceActionSchema = v.object({
  ...actionBaseEntries,
  kind: v.literal("attendance"),
  childId: v.string(),
  date: localDateSchema,
  intent: attendanceIntentSchema,
});
export type AttendanceAction = v.InferOutput<typeof attendanceActionSchema>;

export function createAttendanceAction(
  stamp: ActionStamp,
  { id, childId, date }: AttendanceDay,
  intent: AttendanceIntent,
): AttendanceAction {
  return { ...stamp, kind: "attendance", documentId: id, childId, date, intent };
}
