import { useMemo } from "react";
import { useSession } from "../../contexts/SessionContext";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import type { PostReceiptAction } from "../../domain/board/postActions";
import { getExcerpt, type PostContent, type StaffPost } from "../../domain/board/staffPost";
import type { ActionStamp } from "../../domain/queue/actionBase";
import { formatCount } from "../../domain/text";
import type { ActionQueue } from "../../stores/actionQueue";
import type { UploadQueue } from "../../stores/media/uploadQueue";
import { playHapticTick } from "../../utils/haptics";
import { useActionStamp } from "../useQueue";

const LABEL_EXCERPT_LENGTH = 60;

const getLabel = (verb: string, { text }: PostContent) =>
  `${verb}: ${getExcerpt(text, LABEL_EXCERPT_LENGTH)}`;

function createPostActions(queue: ActionQueue, uploadQueue: UploadQueue, createStamp: () => ActionStamp) {
  function recordReceipt(receipt: PostReceiptAction["receipt"], postIds: string[], label: string): void {
    const stamp = createStamp();
    queue.enqueueAction(
      { ...stamp, kind: "postReceipt", documentId: stamp.authorId, receipt, postIds },
      label,
    );
  }

  return {
    /** Returns the id of the new post. */
    publishPost(content: PostContent): string {
      const stamp = createStamp();
      queue.enqueueAction(
        { ...stamp, kind: "staffPost", documentId: stamp.id, intent: { type: "publish", content } },
        getLabel("Post", content),
      );
      playHapticTick();
      return stamp.id;
    },

    deletePost(post: StaffPost): void {
      // A post that has not synced yet must not be pushed to anyone. Its outcome can be unknown, so the deletion still runs.
      queue.removeItems(({ action }) => action.kind === "staffPost" && action.documentId === post.id);
      queue.enqueueAction(
        { ...createStamp(), kind: "staffPost", documentId: post.id, intent: { type: "delete" } },
        getLabel("Delete post", post),
      );
      if (post.imagePath !== null) uploadQueue.deleteStoredFile(post.imagePath);
    },

    markPostsSeen: (postIds: string[]) =>
      recordReceipt("seen", postIds, `Staff board: ${formatCount(postIds.length, "post")} seen`),

    acknowledgePost(post: StaffPost): void {
      recordReceipt("acknowledged", [post.id], getLabel("Acknowledge", post));
      playHapticTick();
    },
  };
}

export function usePostActions() {
  const { queue } = useSession();
  const uploadQueue = useUploadQueue();
  const createStamp = useActionStamp();
  return useMemo(() => createPostActions(queue, uploadQueue, createStamp), [queue, uploadQueue, createStamp]);
}
