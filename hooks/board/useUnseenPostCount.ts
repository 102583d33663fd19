import { useWorkspace } from "../../contexts/WorkspaceContext";
import { isUnseenBy } from "../../domain/board/staffPost";
import { useLatestPosts } from "./usePosts";

export function useUnseenPostCount(): number {
  const { user } = useWorkspace();
  return useLatestPosts().filter((post) => isUnseenBy(post, user)).length;
}
