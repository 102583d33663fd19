import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import { applyRollCallAction } from "../../domain/safety/applyRollCallAction";
import type { ListedChild, RollCall } from "../../domain/safety/rollCall";
import type { RollCallIntent } from "../../domain/safety/rollCallAction";
import { addDays } from "../../domain/time/zonedTime";
import { createStamp, getPastInstant, getStaffId, requireAccepted, type DemoRoster } from "./demoRoster";

const DRILL_DAYS_AGO = 3;
const TAP_INTERVAL_MS = 4_000;

/** A finished roll call of the whole facility, in which every child was seen. */
export function buildDrill(roster: DemoRoster, days: AttendanceDay[]): RollCall {
  const date = addDays(roster.today, -DRILL_DAYS_AGO);
  const startedAt = getPastInstant(roster, DRILL_DAYS_AGO, "11:00");
  const children = days
    .filter((day) => day.date === date && day.arrivedAt !== null)
    .map(({ childId, childName, classId }): ListedChild => ({
      childId,
      name: childName,
      classId,
      presence: "present",
    }));
  const list = { classId: null, listSyncedAt: startedAt, unlistedClassIds: [], children };

  function applyIntent(rollCall: RollCall | null, intent: RollCallIntent): RollCall {
    const at = new Date(startedAt.getTime() + (rollCall?.revision ?? 0) * TAP_INTERVAL_MS);
    const stamp = createStamp(roster, getStaffId(roster.facility.id, "maria"), at);
    return requireAccepted(
      applyRollCallAction(rollCall, { ...stamp, kind: "rollCall", documentId: "fire-drill", intent }),
    );
  }

  let rollCall = applyIntent(null, { type: "start", date, list });
  for (const child of children) rollCall = applyIntent(rollCall, { type: "setSeen", child, isSeen: true });
  return applyIntent(rollCall, { type: "finish", list, note: "Fire drill" });
}
