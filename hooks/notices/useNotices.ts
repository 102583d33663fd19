import { useMemo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { NOTICE_PAGE_SIZE, type Notice } from "../../domain/notices/notice";
import { buildNoticeList } from "../../domain/notices/noticeList";
import { getDraftNoticesSource, getNoticeSource, getSentNoticesSource } from "../../lib/notices/sources";
import { getStaffSource } from "../../lib/office/sources";
import { getLoadedData, mapLoadState, type LoadState } from "../../stores/loadState";
import { useLiveDocument, useLiveDocuments } from "../useLiveDocuments";
import { usePagedDocuments } from "../usePagedDocuments";
import { useQueueItems } from "../useQueue";
import { useNoticeRecount } from "./useNoticeRecount";

/** Drafts, for an admin, and then the sent notices a page at a time. */
export function useNotices() {
  const isAdmin = useWorkspace().user.role === "admin";
  const {
    state: sentState,
    nextPageState,
    loadMore,
  } = usePagedDocuments(NOTICE_PAGE_SIZE, getSentNoticesSource);
  const draftsState = useLiveDocuments(isAdmin ? getDraftNoticesSource() : null);
  const staff = getLoadedData(useLiveDocuments(getLoadedData(draftsState)?.length ? getStaffSource() : null));
  const items = useQueueItems("noticeDraft");
  useNoticeRecount((getLoadedData(sentState) ?? []).slice(NOTICE_PAGE_SIZE).map(({ id }) => id));

  const state = useMemo((): LoadState<Notice[]> => {
    if (!isAdmin) return sentState;
    // A device that has never stored the drafts can still start new ones offline.
    const isUncached = draftsState.status === "failed" && draftsState.reason === "offline";
    if (draftsState.status !== "ready" && !isUncached) return draftsState;
    // Nobody can finish or delete the draft of a former admin.
    const drafts = (getLoadedData(draftsState) ?? []).filter(
      ({ createdBy }) =>
        !staff?.some(({ id, active, role }) => id === createdBy && (!active || role !== "admin")),
    );
    return mapLoadState(sentState, (sentNotices) => buildNoticeList(drafts, sentNotices, items));
  }, [isAdmin, sentState, draftsState, staff, items]);

  return { state, nextPageState, loadMore };
}

/** One notice, or null when it does not exist. One from the list's first page is there at once, also offline. */
export function useNotice(noticeId: string | null): LoadState<Notice | null> {
  const listedState = mapLoadState(
    useNotices().state,
    (notices) => notices.find(({ id }) => id === noticeId) ?? null,
  );
  const isUnlisted = noticeId !== null && listedState.status !== "loading" && !getLoadedData(listedState);
  const unlistedState = useLiveDocument(isUnlisted ? getNoticeSource(noticeId) : null);
  useNoticeRecount(isUnlisted && getLoadedData(unlistedState) ? [noticeId] : []);
  return isUnlisted ? unlistedState : listedState;
}
