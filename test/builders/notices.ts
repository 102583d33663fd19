import { randomUUID } from "node:crypto";
import type { Notice } from "../../domain/notices/notice";
import type { NoticeDraftAction } from "../../domain/notices/noticeDraftAction";
import { TOKYO } from "./office";

const WRITTEN_AT = new Date("2026-01-05T00:00:00Z");

export function buildDraftNotice(overrides: Partial<Notice> = {}): Notice {
  return {
    id: "farm",
    facilityId: "maple-lane",
    title: "Farm visit on Friday",
    body: "Boots, a raincoat and a named water bottle, please.",
    category: "letter",
    audienceClassIds: [],
    attachments: [],
    followsNoticeId: null,
    status: "draft",
    createdBy: "maria",
    revision: 1,
    updatedAt: WRITTEN_AT,
    sentAt: null,
    lastRemindAt: null,
    reminderCount: 0,
    push: null,
    audienceCount: 0,
    readCount: 0,
    ...overrides,
  };
}

/** Its counts are those of a notice to all parents of the default test facility. */
export function buildSentNotice(overrides: Partial<Notice> = {}): Notice {
  return buildDraftNotice({
    status: "sent",
    sentAt: WRITTEN_AT,
    audienceCount: 3,
    push: { status: "finished", acceptedCount: 2, failedCount: 0, noTokenCount: 1 },
    ...overrides,
  });
}

export function buildAttachment(overrides = {}) {
  return { path: "menu.pdf", name: "menu.pdf", mime: "application/pdf", size: 240_000, ...overrides };
}

export function buildDraftAction(intent, overrides: Partial<NoticeDraftAction> = {}): NoticeDraftAction {
  return {
    id: randomUUID(),
    kind: "noticeDraft",
    documentId: "farm",
    facilityId: "maple-lane",
    authorId: "maria",
    at: WRITTEN_AT,
    timezone: TOKYO,
    intent,
    ...overrides,
  };
}
