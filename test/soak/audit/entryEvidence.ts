import { isDeepStrictEqual } from "node:util";
import { isSameInstant, type Evidence } from "./verdict";

/** Counts the row or the line that an applied `change` added. A change that adds neither counts as 1. */
function countAddedContent(entry, { id, authorId, intent: { change } }, ledger): number {
  if (change.field === "note") return entry.note.split("\n").filter((line) => line === id).length;
  // Two teachers' rows for the same nap are merged by design.
  if (change.field === "naps" || change.field === "temperature" || change.before !== null) return 1;
  const isRemoved = entry.appliedActionIds
    .map((appliedId) => ledger.itemsById.get(appliedId).action.intent.change)
    .some((other) => other?.before?.id === id && other.after === null);
  return entry[change.field].filter((row) => row.id === id && row.by === authorId).length + Number(isRemoved);
}

function findChangeEvidence(action, entry, lateAdditions, ledger): Evidence {
  const lateCount = lateAdditions.filter(
    ({ id, authorId, at, change }) =>
      id === action.id &&
      authorId === action.authorId &&
      isSameInstant(at, action.at) &&
      isDeepStrictEqual(change, action.intent.change),
  ).length;
  const appliedCount = entry?.appliedActionIds.filter((id) => id === action.id).length ?? 0;
  if (appliedCount === 0) return { copyCount: lateCount };

  const isTakenInByEdit = entry.appliedActionIds.some((id) =>
    ledger.itemsById.get(id).action.intent.lateAdditionIds?.includes(action.id),
  );
  return {
    copyCount: appliedCount * countAddedContent(entry, action, ledger) + (isTakenInByEdit ? 0 : lateCount),
  };
}

export function findEntryEvidence({ action }, { dailyEntries, lateAdditions }, ledger): Evidence {
  const entry = dailyEntries.find(({ id }) => id === action.documentId);
  const { intent } = action;
  if (intent.type === "change") return findChangeEvidence(action, entry, lateAdditions, ledger);
  if (!entry) return { copyCount: 0 };

  const publishedAt = intent.type === "send" ? entry.sentAt : entry.editedAt;
  return {
    copyCount: entry.appliedActionIds.filter(
      (id) => id === action.id && isSameInstant(publishedAt, action.at),
    ).length,
    isNoOp:
      publishedAt !== null &&
      (intent.lateAdditionIds ?? []).every((id) => entry.appliedActionIds.includes(id)),
  };
}
