import { useEffect } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { useLatestPosts } from "../../hooks/board/usePosts";
import { useUnseenPostCount } from "../../hooks/board/useUnseenPostCount";
import { useUnreadParentEntryCount } from "../../hooks/book/useUnreadParentEntryCount";
import { useUnreadNoticeCount } from "../../hooks/notices/useUnreadNoticeCount";
import { useLiveDocuments } from "../../hooks/useLiveDocuments";
import { useToday } from "../../hooks/useNow";
import { useSelectedClass } from "../../hooks/useSelectedClass";
import { useStaffNames } from "../../hooks/useStaffNames";
import { getDailyEntriesSource, getLateAdditionsSource } from "../../lib/book/sources";
import { getDraftNoticesSource } from "../../lib/notices/sources";
import type { TabParamList } from "./routeTypes";

export type UnreadCounts = Partial<Record<keyof TabParamList, number>>;

/** Keeps the other tabs' data loaded, so that each opens complete, and reports their badges. It draws nothing. */
export function TabDataListener({ onCountsChange }: { onCountsChange(counts: UnreadCounts): void }) {
  const isAdmin = useWorkspace().user.role === "admin";
  const { selectedClass } = useSelectedClass();
  const today = useToday();
  useLiveDocuments(selectedClass && getDailyEntriesSource(selectedClass.id, today));
  useLiveDocuments(selectedClass && getLateAdditionsSource(selectedClass.id, today));
  useLiveDocuments(isAdmin ? getDraftNoticesSource() : null);
  useStaffNames(useLatestPosts().map((post) => post.authorId));

  const entryCount = useUnreadParentEntryCount();
  const noticeCount = useUnreadNoticeCount();
  const postCount = useUnseenPostCount();
  useEffect(
    () => onCountsChange({ Book: entryCount, Notices: noticeCount, Board: postCount }),
    [entryCount, noticeCount, postCount, onCountsChange],
  );
  return null;
}
