import type { Transaction } from "firebase-admin/firestore";
import type { CollectionName } from "../../../domain/collections";
import { facilitySchema, type Facility } from "../../../domain/office/facility";
import type { LocalDate, Schema } from "../../../domain/schemas";
import { getDateInZone } from "../../../domain/time/zonedTime";
import { getCollection, getFacilityReference, parseDocument } from "../firestore";

export interface RosterTransaction {
  transaction: Transaction;
  facility: Facility;
  today: LocalDate;
}

/** Runs `update` in a transaction that has read the facility, so that it conflicts with a calendar change. */
export function runRosterTransaction<TResult>(
  facilityId: string,
  now: Date,
  update: (scope: RosterTransaction) => Promise<TResult>,
): Promise<TResult> {
  const reference = getFacilityReference(facilityId);
  return reference.firestore.runTransaction(async (transaction) => {
    const facility = parseDocument(facilitySchema, await transaction.get(reference));
    if (!facility) throw new Error(`Cannot update the roster of missing facilityId=${facilityId}.`);
    return update({ transaction, facility, today: getDateInZone(now, facility.timezone) });
  });
}

/** The result has no entry for an id whose document does not exist. */
export async function readDocumentsById<TDocument>(
  { transaction, facility }: RosterTransaction,
  collectionName: CollectionName,
  schema: Schema<TDocument>,
  ids: readonly string[],
): Promise<Map<string, TDocument>> {
  const documentsById = new Map<string, TDocument>();
  if (ids.length === 0) return documentsById;
  const collection = getCollection(facility.id, collectionName);
  for (const snapshot of await transaction.getAll(...[...new Set(ids)].map((id) => collection.doc(id)))) {
    const document = parseDocument(schema, snapshot);
    if (document) documentsById.set(snapshot.id, document);
  }
  return documentsById;
}
