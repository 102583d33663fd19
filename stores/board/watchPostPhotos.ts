import { matchesOwner, type OwnerFilter } from "../../domain/media/upload";
import type { ActionQueue } from "../actionQueue";
import type { UploadHandler, UploadQueue } from "../media/uploadQueue";
import { restorePostDraft, updatePostDraft } from "./postDraftStore";

export function getPostUploadFilter(postId: string): Required<OwnerFilter> {
  return { collection: "staffPosts", id: postId };
}

/**
 * Puts each uploaded photo on the draft of `uid`, or releases the post that was held for it. A held post whose upload
 * is removed goes out without its photo. Returns a function that stops watching.
 */
export function watchPostPhotos(queue: ActionQueue, uploadQueue: UploadQueue, uid: string): () => void {
  const listHeldItems = () => queue.store.getState().items.filter(({ sync }) => sync.status === "held");

  const attachPhoto: UploadHandler = async ({ path }, owner) => {
    if (owner.id === uid) {
      await restorePostDraft(uid);
      return updatePostDraft(uid, { imagePath: path });
    }
    const heldItem = listHeldItems().find(({ action }) => action.documentId === owner.id);
    if (heldItem) queue.setSyncState(heldItem.action.id, { status: "pending" });
    // The upload is removed next, and a post that a restart still found held would lose its photo.
    await queue.waitForStorage();
  };

  function releasePostsWithoutUpload(): void {
    const { uploads, isRestored } = uploadQueue.store.getState();
    if (!isRestored) return;
    for (const { action, label } of listHeldItems()) {
      if (action.kind !== "staffPost" || action.intent.type !== "publish") continue;
      if (uploads.some(({ owner }) => matchesOwner(owner, getPostUploadFilter(action.documentId)))) continue;
      const content = { ...action.intent.content, imagePath: null };
      queue.reviseAction({ ...action, intent: { type: "publish", content } }, label);
      queue.setSyncState(action.id, { status: "pending" });
    }
  }

  const removeHandler = uploadQueue.addHandler({ collection: "staffPosts" }, attachPhoto);
  const unsubscribe = uploadQueue.store.subscribe(releasePostsWithoutUpload);
  releasePostsWithoutUpload();
  return () => {
    removeHandler();
    unsubscribe();
  };
}
