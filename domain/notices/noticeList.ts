import { applyQueuedActions, type QueueItem } from "../queue/queueItem";
import { applyNoticeDraftAction } from "./applyNoticeDraftAction";
import type { Notice } from "./notice";
import type { NoticeDraftAction } from "./noticeDraftAction";

/** The drafts with their queued changes applied, latest change first, and then `sentNotices`. */
export function buildNoticeList(
  storedDrafts: readonly Notice[],
  sentNotices: readonly Notice[],
  items: readonly QueueItem<NoticeDraftAction>[],
): Notice[] {
  const draftIds = new Set([
    ...storedDrafts.map(({ id }) => id),
    ...items.map(({ action }) => action.documentId),
  ]);
  for (const { id } of sentNotices) draftIds.delete(id);

  const drafts = [...draftIds].flatMap((draftId) => {
    const stored = storedDrafts.find(({ id }) => id === draftId) ?? null;
    const draftItems = items.filter(({ action }) => action.documentId === draftId);
    return applyQueuedActions(stored, stored?.revision ?? 0, draftItems, applyNoticeDraftAction) ?? [];
  });
  drafts.sort((first, second) => second.updatedAt.getTime() - first.updatedAt.getTime());
  return [...drafts, ...sentNotices];
}
