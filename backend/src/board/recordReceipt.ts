import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { applyReceipt, type PostReceiptAction } from "../../../domain/board/postActions";
import { isRecipient, staffPostSchema } from "../../../domain/board/staffPost";
import type { OperationContext } from "../endpoint";
import { getCollection, parseDocument } from "../firestore";
import { createAccessError } from "../refusals";

/** Marks posts as seen or acknowledged by the caller. Deleted posts and those for other people are skipped. */
export async function recordReceipt(
  action: PostReceiptAction,
  { facilityId, caller, now }: OperationContext,
): Promise<null> {
  if (action.authorId !== caller.id)
    throw createAccessError(`uid=${caller.id} sent a receipt with authorId=${action.authorId}.`);
  const receiptAction = { ...action, at: action.at < now ? action.at : now };
  const references = action.postIds.map((postId) => getCollection(facilityId, "staffPosts").doc(postId));

  await getFirestore().runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...references)) {
      const post = parseDocument(staffPostSchema, snapshot);
      if (!post || !isRecipient(post, caller)) continue;
      const { seenBy, acknowledgedBy } = applyReceipt(post, receiptAction);
      const unpinning = acknowledgedBy[caller.id] && { awaitingIds: FieldValue.arrayRemove(caller.id) };
      transaction.update(snapshot.ref, { seenBy, acknowledgedBy, ...unpinning });
    }
  });
  return null;
}
