import { getFirestore } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import pLimit from "p-limit";
import { buildDayEnds, type Facility } from "../../../domain/office/facility";
import { getDateInZone } from "../../../domain/time/zonedTime";
import { getFacilityReference, readFacility } from "../firestore";
import { withdrawChildrenPastLeaveDate } from "../office/enrolment";
import { runRosterTransaction } from "../office/rosterTransaction";
import { createMissingDays } from "./createMissingDays";

const MAX_CONCURRENT_FACILITIES = 16;

/** Idempotent. `preparedDate` is written last, so that an interrupted run is repeated. */
export async function prepareFacilityDay(facility: Facility, now: Date): Promise<void> {
  const today = getDateInZone(now, facility.timezone);
  await withdrawChildrenPastLeaveDate(facility.id, today, now);
  await createMissingDays(facility, today);
  await runRosterTransaction(facility.id, now, async ({ transaction, facility: latestFacility }) => {
    // A time zone change during this run has written its own `dayEnds`, which must not be overwritten.
    if (latestFacility.timezone !== facility.timezone) return;
    transaction.update(getFacilityReference(facility.id), {
      dayEnds: buildDayEnds(today, facility.timezone),
      preparedDate: today,
    });
  });
}

/**
 * Prepares every facility whose date has changed. It compares dates and never tests for hour 0, which some zones
 * skip. Returns the ids of the facilities that failed; the next run tries them again.
 */
export async function runMidnightJob(now: Date): Promise<string[]> {
  const snapshot = await getFirestore().collection("facilities").select("timezone", "preparedDate").get();
  const limitConcurrency = pLimit(MAX_CONCURRENT_FACILITIES);
  const failedIds: string[] = [];
  await Promise.all(
    snapshot.docs.map((document) =>
      limitConcurrency(async () => {
        try {
          if (document.get("preparedDate") === getDateInZone(now, document.get("timezone"))) return;
          await prepareFacilityDay(await readFacility(document.id), now);
        } catch (error) {
          logError(`The midnight job failed for facilityId=${document.id}.`, error);
          failedIds.push(document.id);
        }
      }),
    ),
  );
  return failedIds;
}
