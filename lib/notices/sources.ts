import {
  NOTICE_PAGE_SIZE,
  noticeReadSchema,
  noticeSchema,
  noticeViewSchema,
} from "../../domain/notices/notice";
import type { LocalDate } from "../../domain/schemas";
import { defineSource } from "../firebase/dataSource";

export function getSentNoticesSource(limit = NOTICE_PAGE_SIZE) {
  return defineSource(
    noticeSchema,
    { collection: "notices", filters: [["status", "==", "sent"]], orderBy: ["sentAt", "desc"], limit },
    limit > NOTICE_PAGE_SIZE ? { retention: "memory" } : {},
  );
}

/** Admins only. */
export function getDraftNoticesSource() {
  return defineSource(noticeSchema, { collection: "notices", filters: [["status", "==", "draft"]] });
}

export function getNoticeSource(noticeId: string) {
  return defineSource(noticeSchema, { path: ["notices", noticeId] }, { retention: "memory" });
}

export function getNoticeReadsSource(noticeId: string, today: LocalDate) {
  return defineSource(
    noticeReadSchema,
    { collection: "noticeReads", filters: [["noticeId", "==", noticeId]] },
    { retention: { date: today } },
  );
}

export function getNoticeViewSource(uid: string) {
  return defineSource(noticeViewSchema, { path: ["noticeViews", uid] });
}
