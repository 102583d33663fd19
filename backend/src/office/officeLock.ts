import { FieldValue, getFirestore, type DocumentReference, type Transaction } from "firebase-admin/firestore";
import { getCollection } from "../firestore";

function getLockReference(facilityId: string): DocumentReference {
  return getCollection(facilityId, "markers").doc("officeLock");
}

/** Makes `transaction` conflict with any concurrent `runWithOfficeLock` at the facility. */
export function writeOfficeLock(transaction: Transaction, facilityId: string): void {
  transaction.set(getLockReference(facilityId), { changedAt: FieldValue.serverTimestamp() });
}

/**
 * Serialises a facility's changes to staff and classes on one document, so `update` can run its queries outside
 * `transaction`. A query inside one takes a range lock, which on the emulator spans every facility.
 */
export function runWithOfficeLock<TResult>(
  facilityId: string,
  update: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  return getFirestore().runTransaction(async (transaction) => {
    await transaction.get(getLockReference(facilityId));
    const result = await update(transaction);
    writeOfficeLock(transaction, facilityId);
    return result;
  });
}
