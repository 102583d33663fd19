import { acceptChange, refuseChange, skipChange, type Outcome } from "../outcome";
import type { ValueChange } from "./entryChange";
import { MAX_ROW_COUNT } from "./entryRecord";

export const CONFLICT_MESSAGE = "A colleague changed this first. Open the entry to check it.";

export function listChangedKeys<TRow extends object>(first: TRow, second: TRow): (keyof TRow)[] {
  return (Object.keys(first) as (keyof TRow)[]).filter((key) => first[key] !== second[key]);
}

/** Adds, updates or removes one row. An update writes only the fields that its author changed. */
export function applyRowChange<TRow extends { id: string }>(
  rows: readonly TRow[],
  { before, after }: ValueChange<TRow>,
): Outcome<TRow[]> {
  const current = rows.find((row) => row.id === (before ?? after)?.id);

  if (!before) {
    if (current || !after) return skipChange();
    if (rows.length >= MAX_ROW_COUNT) return refuseChange(`This list is full at ${MAX_ROW_COUNT} rows.`);
    return acceptChange([...rows, after]);
  }

  if (!after) {
    if (!current) return skipChange();
    if (listChangedKeys(before, current).length > 0) return refuseChange(CONFLICT_MESSAGE, "conflict");
    return acceptChange(rows.filter((row) => row !== current));
  }

  if (!current) return refuseChange("This row is no longer in the entry.", "conflict");
  const updatedRow = { ...current };
  for (const key of listChangedKeys(before, after)) {
    if (current[key] !== before[key] && current[key] !== after[key])
      return refuseChange(CONFLICT_MESSAGE, "conflict");
    updatedRow[key] = after[key];
  }
  return acceptChange(rows.map((row) => (row === current ? updatedRow : row)));
}
