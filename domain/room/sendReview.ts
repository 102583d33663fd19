import { isRecordEmpty } from "../book/entryRecord";
import { isEntryExpected, type EntryRow } from "../book/entryRows";
import { findSendBlocker } from "../book/sendRules";
import { describeUploadBlocker, type Upload } from "../media/upload";

export interface ReviewedDraft extends EntryRow {
  /** Why the draft is left out of Send all. Null when it is ready. */
  blocker: string | null;
}

function findBlocker(row: EntryRow, uploads: readonly Upload[]): string | null {
  const uploadBlocker = describeUploadBlocker(uploads.filter(({ owner }) => owner.id === row.entry.id));
  return uploadBlocker ?? (isRecordEmpty(row.record) ? "The entry is empty." : findSendBlocker(row));
}

/** Every entry that parents are still waiting for. Empty and unfinished ones come first, so that they are seen. */
export function reviewDrafts(rows: readonly EntryRow[], uploads: readonly Upload[]): ReviewedDraft[] {
  const drafts = rows
    .filter((row) => row.entry.status === "draft" && isEntryExpected(row))
    .map((row) => ({ ...row, blocker: findBlocker(row, uploads) }));
  return [
    ...drafts.filter(({ blocker }) => blocker !== null),
    ...drafts.filter(({ blocker }) => blocker === null),
  ];
}
