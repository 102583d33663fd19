import type { CollectionName } from "../../domain/collections";
import type { ReplayResult } from "../../domain/queue/queueItem";
import { getDocumentReference, type FacilityClient } from "./client";
import type { StoredDocument } from "./dataSource";
import { runDocumentTransaction } from "./transaction";

/** Stores an immutable `document`, unless an earlier attempt whose reply was lost has stored it already. */
export async function createDocumentOnce(
  client: FacilityClient,
  collectionName: CollectionName,
  document: StoredDocument,
): Promise<ReplayResult> {
  const reference = getDocumentReference(client, collectionName, document.id);
  await runDocumentTransaction(reference, (snapshot, transaction) => {
    if (!snapshot.exists()) transaction.set(reference, document);
  });
  return { status: "committed", revision: 1 };
}
