import { serverTimestamp } from "firebase/firestore";
import {
  createStaffPost,
  recordReceiptOperation,
  type PostReceiptAction,
  type StaffPostAction,
} from "../../domain/board/postActions";
import { getAudienceKeys } from "../../domain/board/staffPost";
import type { ReplayResult } from "../../domain/queue/queueItem";
import { callOperation } from "../firebase/callOperation";
import { getDocumentReference, type FacilityClient } from "../firebase/client";
import { createDocumentOnce } from "../firebase/createDocumentOnce";
import { runDocumentTransaction } from "../firebase/transaction";

/** The feed recognises an applied action from the post itself, so a post needs no revision. */
const COMMITTED: ReplayResult = { status: "committed", revision: 0 };

export function replayStaffPostAction(
  client: FacilityClient,
  action: StaffPostAction,
): Promise<ReplayResult> {
  if (action.intent.type === "publish") {
    const post = createStaffPost(client.facilityId, action, action.intent.content);
    const document = { ...post, audienceKeys: getAudienceKeys(post), postedAt: serverTimestamp() };
    return createDocumentOnce(client, "staffPosts", document);
  }
  const reference = getDocumentReference(client, "staffPosts", action.documentId);
  return runDocumentTransaction(reference, (snapshot, transaction) => {
    if (snapshot.exists()) transaction.delete(reference);
    return COMMITTED;
  });
}

export async function replayPostReceiptAction(
  client: FacilityClient,
  action: PostReceiptAction,
): Promise<ReplayResult> {
  // The default timeout, since nothing waits for a receipt and a cold start must not raise the offline banner.
  await callOperation(client, recordReceiptOperation, action);
  return COMMITTED;
}
