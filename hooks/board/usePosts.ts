import { useMemo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { buildPostFeed } from "../../domain/board/postFeed";
import { isRecipient, type StaffPost } from "../../domain/board/staffPost";
import { FIRST_PAGE_SIZE, getAwaitingHandoversSource, getPostFeedSource } from "../../lib/board/sources";
import { getLoadedData } from "../../stores/loadState";
import { useLiveDocuments } from "../useLiveDocuments";
import { useQueueItems } from "../useQueue";

/** `pagePosts` and the user's unacknowledged handovers, newest first, with the user's queued actions applied. */
export function useMergedPosts(pagePosts: StaffPost[] | null): StaffPost[] {
  const { user } = useWorkspace();
  const handovers = getLoadedData(useLiveDocuments(getAwaitingHandoversSource(user.id)));
  const postItems = useQueueItems("staffPost");
  const receiptItems = useQueueItems("postReceipt");
  return useMemo(
    () =>
      buildPostFeed({
        facilityId: user.facilityId,
        storedPosts: [...(handovers ?? []), ...(pagePosts ?? [])],
        postActions: postItems.map(({ action }) => action),
        receiptActions: receiptItems.map(({ action }) => action),
      }).filter((post) => post.authorId === user.id || isRecipient(post, user)),
    [user, handovers, pagePosts, postItems, receiptItems],
  );
}

/** The feed's first page and its pinned handovers. Empty until they have loaded. */
export function useLatestPosts(): StaffPost[] {
  const { user } = useWorkspace();
  return useMergedPosts(getLoadedData(useLiveDocuments(getPostFeedSource(user, FIRST_PAGE_SIZE))));
}
