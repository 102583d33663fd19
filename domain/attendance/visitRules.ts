import { acceptChange, refuseChange, skipChange, type Outcome } from "../outcome";
import { formatTimeInZone } from "../time/timeText";
import { MINUTE_MS } from "../time/zonedTime";
import type { IntentOfType } from "./attendanceAction";
import { listVisits, type AttendanceDay, type Visit } from "./attendanceDay";

/** Two taps this close together record the same event, so the later write is dropped without a question. */
const SAME_EVENT_WINDOW_MS = 2 * MINUTE_MS;

const NOT_ARRIVED_MESSAGE = "Departure cannot be recorded before arrival.";

function isSameInstant(first: Date | null, second: Date | null): boolean {
  return first?.getTime() === second?.getTime();
}

function isSameEvent(recorded: Date | null | undefined, tapped: Date): boolean {
  return !!recorded && Math.abs(recorded.getTime() - tapped.getTime()) <= SAME_EVENT_WINDOW_MS;
}

function refuseStaleTime(event: "arrival" | "departure", recorded: Date | null, timezone: string) {
  const change = recorded ? `recorded at ${formatTimeInZone(recorded, timezone)}` : "undone";
  return refuseChange(`This ${event} was already ${change}.`, "conflict");
}

/** Checks that `visits` run in order, and derives the status and the current visit from them. */
function replaceVisits(day: AttendanceDay, visits: Visit[]): Outcome<AttendanceDay> {
  const earlierVisits: AttendanceDay["earlierVisits"] = [];
  for (const [index, { arrivedAt, departedAt, collectedBy }] of visits.entries()) {
    if (departedAt && departedAt <= arrivedAt) return refuseChange("Departure must be after arrival.");
    const nextVisit = visits[index + 1];
    if (!nextVisit) break;
    if (!departedAt || nextVisit.arrivedAt < departedAt)
      return refuseChange("One visit must end before the next one starts.");
    earlierVisits.push({ arrivedAt, departedAt, collectedBy });
  }
  const currentVisit = visits.at(-1);
  if (!currentVisit)
    return acceptChange({ ...day, status: "expected", arrivedAt: null, departedAt: null, collectedBy: null });
  const status = currentVisit.departedAt ? "departed" : "present";
  return acceptChange({ ...day, ...currentVisit, earlierVisits, status, absenceReason: null });
}

export function setArrival(
  day: AttendanceDay,
  edit: Omit<IntentOfType<"setArrival">, "type">,
  timezone: string,
): Outcome<AttendanceDay> {
  const visits = listVisits(day);
  const visit = visits[edit.visitIndex];
  const recorded = visit?.arrivedAt ?? null;
  if (isSameInstant(recorded, edit.time)) return skipChange();
  if (!isSameInstant(recorded, edit.replaces)) return refuseStaleTime("arrival", recorded, timezone);
  if (day.status === "absent" && !edit.clearsAbsence)
    return refuseChange(`Already marked absent: ${day.absenceReason}.`, "conflict");
  if (edit.visitIndex > visits.length) return refuseChange("The earlier visit is no longer on record.");
  visits[edit.visitIndex] = { departedAt: null, collectedBy: null, ...visit, arrivedAt: edit.time };
  return replaceVisits(day, visits);
}

export function setDeparture(
  day: AttendanceDay,
  edit: Omit<IntentOfType<"setDeparture">, "type">,
  timezone: string,
): Outcome<AttendanceDay> {
  const visits = listVisits(day);
  const visit = visits[edit.visitIndex];
  if (!visit) return refuseChange(NOT_ARRIVED_MESSAGE);
  const collectedBy = edit.collectedBy ?? visit.collectedBy;
  if (isSameInstant(visit.departedAt, edit.time) && collectedBy === visit.collectedBy) return skipChange();
  if (!isSameInstant(visit.departedAt, edit.replaces))
    return refuseStaleTime("departure", visit.departedAt, timezone);
  visits[edit.visitIndex] = { ...visit, departedAt: edit.time, collectedBy };
  return replaceVisits(day, visits);
}

export function stampArrival(
  day: AttendanceDay,
  tap: { visitIndex: number; time: Date; clearsAbsence: boolean },
  timezone: string,
): Outcome<AttendanceDay> {
  if (isSameEvent(listVisits(day)[tap.visitIndex]?.arrivedAt, tap.time)) return skipChange();
  return setArrival(day, { ...tap, replaces: null }, timezone);
}

export function stampDeparture(
  day: AttendanceDay,
  tap: { visitIndex: number; time: Date; collectedBy: string | null },
  timezone: string,
): Outcome<AttendanceDay> {
  const visit = listVisits(day)[tap.visitIndex];
  const addsCollector = tap.collectedBy !== null && tap.collectedBy !== visit?.collectedBy;
  if (isSameEvent(visit?.departedAt, tap.time) && !addsCollector) return skipChange();
  return setDeparture(day, { ...tap, replaces: null }, timezone);
}

export function undoArrival(day: AttendanceDay, undo: IntentOfType<"undoArrival">): Outcome<AttendanceDay> {
  const visits = listVisits(day);
  const visit = visits[undo.visitIndex];
  if (!visit || !isSameInstant(visit.arrivedAt, undo.replaces)) return skipChange();
  if (visit.departedAt) return refuseChange("A departure is on record. Undo the departure first.");
  if (undo.visitIndex === 0 && undo.restoredAbsenceReason !== null) {
    return acceptChange({
      ...day,
      status: "absent",
      arrivedAt: null,
      absenceReason: undo.restoredAbsenceReason,
    });
  }
  return replaceVisits(day, visits.slice(0, undo.visitIndex));
}

export function undoDeparture(
  day: AttendanceDay,
  undo: IntentOfType<"undoDeparture">,
): Outcome<AttendanceDay> {
  const visits = listVisits(day);
  const visit = visits[undo.visitIndex];
  if (!visit || !isSameInstant(visit.departedAt, undo.replaces)) return skipChange();
  visits[undo.visitIndex] = { ...visit, departedAt: null, collectedBy: null };
  return replaceVisits(day, visits);
}
