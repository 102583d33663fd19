import type { Tone } from "../../constants/theme";
import { isReadByParent } from "../../domain/book/dailyEntry";
import { isRecordEmpty } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { collapseLateAdditions } from "../../domain/book/lateAddition";
import type { ListedParentEntry } from "../../hooks/book/useParentEntries";
import type { LoadState } from "../../stores/loadState";

interface EntryBadge {
  label: string;
  tone: Tone;
}

/** Null for an entry in which nothing has been written. */
export function getStatusBadge({ entry }: EntryRow): EntryBadge | null {
  if (entry.status === "draft") return isRecordEmpty(entry) ? null : { label: "Draft", tone: "neutral" };
  return { label: entry.status === "sent" ? "Sent" : "Edited", tone: "success" };
}

function getParentEntryBadge({ day }: EntryRow, state: LoadState<ListedParentEntry[]>): EntryBadge | null {
  if (state.status !== "ready") return null;
  if (state.malformedIds.includes(day.id)) return { label: "Parent entry damaged", tone: "warning" };
  const isUnread = state.data.some((parentEntry) => parentEntry.id === day.id && parentEntry.isUnread);
  return isUnread ? { label: "Parent entry unread", tone: "brand" } : null;
}

export function listEntryBadges(
  row: EntryRow,
  parentEntriesState: LoadState<ListedParentEntry[]>,
): EntryBadge[] {
  const hasLateAdditions =
    collapseLateAdditions([...row.mergedAdditions, ...row.conflictingAdditions]).length > 0;
  const badges: (EntryBadge | null)[] = [
    getParentEntryBadge(row, parentEntriesState),
    hasLateAdditions ? { label: "Late addition", tone: "warning" } : null,
    getStatusBadge(row),
    isReadByParent(row.entry) ? { label: "Read", tone: "info" } : null,
  ];
  return badges.filter((badge) => badge !== null);
}
