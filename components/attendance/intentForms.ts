import {
  absenceReasonSchema,
  callOutcomeSchema,
  pickupNoteSchema,
} from "../../domain/attendance/attendanceAction";
import { listVisits, type AttendanceDay } from "../../domain/attendance/attendanceDay";
import { buildArrivalEdit, buildDepartureEdit } from "../../domain/attendance/intents";
import type { Contact } from "../../domain/safety/contacts";
import { formatTimeInZone, typedTimeSchema } from "../../domain/time/timeText";
import { getInstantInZone, getTimeInZone } from "../../domain/time/zonedTime";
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
    buildIntent(time) {
      // A stamp has seconds and a typed time has none, so saving the same minute must not count as an edit.
      const isUnchanged = recorded && getTimeInZone(recorded, timezone) === time;
      return buildEdit(day, visitIndex, isUnchanged ? recorded : getInstantInZone(day.date, time, timezone));
    },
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

export function buildCallForm(day: AttendanceDay, { name, phone }: Contact): IntentForm {
  const changeOfPlan = day.status === "present" ? "Someone else will collect" : "Not coming today";
  return {
    title: `How did the call to ${name} go?`,
    field: {
      label: "Outcome",
      hint: phone === null ? undefined : `To call from another phone, dial ${phone}.`,
    },
    initialText: "",
    suggestions: ["On the way", changeOfPlan, "Left a message", "No answer"],
    schema: callOutcomeSchema,
    buildIntent: (outcome) => ({ type: "logCall", guardianName: name, outcome }),
  };
}
