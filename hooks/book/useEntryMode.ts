import { useState } from "react";
import type { EntryRow } from "../../domain/book/entryRows";

/** Whether the open entry takes input: a draft does, and so does a sent entry once the user starts its one edit. */
export function useEntryMode(row: EntryRow | undefined) {
  const [editedEntryId, setEditedEntryId] = useState<string | null>(null);
  const entry = row?.isLocked ? undefined : row?.entry;
  return {
    isEditable: entry?.status === "draft" || (entry?.status === "sent" && entry.id === editedEntryId),
    startEdit: () => setEditedEntryId(entry?.id ?? null),
    pauseEdit: () => setEditedEntryId(null),
  };
}

export type EntryMode = ReturnType<typeof useEntryMode>;
