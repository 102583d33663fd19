import * as v from "valibot";
import { passwordSchema } from "../account/password";
import { absenceReasonSchema } from "../attendance/attendanceAction";
import { defineOperation, type Operation } from "../operation";
import { idSchema } from "../schemas";
import { calendarRangeSchema } from "./calendar";
import { childInputSchema } from "./childInput";
import { weekdaySchema } from "./facility";
import { classInputSchema, facilityInputSchema } from "./facilityInput";
import { OFFICE_LIMITS } from "./inputs";
import { newStaffSchema, staffProfileSchema } from "./staffInput";

export type InputOf<TOperation extends Operation> = v.InferOutput<TOperation["input"]>;

/** Every input states the intended result and carries the id of anything new, so a retry is idempotent. */
function defineOfficeOperation<TEntries extends v.ObjectEntries>(name: string, entries: TEntries) {
  return defineOperation("office", name, v.object(entries), v.null());
}

const childIdsSchema = v.pipe(
  v.array(idSchema),
  v.transform((childIds) => [...new Set(childIds)]),
  v.minLength(1, "Choose at least one child."),
  v.maxLength(OFFICE_LIMITS.childrenPerMove, `Choose at most ${OFFICE_LIMITS.childrenPerMove} children.`),
);

export const saveFacilityOperation = defineOfficeOperation("saveFacility", facilityInputSchema.entries);

export const saveClassOperation = defineOfficeOperation("saveClass", {
  classId: idSchema,
  ...classInputSchema.entries,
});

export const reorderClassesOperation = defineOfficeOperation("reorderClasses", {
  classIds: staffProfileSchema.entries.classIds,
});

export const deleteClassOperation = defineOfficeOperation("deleteClass", { classId: idSchema });

export const addChildOperation = defineOfficeOperation("addChild", {
  childId: idSchema,
  ...childInputSchema.entries,
});

/** Omitted fields keep their stored value. */
export const updateChildOperation = defineOfficeOperation("updateChild", {
  childId: idSchema,
  ...v.partial(childInputSchema).entries,
});

export const withdrawChildOperation = defineOfficeOperation("withdrawChild", { childId: idSchema });

export const reenrolChildOperation = defineOfficeOperation("reenrolChild", { childId: idSchema });

export const moveChildrenOperation = defineOfficeOperation("moveChildren", {
  childIds: childIdsSchema,
  classId: childInputSchema.entries.classId,
});

export const setOpenWeekdaysOperation = defineOfficeOperation("setOpenWeekdays", {
  weekdays: v.pipe(v.array(weekdaySchema), v.minLength(1, "Choose at least one day.")),
});

export const setClosedDatesOperation = defineOfficeOperation("setClosedDates", {
  range: calendarRangeSchema,
  isClosed: v.boolean(),
});

export const planAbsenceOperation = defineOfficeOperation("planAbsence", {
  absenceId: idSchema,
  childIds: childIdsSchema,
  range: calendarRangeSchema,
  reason: absenceReasonSchema,
});

export const removeAbsenceOperation = defineOfficeOperation("removeAbsence", {
  absenceId: idSchema,
  childId: idSchema,
});

export const issueAccountOperation = defineOfficeOperation("issueAccount", {
  requestId: idSchema,
  password: passwordSchema,
  ...newStaffSchema.entries,
});

export const updateStaffOperation = defineOfficeOperation("updateStaff", {
  staffId: idSchema,
  ...staffProfileSchema.entries,
});

export const setStaffActiveOperation = defineOfficeOperation("setStaffActive", {
  staffId: idSchema,
  active: v.boolean(),
});

export const resetPasswordOperation = defineOfficeOperation("resetPassword", {
  staffId: idSchema,
  password: passwordSchema,
});
