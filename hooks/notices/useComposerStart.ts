import type { Notice } from "../../domain/notices/notice";
import type { DraftChanges } from "../../domain/notices/noticeDraftAction";
import { createFollowUpTemplate } from "../../domain/notices/noticeTemplate";
import { getLoadedData, mapLoadState, type LoadState } from "../../stores/loadState";
import { useNotice, useNotices } from "./useNotices";

/** The notice with `noticeId` if there is one yet, and otherwise the fields that it starts with. */
export function useComposerStart(
  noticeId: string,
  followsNoticeId: string | null,
): LoadState<{ notice: Notice | null; template: DraftChanges }> {
  const listState = useNotices().state;
  const earlierState = useNotice(followsNoticeId);
  const notice = getLoadedData(listState)?.find(({ id }) => id === noticeId) ?? null;

  if (listState.status !== "ready" || notice || !followsNoticeId)
    return mapLoadState(listState, () => ({ notice, template: {} }));
  return mapLoadState(earlierState, (earlier) => ({
    notice,
    template: earlier ? createFollowUpTemplate(earlier) : {},
  }));
}
