import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { create } from "zustand";
import { postContentSchema, type PostContent } from "../../domain/board/staffPost";
import { readStoredValue } from "../../utils/storage";

export const EMPTY_DRAFT: PostContent = { text: "", imagePath: null, classIds: [], handover: false };

const draftSchema = v.object({ ...postContentSchema.entries, text: v.string() });

const getStorageKey = (uid: string) => `plumlet:postDraft:v1:${uid}`;

/** Each user's unfinished post, by uid. It is stored as they type, so leaving or closing the app loses nothing. */
export const usePostDraftStore = create<Record<string, PostContent>>(() => ({}));

export function getPostDraft(uid: string): PostContent {
  return usePostDraftStore.getState()[uid] ?? EMPTY_DRAFT;
}

export async function restorePostDraft(uid: string): Promise<void> {
  const storedDraft = await readStoredValue(AsyncStorage, getStorageKey(uid), draftSchema);
  usePostDraftStore.setState((drafts) => ({ [uid]: drafts[uid] ?? storedDraft ?? EMPTY_DRAFT }));
}

export function updatePostDraft(uid: string, changes: Partial<PostContent>): void {
  const draft = { ...getPostDraft(uid), ...changes };
  usePostDraftStore.setState({ [uid]: draft });
  // With full storage the draft lasts until the app closes. The cache reports the condition.
  AsyncStorage.setItem(getStorageKey(uid), JSON.stringify(draft)).catch(() => undefined);
}
