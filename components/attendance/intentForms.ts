import { absenceReasonSchema, pickupNoteSchema } from "../../domain/attendance/attendanceAction";
import { listVisits, type AttendanceDay } from "../../domain/attendance/attendanceDay";
import { buildArrivalEdit, buildDepartureEdit } from "../../domain/attendance/intents";
import { formatTimeInZone, typedTimeSchema } from "../../domain/time/timeText";
import { getInstantInZone } from "../../domain/time/zonedTime";
import type { IntentForm } from "./IntentSheet";

// Each form closes over the day as it was when the form opened, so its intent carries the value that the user saw.

export function buildTimeForm(
  day: AttendanceDay,
  visitIndex: number,
  event: "Arrival" | "Departure",
  timezone: string,
): IntentForm {
  const visit = listVisits(day)[visitIndex];
  const recorded = event === "Arrival" ? visit?.arrivedAt : visit?.departedAt;
  const buildEdit = event === "Arrival" ? buildArrivalEdit : buildDepartureEdit;
  return {
    title: `${event} of ${day.childName}`,
    field: { label: `${event} time`, type: "time", hint: "24-hour clock, such as 8:30 or 1415." },
    initialText: recorded ? formatTimeInZone(recorded, timezone) : "",
    schema: typedTimeSchema,
    buildIntent: (time) => buildEdit(day, visitIndex, getInstantInZone(day.date, time, timezone)),
  };
}

export function buildAbsenceForm(day: AttendanceDay): IntentForm {
  return {
    title: `Why is ${day.childName} absent?`,
    field: { label: "Reason" },
    initialText: day.absenceReason ?? "",
    suggestions: ["Unwell", "Fever", "Appointment", "Holiday", "Family day"],
    schema: absenceReasonSchema,
    buildIntent: (reason) => ({ type: "markAbsent", reason, replaces: day.absenceReason }),
  };
}

export function buildPickupNoteForm(day: AttendanceDay): IntentForm {
  return {
    title: `Who picks up ${day.childName}?`,
    field: { label: "Pick-up note", placeholder: "Grandma, at about 15:00" },
    initialText: day.pickupNote ?? "",
    schema: pickupNoteSchema,
    buildIntent: (note) => ({ type: "setPickupNote", note, replaces: day.pickupNote }),
  };
}
