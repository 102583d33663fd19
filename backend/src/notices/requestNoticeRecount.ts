import { FieldValue, type DocumentReference } from "firebase-admin/firestore";
import { getCollection } from "../firestore";

export function getRosterMarker(facilityId: string): DocumentReference {
  return getCollection(facilityId, "markers").doc("roster");
}

/**
 * Has the read ratios recounted in the background. Call it after committing a change to the roster. One marker
 * stands in for triggers on children and guardians, which an import would fire once per row.
 */
export async function requestNoticeRecount(facilityId: string): Promise<void> {
  await getRosterMarker(facilityId).set({ changedAt: FieldValue.serverTimestamp() });
}
