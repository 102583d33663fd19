import * as v from "valibot";
import { useStore } from "zustand";
import { useSession } from "../../contexts/SessionContext";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { postContentSchema } from "../../domain/board/staffPost";
import {
  EMPTY_DRAFT,
  getPostDraft,
  updatePostDraft,
  usePostDraftStore,
} from "../../stores/board/postDraftStore";
import { usePostActions } from "./usePostActions";
import { useDraftUploadOwner, usePostDraftField } from "./usePostDraft";

/** A draft can outlive a class that it is addressed to. */
function useAudienceBlocker(): string | null {
  const { classes } = useWorkspace();
  const [classIds] = usePostDraftField("classIds");
  const hasDeletedClass = classIds.some((classId) => !classes.some(({ id }) => id === classId));
  return hasDeletedClass ? "A class was deleted. Choose the audience again." : null;
}

/** A post can wait for a transfer. It cannot take a photo that may yet be refused, or that is moving to the draft. */
function usePhotoBlocker(): string | null {
  const { store, listUploads } = useUploadQueue();
  const owner = useDraftUploadOwner();
  const isBusy = useStore(store, () =>
    listUploads(owner).some(({ status }) => status === "preparing" || status === "attaching"),
  );
  return isBusy ? "Preparing the photo…" : null;
}

/** Publishes the user's draft. `blocker` says why it cannot be published yet. */
export function usePostPublisher(onPublished: (postId: string) => void) {
  const { uid } = useSession().client;
  const { publishPost } = usePostActions();
  const { listUploads } = useUploadQueue();
  const uploadOwner = useDraftUploadOwner();
  const audienceBlocker = useAudienceBlocker();
  const photoBlocker = usePhotoBlocker();
  const contentBlocker = usePostDraftStore(
    (drafts) => v.safeParse(postContentSchema, drafts[uid] ?? EMPTY_DRAFT).issues?.[0].message,
  );

  function publishDraft(): void {
    // Read at the tap, so that the second half of a double tap finds an empty draft.
    const content = v.safeParse(postContentSchema, getPostDraft(uid));
    if (!content.success) return;
    const postId = publishPost(content.output, listUploads(uploadOwner)[0]);
    updatePostDraft(uid, EMPTY_DRAFT);
    onPublished(postId);
  }

  return { publishDraft, blocker: contentBlocker ?? audienceBlocker ?? photoBlocker };
}
