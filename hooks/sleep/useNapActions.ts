import { findOpenNap } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { formatTime } from "../../domain/time/timeText";
import { useChangeBatch } from "../book/useChangeBatch";
import { useRowFactory } from "../book/useRowFactory";

export function useNapActions() {
  const recordBatch = useChangeBatch();
  const { createNap, getCurrentTime } = useRowFactory();
  return {
    startNaps(rows: readonly EntryRow[]): void {
      recordBatch(
        rows.map((row) => ({
          row,
          change: { field: "naps", before: null, after: createNap(row.day.classId) },
        })),
        (savedCount) => (rows.length === 1 ? `${rows[0]?.name} is asleep` : `${savedCount} asleep`),
      );
    },

    endNap(row: EntryRow): void {
      const nap = findOpenNap(row.record);
      if (!nap) return;
      const end = getCurrentTime();
      recordBatch(
        [{ row, change: { field: "naps", before: nap, after: { ...nap, end } } }],
        () => `${row.name} woke at ${formatTime(end)}`,
      );
    },
  };
}
