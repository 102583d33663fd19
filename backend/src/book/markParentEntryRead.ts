import { FieldValue, getFirestore } from "firebase-admin/firestore";
import {
  isUnreadByStaff,
  parentEntrySchema,
  targetsCurrentVersion,
  type ParentEntryReadAction,
} from "../../../domain/book/parentEntry";
import type { OperationContext } from "../endpoint";
import { getCollection, parseDocument } from "../firestore";
import { assertOnClassTeam } from "../refusals";
import { assertOwnAction } from "./assertOwnAction";

/** The first reader of each version of the entry is the one recorded. */
export async function markParentEntryRead(
  action: ParentEntryReadAction,
  context: OperationContext,
): Promise<null> {
  const { facilityId, caller } = context;
  assertOwnAction(action, context);
  const reference = getCollection(facilityId, "parentEntries").doc(action.documentId);
  await getFirestore().runTransaction(async (transaction) => {
    const entry = parseDocument(parentEntrySchema, await transaction.get(reference));
    if (!entry) return;
    assertOnClassTeam(caller, entry.classId);
    if (isUnreadByStaff(entry) && targetsCurrentVersion(action, entry))
      transaction.update(reference, { staffReadAt: FieldValue.serverTimestamp(), staffReadBy: caller.id });
  });
  return null;
}
