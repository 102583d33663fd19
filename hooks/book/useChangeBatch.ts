import { invertChange, type EntryChange } from "../../domain/book/entryChange";
import type { EntryRow } from "../../domain/book/entryRows";
import { presentToast } from "../../stores/toastStore";
import { playHapticTick } from "../../utils/haptics";
import { useEntryChanges } from "./useEntryChanges";

export interface RowChange {
  row: EntryRow;
  change: EntryChange;
}

/** Returns a function that records changes to one or more entries, and shows a toast whose Undo takes them all back. */
export function useChangeBatch() {
  const { enqueueChange, recordChange } = useEntryChanges();

  return function recordBatch(
    batch: readonly RowChange[],
    describeResult: (savedCount: number) => string,
  ): void {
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

    playHapticTick();
    presentToast({
      tone: refusals.length > 0 ? "warning" : "success",
      message: [describeResult(savedChanges.length), ...refusals].join("\n"),
      action: {
        label: "Undo",
        onPress: () => savedChanges.forEach(({ row, change }) => enqueueChange(row, invertChange(change))),
      },
    });
  };
}
