import { applyAttendanceAction } from "../../../domain/attendance/applyAttendanceAction";
import { createAttendanceAction } from "../../../domain/attendance/attendanceAction";
import {
  buildArrivalEdit,
  buildArrivalIntent,
  buildDepartureIntent,
  buildUndoIntent,
} from "../../../domain/attendance/intents";
import { MINUTE_MS } from "../../../domain/time/zonedTime";

/** What the tile and the detail offer for `day`. A stamp is listed more than once, to make it the likeliest. */
export function listAttendanceIntents(day, uniqueText: string) {
  const stamp = day.status === "present" ? buildDepartureIntent(day, null) : buildArrivalIntent(day);
  const firstArrival = day.earlierVisits[0]?.arrivedAt ?? day.arrivedAt;
  return [
    stamp,
    stamp,
    stamp,
    buildUndoIntent(day),
    firstArrival && buildArrivalEdit(day, 0, new Date(firstArrival.getTime() - 3 * MINUTE_MS)),
    !day.arrivedAt && { type: "markAbsent", reason: uniqueText, replaces: day.absenceReason },
    day.status === "absent" && { type: "clearAbsence", replaces: day.absenceReason },
    { type: "setPickupNote", note: uniqueText, replaces: day.pickupNote },
    { type: "logCall", guardianName: "Guardian", outcome: "No answer" },
  ].filter(Boolean);
}

export function generateAttendanceAction({ view, stamp, random }) {
  const day = random.pickItem(view.attendanceRows).ownDay;
  const intent = random.pickItem(listAttendanceIntents(day, stamp.id));
  const action = createAttendanceAction(stamp, day, intent);
  return applyAttendanceAction(day, action).status === "accepted" ? action : null;
}
