import type { StaffUser } from "../office/staff";
import { applyReceipt, createStaffPost, type PostReceiptAction, type StaffPostAction } from "./postActions";
import { isRecipient, type StaffPost } from "./staffPost";

interface FeedInputs {
  facilityId: string;
  /** Can hold a post twice, since the feed's queries overlap. The later copy wins. */
  storedPosts: readonly StaffPost[];
  postActions: readonly StaffPostAction[];
  receiptActions: readonly PostReceiptAction[];
}

/** The stored posts with the user's queued actions applied, newest first. */
export function buildPostFeed({
  facilityId,
  storedPosts,
  postActions,
  receiptActions,
}: FeedInputs): StaffPost[] {
  const postsById = new Map(storedPosts.map((post) => [post.id, post]));
  for (const action of postActions) {
    const { documentId, intent } = action;
    if (intent.type === "delete") postsById.delete(documentId);
    else if (!postsById.has(documentId))
      postsById.set(documentId, createStaffPost(facilityId, action, intent.content));
  }
  return [...postsById.values()]
    .map((post) => receiptActions.reduce(applyReceipt, post))
    .sort((first, second) => second.postedAt.getTime() - first.postedAt.getTime());
}

function isRecordedBefore(recordedAt: Date | undefined, instant: Date): boolean {
  return recordedAt !== undefined && recordedAt < instant;
}

/** A post keeps its "New" mark for the whole of the visit in which it is first seen. */
export function isNewInVisit(post: StaffPost, user: StaffUser, visitStartedAt: Date): boolean {
  return isRecipient(post, user) && !isRecordedBefore(post.seenBy[user.id], visitStartedAt);
}

/**
 * Moves the handovers that `user` has not acknowledged to the top. One acknowledged during this visit keeps its
 * position, so that the next handover's button never slides under the finger.
 */
export function pinHandovers(
  posts: readonly StaffPost[],
  user: StaffUser,
  visitStartedAt: Date,
): StaffPost[] {
  const isPinned = (post: StaffPost) =>
    post.handover &&
    isRecipient(post, user) &&
    !isRecordedBefore(post.acknowledgedBy[user.id], visitStartedAt);
  return [...posts.filter(isPinned), ...posts.filter((post) => !isPinned(post))];
}
