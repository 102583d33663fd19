import { NOTICE_LIMITS, type Notice, type NoticeContent } from "./notice";
import type { DraftChanges } from "./noticeDraftAction";

const FOLLOW_UP_PREFIX = "Follow-up: ";

export const BLANK_CONTENT: NoticeContent = {
  title: "",
  body: "",
  category: "letter",
  audienceClassIds: [],
  attachments: [],
  followsNoticeId: null,
};

export function createFollowUpTemplate({ id, title, category, audienceClassIds }: Notice): DraftChanges {
  const prefixedTitle = title.startsWith(FOLLOW_UP_PREFIX) ? title : FOLLOW_UP_PREFIX + title;
  return {
    title: prefixedTitle.length <= NOTICE_LIMITS.titleLength ? prefixedTitle : title,
    category,
    audienceClassIds,
    followsNoticeId: id,
  };
}
