import type { OperationContext } from "../endpoint";
import { getCollection } from "../firestore";

/** Revokes every sign-in of the caller that is older than the one making this request. */
export async function revokeEarlierSignIns(
  _input: unknown,
  { facilityId, caller, authenticatedAt }: OperationContext,
): Promise<void> {
  const reference = getCollection(facilityId, "staff").doc(caller.id);
  await reference.firestore.runTransaction(async (transaction) => {
    // A concurrent password reset may have set a later cutoff.
    const storedCutoff: number = (await transaction.get(reference)).get("minAuthTime") ?? 0;
    transaction.update(reference, { minAuthTime: Math.max(storedCutoff, authenticatedAt.getTime() / 1000) });
  });
}
