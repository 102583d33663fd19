import * as v from "valibot";
import { defineOperation } from "../operation";
import { actionBaseEntries } from "../queue/actionBase";
import { idSchema } from "../schemas";
import { postContentSchema, type PostContent, type StaffPost } from "./staffPost";

export const MAX_POSTS_PER_RECEIPT = 50;

export const staffPostActionSchema = v.object({
  ...actionBaseEntries,
  kind: v.literal("staffPost"),
  intent: v.variant("type", [
    v.object({ type: v.literal("publish"), content: postContentSchema }),
    v.object({ type: v.literal("delete") }),
  ]),
});
export type StaffPostAction = v.InferOutput<typeof staffPostActionSchema>;

/** Its `documentId` is the reader's uid, so that all of a reader's receipts share one lane. */
export const postReceiptActionSchema = v.object({
  ...actionBaseEntries,
  kind: v.literal("postReceipt"),
  receipt: v.picklist(["seen", "acknowledged"]),
  postIds: v.pipe(v.array(idSchema), v.minLength(1), v.maxLength(MAX_POSTS_PER_RECEIPT)),
});
export type PostReceiptAction = v.InferOutput<typeof postReceiptActionSchema>;

export const recordReceiptOperation = defineOperation(
  "board",
  "recordReceipt",
  postReceiptActionSchema,
  v.null(),
);

export function createStaffPost(
  facilityId: string,
  action: StaffPostAction,
  content: PostContent,
): StaffPost {
  return {
    ...content,
    id: action.documentId,
    facilityId,
    authorId: action.authorId,
    createdAt: action.at,
    postedAt: action.at,
    seenBy: {},
    acknowledgedBy: {},
  };
}

/** The first time of each receipt stands, and acknowledging implies seeing. Returns `post` itself when nothing changes. */
export function applyReceipt(
  post: StaffPost,
  { authorId, at, receipt, postIds }: PostReceiptAction,
): StaffPost {
  if (!postIds.includes(post.id)) return post;
  const seenPost = post.seenBy[authorId] ? post : { ...post, seenBy: { ...post.seenBy, [authorId]: at } };
  if (receipt === "seen" || !post.handover || post.acknowledgedBy[authorId]) return seenPost;
  return { ...seenPost, acknowledgedBy: { ...post.acknowledgedBy, [authorId]: at } };
}
