import * as v from "valibot";
import { useSession } from "../../contexts/SessionContext";
import { postContentSchema } from "../../domain/board/staffPost";
import {
  EMPTY_DRAFT,
  getPostDraft,
  updatePostDraft,
  usePostDraftStore,
} from "../../stores/board/postDraftStore";
import { useUploadBlocker } from "../media/useUploads";
import { usePostActions } from "./usePostActions";
import { useDraftUploadOwner } from "./usePostDraft";

/** Publishes the user's draft. `blocker` says why it cannot be published yet. */
export function usePostPublisher(onPublished: (postId: string) => void) {
  const { uid } = useSession().client;
  const { publishPost } = usePostActions();
  const uploadBlocker = useUploadBlocker(useDraftUploadOwner());
  const contentBlocker = usePostDraftStore(
    (drafts) => v.safeParse(postContentSchema, drafts[uid] ?? EMPTY_DRAFT).issues?.[0].message,
  );

  function publishDraft(): void {
    // Read at the tap, so that the second half of a double tap finds an empty draft.
    const content = v.safeParse(postContentSchema, getPostDraft(uid));
    if (!content.success) return;
    const postId = publishPost(content.output);
    updatePostDraft(uid, EMPTY_DRAFT);
    onPublished(postId);
  }

  return { publishDraft, blocker: contentBlocker ?? uploadBlocker };
}
