import { findOpenNap } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { useChangeBatch, type RowChange } from "../book/useChangeBatch";
import { useRowFactory } from "../book/useRowFactory";

/** Starts and ends naps at the current time. */
export function useNapActions() {
  const recordBatch = useChangeBatch();
  const { createNap, getCurrentTime } = useRowFactory();

  function buildStart(row: EntryRow): RowChange {
    return { row, change: { field: "naps", before: null, after: createNap(row.day.classId) } };
  }

  function buildEnd(row: EntryRow): RowChange[] {
    const nap = findOpenNap(row.record);
    return nap
      ? [{ row, change: { field: "naps", before: nap, after: { ...nap, end: getCurrentTime() } } }]
      : [];
  }

  return {
    startNaps: (rows: readonly EntryRow[]) => recordBatch("Nap started", rows.map(buildStart)),
    endNaps: (rows: readonly EntryRow[]) => recordBatch("Nap ended", rows.flatMap(buildEnd)),
  };
}
