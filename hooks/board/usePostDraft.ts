import { useEffect } from "react";
import { useSession } from "../../contexts/SessionContext";
import type { PostContent } from "../../domain/board/staffPost";
import type { UploadOwner } from "../../domain/media/upload";
import {
  EMPTY_DRAFT,
  restorePostDraft,
  updatePostDraft,
  usePostDraftStore,
} from "../../stores/board/postDraftStore";

/** A user has one draft, so its photo is filed under their uid. The security rules check that prefix. */
export function useDraftUploadOwner(): UploadOwner {
  return { collection: "staffPosts", id: useSession().client.uid, label: "New post" };
}

/** Loads the user's draft from the device. Returns whether it has loaded. */
export function useRestoredPostDraft(): boolean {
  const { uid } = useSession().client;
  useEffect(() => void restorePostDraft(uid), [uid]);
  return usePostDraftStore((drafts) => uid in drafts);
}

/** One field of the draft and its setter, so that a keystroke re-renders only its own control. */
export function usePostDraftField<TName extends keyof PostContent>(name: TName) {
  const { uid } = useSession().client;
  const value = usePostDraftStore((drafts) => (drafts[uid] ?? EMPTY_DRAFT)[name]);
  const setValue = (newValue: PostContent[TName]) => updatePostDraft(uid, { [name]: newValue });
  return [value, setValue] as const;
}
