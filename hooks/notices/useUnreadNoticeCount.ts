import { useSession } from "../../contexts/SessionContext";
import { countUnseenNotices } from "../../domain/notices/unseenNotices";
import { getNoticeViewSource, getSentNoticesSource } from "../../lib/notices/sources";
import { useLiveDocument, useLiveDocuments } from "../useLiveDocuments";

/** Counts within the list's first page, whose listener and device copy it shares. */
export function useUnreadNoticeCount(): number {
  const { uid } = useSession().client;
  const notices = useLiveDocuments(getSentNoticesSource());
  const view = useLiveDocument(getNoticeViewSource(uid));
  if (notices.status !== "ready" || view.status !== "ready") return 0;
  return countUnseenNotices(notices.data, uid, view.data?.seenUntil ?? null);
}
