import type { Notice } from "./notice";

/** Counts the notices that others sent after `seenUntil`, which is null until `uid` first opens the list. */
export function countUnseenNotices(notices: readonly Notice[], uid: string, seenUntil: Date | null): number {
  return notices.filter(
    ({ createdBy, sentAt }) => createdBy !== uid && sentAt && (!seenUntil || sentAt > seenUntil),
  ).length;
}
