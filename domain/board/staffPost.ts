import * as v from "valibot";
import { isOnClassTeam, type StaffUser } from "../office/staff";
import { allowMissing, defineText, idSchema, instantSchema } from "../schemas";

export const MAX_POST_LENGTH = 2000;

/** The audience key of a post for all staff. No class id or uid can equal it. */
const ALL_STAFF_KEY = "*";

/** What the author chooses. Empty `classIds` means all staff. */
export const postContentSchema = v.object({
  text: defineText(MAX_POST_LENGTH, "Write a message first."),
  imagePath: allowMissing(v.string()),
  classIds: v.array(idSchema),
  handover: v.boolean(),
});
export type PostContent = v.InferOutput<typeof postContentSchema>;

const instantsByStaffIdSchema = v.optional(v.record(v.string(), instantSchema), () => ({}));

/** The stored document also holds `audienceKeys` and `awaitingIds`, which only queries read. */
export const staffPostSchema = v.object({
  ...postContentSchema.entries,
  id: v.string(),
  facilityId: v.string(),
  authorId: v.string(),
  /** When the author wrote it. */
  createdAt: instantSchema,
  /** When it reached the server. The feed is in this order, so that a post written offline still arrives on top. */
  postedAt: instantSchema,
  seenBy: instantsByStaffIdSchema,
  acknowledgedBy: instantsByStaffIdSchema,
});
export type StaffPost = v.InferOutput<typeof staffPostSchema>;

/** A post is in the feed of everyone who has one of these among their reader keys, which takes a single query. */
export function getAudienceKeys({ classIds, authorId }: StaffPost): string[] {
  return [...(classIds.length === 0 ? [ALL_STAFF_KEY] : classIds), authorId];
}

export function getReaderKeys(staffUser: StaffUser): string[] {
  return [ALL_STAFF_KEY, staffUser.id, ...staffUser.classIds];
}

/** The recipients are all staff, or the teams of the chosen classes, apart from the author. */
export function isRecipient(post: StaffPost, staffUser: StaffUser): boolean {
  if (!staffUser.active || staffUser.id === post.authorId) return false;
  return post.classIds.length === 0 || post.classIds.some((classId) => isOnClassTeam(staffUser, classId));
}

export function isUnseenBy(post: StaffPost, staffUser: StaffUser): boolean {
  return isRecipient(post, staffUser) && !post.seenBy[staffUser.id];
}

export function awaitsAcknowledgement(post: StaffPost, staffUser: StaffUser): boolean {
  return post.handover && isRecipient(post, staffUser) && !post.acknowledgedBy[staffUser.id];
}
