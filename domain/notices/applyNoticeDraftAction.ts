import { acceptChange, refuseChange, skipChange, type Outcome } from "../outcome";
import { NOTICE_LIMITS, type Notice, type NoticeContent } from "./notice";
import type { DraftIntent, NoticeDraftAction } from "./noticeDraftAction";
import { BLANK_CONTENT } from "./noticeTemplate";

function createDraft({ documentId, facilityId, authorId, at }: NoticeDraftAction): Notice {
  return {
    ...BLANK_CONTENT,
    id: documentId,
    facilityId,
    status: "draft",
    createdBy: authorId,
    revision: 0,
    updatedAt: at,
    sentAt: null,
    lastRemindAt: null,
    reminderCount: 0,
    push: null,
    audienceCount: 0,
    readCount: 0,
  };
}

function getChanges(
  { attachments }: Notice,
  intent: Exclude<DraftIntent, { type: "delete" }>,
): Partial<NoticeContent> {
  switch (intent.type) {
    case "edit":
      return intent.changes;
    case "addAttachment": {
      const isAttached = attachments.some(({ path }) => path === intent.attachment.path);
      return isAttached ? {} : { attachments: [...attachments, intent.attachment] };
    }
    case "removeAttachment":
      return { attachments: attachments.filter(({ path }) => path !== intent.path) };
  }
}

/** `notice` is null before the first change, and the accepted value is null after a deletion. */
export function applyNoticeDraftAction(
  notice: Notice | null,
  action: NoticeDraftAction,
): Outcome<Notice | null> {
  const { intent } = action;
  const current = notice ?? createDraft(action);
  const changed = intent.type === "delete" ? null : { ...current, ...getChanges(current, intent) };

  if (JSON.stringify(changed) === JSON.stringify(notice)) return skipChange();
  if (current.status === "sent")
    return refuseChange("This notice has been sent and cannot be changed. Write a follow-up instead.");
  if (current.createdBy !== action.authorId) return refuseChange("Only its author can change this draft.");
  if (!changed) return acceptChange(null);
  if (changed.attachments.length > NOTICE_LIMITS.attachmentCount)
    return refuseChange(`A notice holds at most ${NOTICE_LIMITS.attachmentCount} attachments.`);
  return acceptChange({ ...changed, revision: current.revision + 1, updatedAt: action.at });
}

/** True when `later` sets every field that `earlier` does, so that `earlier` need not be replayed. */
export function isSupersededBy(earlier: NoticeDraftAction, later: NoticeDraftAction): boolean {
  if (earlier.id === later.id || earlier.documentId !== later.documentId) return false;
  if (earlier.intent.type !== "edit" || later.intent.type !== "edit") return false;
  const { changes } = later.intent;
  return Object.keys(earlier.intent.changes).every((field) => field in changes);
}
