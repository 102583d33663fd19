import * as v from "valibot";
import { mediaFileSchema } from "../media/mediaFile";
import { pushResultSchema } from "../pushResult";
import { allowMissing, defineText, idSchema, instantSchema } from "../schemas";

export const NOTICE_LIMITS = { titleLength: 100, bodyLength: 5_000, attachmentCount: 5 };

/** What the author writes. */
export const noticeContentSchema = v.object({
  title: v.string(),
  body: v.string(),
  category: v.picklist(["letter", "emergency"]),
  /** Empty means all parents. */
  audienceClassIds: v.array(idSchema),
  attachments: v.array(mediaFileSchema),
  followsNoticeId: allowMissing(idSchema),
});
export type NoticeContent = v.InferOutput<typeof noticeContentSchema>;
export type NoticeCategory = NoticeContent["category"];

/** A draft may be incomplete. The form and the server both check this before it is sent. */
export const sendableTextSchema = v.object({
  title: defineText(NOTICE_LIMITS.titleLength, "Enter a title."),
  body: defineText(NOTICE_LIMITS.bodyLength, "Write a message."),
});

export const noticeSchema = v.object({
  ...noticeContentSchema.entries,
  id: v.string(),
  facilityId: v.string(),
  status: v.picklist(["draft", "sent"]),
  createdBy: v.string(),
  /** Counts the author's changes to the draft. */
  revision: v.number(),
  updatedAt: instantSchema,
  sentAt: allowMissing(instantSchema),
  lastRemindAt: allowMissing(instantSchema),
  reminderCount: v.optional(v.number(), 0),
  /** The result of the latest push, be it the first or a reminder. Null while that push is under way. */
  push: allowMissing(pushResultSchema),
  /** The guardians of active children in the audience. */
  audienceCount: v.optional(v.number(), 0),
  /** Those among `audienceCount` who have read the notice. */
  readCount: v.optional(v.number(), 0),
});
export type Notice = v.InferOutput<typeof noticeSchema>;

export const noticeReadSchema = v.object({
  id: v.string(),
  noticeId: v.string(),
  guardianId: v.string(),
  readAt: instantSchema,
});
export type NoticeRead = v.InferOutput<typeof noticeReadSchema>;

/** A staff member's own mark: they have seen every notice sent up to `seenUntil`. */
export const noticeViewSchema = v.object({ id: v.string(), seenUntil: instantSchema });

/** The server recounts the newest page after every roster change, and older pages when the app shows them. */
export const NOTICE_PAGE_SIZE = 20;
