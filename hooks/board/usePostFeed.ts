import { useMemo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { pinHandovers } from "../../domain/board/postFeed";
import type { StaffPost } from "../../domain/board/staffPost";
import { FIRST_PAGE_SIZE, getPostFeedSource } from "../../lib/board/sources";
import { getLoadedData, type LoadState } from "../../stores/loadState";
import { usePagedDocuments } from "../usePagedDocuments";
import { useMergedPosts } from "./usePosts";

export interface PostFeed {
  /** It can hold queued posts even when `pageState` is not ready. */
  posts: StaffPost[];
  /** The state of the latest page that was asked for. */
  pageState: LoadState<unknown>;
  loadOlderPosts(): void;
}

export function usePostFeed(visitStartedAt: Date): PostFeed {
  const { user } = useWorkspace();
  const { state, nextPageState, loadMore } = usePagedDocuments(FIRST_PAGE_SIZE, (limit) =>
    getPostFeedSource(user, limit),
  );
  const mergedPosts = useMergedPosts(getLoadedData(state));
  const posts = useMemo(
    () => pinHandovers(mergedPosts, user, visitStartedAt),
    [mergedPosts, user, visitStartedAt],
  );
  return { posts, pageState: nextPageState ?? state, loadOlderPosts: loadMore };
}
