import { useEffect } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { MAX_POSTS_PER_RECEIPT } from "../../domain/board/postActions";
import { isUnseenBy, type StaffPost } from "../../domain/board/staffPost";
import { usePostActions } from "./usePostActions";

/** A post that only flies past during a scroll has not been seen. */
const MINIMUM_VIEW_MS = 400;

/** Marks each of `visiblePosts` as seen by the user. */
export function useSeenReceipts(visiblePosts: StaffPost[]): void {
  const { user } = useWorkspace();
  const { markPostsSeen } = usePostActions();
  // A string, so that only a change in the ids restarts the timer.
  const joinedIds = visiblePosts
    .filter((post) => isUnseenBy(post, user))
    .map(({ id }) => id)
    .join(",");

  useEffect(() => {
    if (joinedIds === "") return;
    const timer = setTimeout(
      () => markPostsSeen(joinedIds.split(",", MAX_POSTS_PER_RECEIPT)),
      MINIMUM_VIEW_MS,
    );
    return () => clearTimeout(timer);
  }, [joinedIds, markPostsSeen]);
}
