import * as v from "valibot";
import { allowMissing, defineList, localDateSchema, timeOfDaySchema, type LocalDate } from "../schemas";
import { weekdaySchema } from "./facility";

const scheduleDaySchema = v.object({
  weekday: weekdaySchema,
  expectedIn: allowMissing(timeOfDaySchema),
  expectedOut: allowMissing(timeOfDaySchema),
});
export type ScheduleDay = v.InferOutput<typeof scheduleDaySchema>;

export const childSchema = v.object({
  id: v.string(),
  facilityId: v.string(),
  classId: v.string(),
  name: v.string(),
  photoPath: allowMissing(v.string()),
  guardianIds: v.array(v.string()),
  /** False once withdrawn. The midnight job clears it on the day after `leaveDate`. */
  active: v.boolean(),
  birthDate: allowMissing(localDateSchema),
  startDate: allowMissing(localDateSchema),
  /** The last day of care, inclusive. */
  leaveDate: allowMissing(localDateSchema),
  /** Empty means every open day, at no fixed time. */
  schedule: defineList(scheduleDaySchema),
  plannedAbsences: defineList(
    v.object({ id: v.string(), from: localDateSchema, to: localDateSchema, reason: v.string() }),
  ),
  allergies: v.optional(v.string(), ""),
  careNotes: v.optional(v.string(), ""),
  /** People besides the guardians who may collect the child. */
  collectors: defineList(
    v.object({ name: v.string(), relation: v.string(), phone: allowMissing(v.string()) }),
  ),
  /** People who must not collect the child, even if they are a guardian. */
  doNotRelease: defineList(v.object({ name: v.string(), note: v.string() })),
});
export type Child = v.InferOutput<typeof childSchema>;

export function isChildEnrolled(child: Child, date: LocalDate): boolean {
  const hasStarted = child.startDate === null || child.startDate <= date;
  const hasLeft = child.leaveDate !== null && child.leaveDate < date;
  return child.active && hasStarted && !hasLeft;
}
