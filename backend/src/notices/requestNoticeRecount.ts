import { FieldValue } from "firebase-admin/firestore";
import { getFacilityReference } from "../firestore";

/** Relative to the facility. No security rule matches it. */
export const ROSTER_MARKER_PATH = "markers/roster";

/**
 * Has the read ratios recounted in the background. Call it after committing a change to the roster. One marker
 * stands in for triggers on children and guardians, which an import would fire once per row.
 */
export async function requestNoticeRecount(facilityId: string): Promise<void> {
  const facility = getFacilityReference(facilityId);
  await facility.firestore
    .doc(`${facility.path}/${ROSTER_MARKER_PATH}`)
    .set({ changedAt: FieldValue.serverTimestamp() });
}
