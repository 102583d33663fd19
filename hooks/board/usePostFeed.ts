import { useMemo, useState } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { pinHandovers } from "../../domain/board/postFeed";
import type { StaffPost } from "../../domain/board/staffPost";
import { FIRST_PAGE_SIZE, getPostFeedSource } from "../../lib/board/sources";
import { getLoadedData, type LoadState } from "../../stores/loadState";
import { useLiveDocuments } from "../useLiveDocuments";
import { useMergedPosts } from "./usePosts";

export interface PostFeed {
  /** It can hold queued posts even when `pageState` is not ready. */
  posts: StaffPost[];
  /** The state of the latest page that was asked for. */
  pageState: LoadState<unknown>;
  loadOlderPosts(): void;
}

/** The board's live feed. Each page doubles the limit of one query, so reads stay under twice the posts shown. */
export function usePostFeed(visitStartedAt: Date): PostFeed {
  const { user } = useWorkspace();
  const [postCount, setPostCount] = useState(FIRST_PAGE_SIZE);
  const pageState = useLiveDocuments(getPostFeedSource(user, postCount));
  // The previous query stays on screen, and live, until the longer one has loaded.
  const isExtending = pageState.status !== "ready" && postCount > FIRST_PAGE_SIZE;
  const shownState = useLiveDocuments(getPostFeedSource(user, isExtending ? postCount / 2 : postCount));
  const mergedPosts = useMergedPosts(getLoadedData(shownState));
  const posts = useMemo(
    () => pinHandovers(mergedPosts, user, visitStartedAt),
    [mergedPosts, user, visitStartedAt],
  );

  function loadOlderPosts(): void {
    const isPageFull =
      pageState.status === "ready" && pageState.data.length + pageState.malformedIds.length === postCount;
    if (isPageFull) setPostCount(postCount * 2);
  }

  return { posts, pageState, loadOlderPosts };
}
