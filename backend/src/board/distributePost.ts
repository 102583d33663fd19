import { getFirestore } from "firebase-admin/firestore";
import { awaitsAcknowledgement, isRecipient, staffPostSchema } from "../../../domain/board/staffPost";
import { staffUserSchema } from "../../../domain/office/staff";
import type { PushResult } from "../../../domain/pushResult";
import { getExcerpt } from "../../../domain/text";
import type { PushSender } from "../../../services/pushGateway";
import { getCollection, parseDocument, parseDocuments } from "../firestore";
import { deliverPush } from "../push/deliverPush";

const PUSH_BODY_LENGTH = 120;

/** Pins a new handover for its recipients, and pushes a new post to them. Running it again pushes nobody twice. */
export async function distributePost(
  pushGateway: PushSender | null,
  facilityId: string,
  postId: string,
): Promise<PushResult | null> {
  const staff = parseDocuments(
    staffUserSchema,
    await getCollection(facilityId, "staff").where("active", "==", true).get(),
  );
  const reference = getCollection(facilityId, "staffPosts").doc(postId);

  // An acknowledgement or a deletion can come before the trigger does.
  const post = await getFirestore().runTransaction(async (transaction) => {
    const storedPost = parseDocument(staffPostSchema, await transaction.get(reference));
    if (storedPost?.handover) {
      const awaitingIds = staff
        .filter((staffUser) => awaitsAcknowledgement(storedPost, staffUser))
        .map(({ id }) => id);
      transaction.update(reference, { awaitingIds });
    }
    return storedPost;
  });
  if (!post) return null;

  const authorName = staff.find(({ id }) => id === post.authorId)?.displayName ?? "a colleague";
  return deliverPush(pushGateway, {
    payload: {
      title: `${post.handover ? "Handover" : "Post"} from ${authorName}`,
      body: getExcerpt(post.text, PUSH_BODY_LENGTH),
      facilityId,
      subject: { type: "staffPost", id: postId },
    },
    revision: 0,
    priority: "normal",
    recipients: staff.filter((staffUser) => isRecipient(post, staffUser)),
  });
}
