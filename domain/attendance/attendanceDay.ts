import * as v from "valibot";
import { getChildDayId } from "../collections";
import type { Child } from "../office/child";
import { isFacilityOpen, type Facility } from "../office/facility";
import {
  allowMissing,
  defineList,
  instantSchema,
  localDateSchema,
  timeOfDaySchema,
  type LocalDate,
} from "../schemas";
import { getMinutesBetween, getWeekday } from "../time/zonedTime";

const historyLineSchema = v.object({
  /** The id of the action that wrote the line. */
  id: v.string(),
  at: instantSchema,
  by: v.string(),
  change: v.string(),
  /** The `type` of the action's intent. */
  intent: v.string(),
});
export type HistoryLine = v.InferOutput<typeof historyLineSchema>;

export const attendanceDaySchema = v.object({
  id: v.string(),
  childId: v.string(),
  /** Lets an old register name a child who has since left the class. */
  childName: v.string(),
  classId: v.string(),
  date: localDateSchema,
  /** False on a closed day and on a weekday outside the child's schedule. */
  booked: v.boolean(),
  expectedIn: allowMissing(timeOfDaySchema),
  expectedOut: allowMissing(timeOfDaySchema),
  status: v.picklist(["expected", "present", "departed", "absent"]),
  arrivedAt: allowMissing(instantSchema),
  departedAt: allowMissing(instantSchema),
  collectedBy: allowMissing(v.string()),
  earlierVisits: defineList(
    v.object({ arrivedAt: instantSchema, departedAt: instantSchema, collectedBy: allowMissing(v.string()) }),
  ),
  absenceReason: allowMissing(v.string()),
  pickupNote: allowMissing(v.string()),
  history: defineList(historyLineSchema),
});
export type AttendanceDay = v.InferOutput<typeof attendanceDaySchema>;
export type AttendanceStatus = AttendanceDay["status"];

export interface Visit {
  arrivedAt: Date;
  departedAt: Date | null;
  collectedBy: string | null;
}

/** The day as it starts, from the child's schedule and planned absences and the facility's calendar. */
export function createAttendanceDay(child: Child, facility: Facility, date: LocalDate): AttendanceDay {
  const weekday = getWeekday(date);
  const isOpen = isFacilityOpen(facility, date);
  const scheduleDay = isOpen ? child.schedule.find((day) => day.weekday === weekday) : undefined;
  const booked = isOpen && (scheduleDay !== undefined || child.schedule.length === 0);
  const absence = booked
    ? child.plannedAbsences.find(({ from, to }) => from <= date && date <= to)
    : undefined;
  return {
    id: getChildDayId(child.id, date),
    childId: child.id,
    childName: child.name,
    classId: child.classId,
    date,
    booked,
    expectedIn: scheduleDay?.expectedIn ?? null,
    expectedOut: scheduleDay?.expectedOut ?? null,
    status: absence ? "absent" : "expected",
    arrivedAt: null,
    departedAt: null,
    collectedBy: null,
    earlierVisits: [],
    absenceReason: absence?.reason ?? null,
    pickupNote: null,
    history: [],
  };
}

/** Finished earlier visits, then the current one. An action's `visitIndex` points into this list. */
export function listVisits(day: AttendanceDay): Visit[] {
  const { arrivedAt, departedAt, collectedBy } = day;
  return arrivedAt ? [...day.earlierVisits, { arrivedAt, departedAt, collectedBy }] : [];
}

/** A visit with no departure adds nothing, because no time is ever invented. */
export function getAttendedMinutes(day: AttendanceDay): number {
  return listVisits(day).reduce(
    (total, visit) => total + (visit.departedAt ? getMinutesBetween(visit.arrivedAt, visit.departedAt) : 0),
    0,
  );
}
