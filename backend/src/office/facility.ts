import { buildDayEnds, type Facility } from "../../../domain/office/facility";
import type { FacilityInput } from "../../../domain/office/facilityInput";
import { staffUserSchema } from "../../../domain/office/staff";
import { getDateInZone } from "../../../domain/time/zonedTime";
import { reissuePassword } from "../account/issuedPassword";
import { prepareFacilityDay } from "../attendance/midnightJob";
import type { OperationContext } from "../endpoint";
import { getCollection, getFacilityReference, parseDocuments, readFacility } from "../firestore";
import { issueAccount } from "./issueAccount";
import { runWithOfficeLock } from "./officeLock";

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** The new `dayEnds` commit with a new zone, so the entry lock never follows the old one. */
export async function saveFacility(
  input: FacilityInput,
  { facilityId, now }: OperationContext,
): Promise<void> {
  const today = getDateInZone(now, input.timezone);
  await getFacilityReference(facilityId).update({ ...input, dayEnds: buildDayEnds(today, input.timezone) });
  const facility = await readFacility(facilityId);
  if (facility.preparedDate !== today) await prepareFacilityDay(facility, now);
}

/** Refuses a `code` whose facility has staff. A facility without staff is an interrupted run, and is completed. */
export async function createFacility(
  { code, ...input }: FacilityInput & { code: string },
  admin: { loginId: string; displayName: string; password: string },
  now: Date,
): Promise<void> {
  const today = getDateInZone(now, input.timezone);
  const facility: Facility = {
    ...input,
    id: code,
    code,
    openWeekdays: MONDAY_TO_FRIDAY,
    closedDates: [],
    preparedDate: today,
  };
  await runWithOfficeLock(code, async (transaction) => {
    const staff = await getCollection(code, "staff").limit(1).get();
    if (!staff.empty) throw new Error(`A facility with code=${code} already exists.`);
    transaction.set(getFacilityReference(code), {
      ...facility,
      dayEnds: buildDayEnds(today, input.timezone),
    });
  });
  await issueAccount(
    { ...admin, requestId: "first-admin", role: "admin", classIds: [] },
    { facilityId: code },
  );
}

/** For a facility whose only admin has lost their password. */
export async function resetAdminPassword(code: string, loginId: string, password: string): Promise<void> {
  const snapshot = await getCollection(code, "staff").where("loginId", "==", loginId).get();
  const admin = parseDocuments(staffUserSchema, snapshot).find(
    ({ role, active }) => active && role === "admin",
  );
  if (!admin) throw new Error(`No active admin has loginId=${loginId} at the facility with code=${code}.`);
  await reissuePassword(admin, password);
}
