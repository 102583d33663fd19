import { normalizeSpacing } from "../office/inputs";
import { classifyHeading, type ChildField, type GuardianField } from "./headings";
import type { Table } from "./tables";

const MAX_GUARDIAN_COUNT = 2;

/** A bare "Phone" that follows one of these headings is not a guardian's. */
const OTHER_PERSON_PATTERN =
  /emergency|doctor|physician|p(a?)ediatrician|dentist|\bgp\b|authori[sz]ed|teacher/i;

export interface Column {
  index: number;
  heading: string;
}

export type ColumnsByField<TField extends string> = Partial<Record<TField, Column & { rank: number }>>;

export interface ColumnMap {
  child: ColumnsByField<ChildField>;
  /** Every allergy column is read, since some products keep food and medicine apart. */
  allergies: Column[];
  weekdays: Map<number, Column>;
  guardians: ColumnsByField<GuardianField>[];
}

function assignColumn<TField extends string>(
  columns: ColumnsByField<TField>,
  { field, rank }: { field: TField; rank: number },
  column: Column,
): void {
  if (rank < (columns[field]?.rank ?? Infinity)) columns[field] = { ...column, rank };
}

function listCells({ rows }: Table, index: number): string[] {
  return rows.map(({ cells }) => cells[index] ?? "").filter(Boolean);
}

export function mapColumns(table: Table): ColumnMap {
  const columns: ColumnMap = { child: {}, allergies: [], weekdays: new Map(), guardians: [] };
  const guardiansByKey = new Map<string, ColumnsByField<GuardianField>>();
  // A phone heading that names no guardian belongs to the nearest person on its left.
  let phoneOwnerKey: string | null = "1";

  for (const [index, heading] of table.headings.entries()) {
    const column = { index, heading: normalizeSpacing(heading) };
    const meaning = classifyHeading(heading, listCells(table, index));
    if (meaning === null) {
      if (OTHER_PERSON_PATTERN.test(heading)) phoneOwnerKey = null;
    } else if (meaning.subject === "weekday") {
      columns.weekdays.set(meaning.weekday, column);
    } else if (meaning.subject === "child") {
      if (meaning.field === "allergies") columns.allergies.push(column);
      else assignColumn(columns.child, meaning, column);
    } else {
      const unnumberedKey = guardiansByKey.get("1")?.[meaning.field] ? "2" : "1";
      const key: string | null =
        meaning.guardianKey ?? (meaning.field === "phone" ? phoneOwnerKey : unnumberedKey);
      if (key === null) continue;
      const guardianColumns = guardiansByKey.get(key) ?? {};
      assignColumn(guardianColumns, meaning, column);
      guardiansByKey.set(key, guardianColumns);
      phoneOwnerKey = key;
    }
  }
  // "Mother" and "Father" have no number, so they stay in file order ahead of numbered guardians.
  const guardians = [...guardiansByKey]
    .sort(([firstKey], [secondKey]) => (Number(firstKey) || 0) - (Number(secondKey) || 0))
    .map(([, guardianColumns]) => guardianColumns);
  return { ...columns, guardians: guardians.slice(0, MAX_GUARDIAN_COUNT) };
}

export function listIgnoredColumns(
  table: Table,
  { child, allergies, weekdays, guardians }: ColumnMap,
): string[] {
  const personColumns = [child, ...guardians].flatMap((columns) => Object.values(columns));
  const usedIndexes = new Set(
    [...personColumns, ...allergies, ...weekdays.values()].map(({ index }) => index),
  );
  return table.headings.flatMap((heading, index) => {
    if (usedIndexes.has(index)) return [];
    if (heading) return [normalizeSpacing(heading)];
    return listCells(table, index).length > 0 ? [`Column ${index + 1} (no heading)`] : [];
  });
}
