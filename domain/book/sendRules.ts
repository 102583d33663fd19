import { findRecordProblem } from "./applyEntryAction";
import type { EntryIntent } from "./entryAction";
import type { EntryRow } from "./entryRows";
import { collapseLateAdditions } from "./lateAddition";

export const UNSAVED_CHANGE_MESSAGE = "A change to this entry could not be saved. Review it first.";

/** Sends a draft, or makes the one edit of a sent entry out of its late additions. */
export function buildSendIntent({ entry, record, mergedAdditions }: EntryRow): EntryIntent {
  if (entry.status === "draft") return { type: "send" };
  return { type: "sendEdit", record, lateAdditionIds: mergedAdditions.map(({ id }) => id) };
}

/** Why the draft or the edit in `row` cannot be sent yet, or null when it can. */
export function findSendBlocker({ entry, record, mergedAdditions, unsyncedItems }: EntryRow): string | null {
  if (unsyncedItems.some(({ sync }) => sync.status === "refused")) return UNSAVED_CHANGE_MESSAGE;
  if (entry.status === "sent" && collapseLateAdditions(mergedAdditions).length === 0)
    return "Nothing has changed yet.";
  return findRecordProblem(record);
}
