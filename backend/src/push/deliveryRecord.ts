import { setTimeout } from "node:timers/promises";
import { FieldValue, type DocumentReference } from "firebase-admin/firestore";
import * as v from "valibot";
import { pushResultSchema, type PushResult } from "../../../domain/pushResult";
import { allowMissing, defineList, instantSchema } from "../../../domain/schemas";
import type { PushPayload } from "../../../services/pushGateway";
import { getCollection } from "../firestore";

/** The default timeout of a function, so a lease expires only after its holder has been stopped. */
const LEASE_DURATION_MS = 60_000;
const LEASE_POLL_INTERVAL_MS = 250;

const deliveryRecordSchema = v.object({
  leaseExpiresAt: allowMissing(instantSchema),
  /** Recipient ids rather than tokens, of which thousands could exceed a document's size limit. */
  acceptedIds: defineList(v.string()),
  result: allowMissing(pushResultSchema),
});
type DeliveryRecord = v.InferOutput<typeof deliveryRecordSchema>;

export function getDeliveryReference(
  { facilityId, subject }: PushPayload,
  revision: number,
): DocumentReference {
  return getCollection(facilityId, "pushDeliveries").doc(`${subject.type}_${subject.id}_${revision}`);
}

/** Waits until no other invocation holds the lease, then takes it unless the delivery has finished. */
export async function acquireLease(reference: DocumentReference): Promise<DeliveryRecord> {
  for (;;) {
    const acquiredRecord = await reference.firestore.runTransaction(async (transaction) => {
      const record = v.parse(deliveryRecordSchema, (await transaction.get(reference)).data() ?? {});
      if (record.result?.status === "finished") return record;
      if (record.leaseExpiresAt && record.leaseExpiresAt > new Date()) return null;
      transaction.set(
        reference,
        { leaseExpiresAt: new Date(Date.now() + LEASE_DURATION_MS) },
        { merge: true },
      );
      return record;
    });
    if (acquiredRecord) return acquiredRecord;
    await setTimeout(LEASE_POLL_INTERVAL_MS);
  }
}

export async function recordAcceptedIds(reference: DocumentReference, recipientIds: string[]): Promise<void> {
  await reference.update({ acceptedIds: FieldValue.arrayUnion(...recipientIds) });
}

export async function releaseLease(reference: DocumentReference, result: PushResult): Promise<void> {
  await reference.update({ leaseExpiresAt: null, result });
}
