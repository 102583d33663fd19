import { onSchedule } from "firebase-functions/scheduler";
import { createMissingDaysOperation } from "../../../domain/attendance/operations";
import { getDateInZone } from "../../../domain/time/zonedTime";
import { createEndpoint, defineHandler } from "../endpoint";
import { readFacility } from "../firestore";
import { assertOnClassTeam } from "../refusals";
import { createMissingDays } from "./createMissingDays";
import { runMidnightJob } from "./midnightJob";

export function createAttendanceFunctions() {
  return {
    attendance: createEndpoint([
      defineHandler(createMissingDaysOperation, "staff", async ({ classId }, { facilityId, caller, now }) => {
        assertOnClassTeam(caller, classId);
        const facility = await readFacility(facilityId);
        await createMissingDays(facility, getDateInZone(now, facility.timezone), classId);
        return null;
      }),
    ]),

    // Every zone's midnight falls on a quarter hour in UTC.
    midnightJob: onSchedule(
      { schedule: "*/15 * * * *", timeZone: "Etc/UTC", timeoutSeconds: 540, memory: "1GiB" },
      async (event) => {
        const failedIds = await runMidnightJob(new Date(event.scheduleTime));
        if (failedIds.length > 0)
          throw new Error(`The midnight job failed for facilityIds=${failedIds.join(",")}.`);
      },
    ),
  };
}
