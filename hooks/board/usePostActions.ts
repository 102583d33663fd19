import { useMemo } from "react";
import { useSession } from "../../contexts/SessionContext";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import type { PostReceiptAction } from "../../domain/board/postActions";
import type { PostContent, StaffPost } from "../../domain/board/staffPost";
import type { Upload } from "../../domain/media/upload";
import type { ActionStamp } from "../../domain/queue/actionBase";
import { formatCount, getExcerpt } from "../../domain/text";
import type { ActionQueue } from "../../stores/actionQueue";
import { getPostUploadFilter } from "../../stores/board/watchPostPhotos";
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
    /** Returns the id of the new post. With an unfinished `upload`, the post is held until that photo is stored. */
    publishPost(draft: PostContent, upload?: Upload): string {
      const stamp = createStamp();
      const label = getLabel("Post", draft);
      const content = upload ? { ...draft, imagePath: upload.file.path } : draft;
      if (upload) uploadQueue.reassignUpload(upload.id, { ...getPostUploadFilter(stamp.id), label });
      queue.enqueueAction(
        { ...stamp, kind: "staffPost", documentId: stamp.id, intent: { type: "publish", content } },
        label,
        { status: upload ? "held" : "pending" },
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
      uploadQueue.cancelUploads(getPostUploadFilter(post.id));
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
