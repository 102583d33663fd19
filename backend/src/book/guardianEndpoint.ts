import { getFirestore } from "firebase-admin/firestore";
import { HttpsError, onCall } from "firebase-functions/https";
import { dailyEntrySchema, isReadByParent } from "../../../domain/book/dailyEntry";
import { markDailyEntryReadOperation } from "../../../domain/book/operations";
import { getChildDayId } from "../../../domain/collections";
import { childSchema } from "../../../domain/office/child";
import { parseInput, requestSchema } from "../endpoint";
import { getCollection, parseDocument } from "../firestore";
import { createAccessError, createRefusal } from "../refusals";

function markDailyEntryRead(facilityId: string, entryId: string, now: Date): Promise<void> {
  const reference = getCollection(facilityId, "dailyEntries").doc(entryId);
  return getFirestore().runTransaction(async (transaction) => {
    const entry = parseDocument(dailyEntrySchema, await transaction.get(reference));
    const publishedAt = entry?.editedAt ?? entry?.sentAt;
    if (!entry || !publishedAt) throw createRefusal("No entry has been sent for this day.");
    // `publishedAt` comes from a device's clock, which can be slightly ahead of `now`.
    if (!isReadByParent(entry))
      transaction.update(reference, { parentReadAt: now > publishedAt ? now : publishedAt });
  });
}

/** The parent app's callable. It stands apart from `createEndpoint`, which admits only staff. */
export function createGuardianEndpoint() {
  return onCall(async ({ auth, data }): Promise<null> => {
    if (!auth) throw new HttpsError("unauthenticated", "The request has no ID token.");
    const { facilityId, operation, input } = parseInput(requestSchema, data);
    if (operation !== markDailyEntryReadOperation.name)
      throw new HttpsError("unimplemented", `Unknown operation=${operation}.`);
    const { childId, date } = parseInput(markDailyEntryReadOperation.input, input);

    const child = parseDocument(childSchema, await getCollection(facilityId, "children").doc(childId).get());
    if (!child?.guardianIds.includes(auth.uid))
      throw createAccessError(`uid=${auth.uid} is not a guardian of childId=${childId}.`);
    await markDailyEntryRead(facilityId, getChildDayId(childId, date), new Date());
    return null;
  });
}
