import { invertChange, type EntryChange } from "../../domain/book/entryChange";
import type { EntryRow } from "../../domain/book/entryRows";
import { formatCount } from "../../domain/text";
import { presentToast } from "../../stores/toastStore";
import { playHapticTick } from "../../utils/haptics";
import { useEntryChanges } from "./useEntryChanges";

export interface RowChange {
  row: EntryRow;
  change: EntryChange;
}

/** Such as "Lunch saved for 12 children (1 late addition)". */
function describeBatch(summary: string, rows: EntryRow[]): string {
  const subject = rows.length === 1 ? rows[0]?.name : `${rows.length} children`;
  const lateCount = rows.filter(({ entry }) => entry.status !== "draft").length;
  return `${summary} for ${subject}${lateCount > 0 ? ` (${formatCount(lateCount, "late addition")})` : ""}`;
}

/** Returns a function that records changes to one or more entries, and shows a toast whose Undo takes them all back. */
export function useChangeBatch() {
  const { enqueueChange, recordChange } = useEntryChanges();

  return function recordBatch(summary: string, batch: readonly RowChange[]): void {
    const savedChanges: RowChange[] = [];
    const refusals: string[] = [];
    for (const { row, change } of batch) {
      const outcome = recordChange(row, change);
      if (outcome.status === "accepted") savedChanges.push({ row, change });
      if (outcome.status === "refused")
        refusals.push(`Not saved for ${row.name}. ${outcome.refusal.message}`);
    }
    if (savedChanges.length === 0) {
      if (refusals.length > 0) presentToast({ tone: "danger", message: refusals.join("\n") });
      return;
    }

    const savedRows = savedChanges.map(({ row }) => row);
    playHapticTick();
    presentToast({
      tone: refusals.length > 0 ? "warning" : "success",
      message: [describeBatch(summary, savedRows), ...refusals].join("\n"),
      action: {
        label: "Undo",
        onPress: () => savedChanges.forEach(({ row, change }) => enqueueChange(row, invertChange(change))),
      },
    });
  };
}
