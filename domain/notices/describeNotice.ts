import type { Notice, NoticeCategory, NoticeContent } from "./notice";

export const CATEGORY_LABELS: Record<NoticeCategory, string> = { letter: "Letter", emergency: "Emergency" };

export function getDisplayTitle({ title }: Pick<NoticeContent, "title">): string {
  return title.trim() || "Untitled notice";
}

export function formatReadRatio({
  readCount,
  audienceCount,
}: Pick<Notice, "readCount" | "audienceCount">): string {
  return `${readCount}/${audienceCount} read`;
}
