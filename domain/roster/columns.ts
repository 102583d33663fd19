import { normalizeSpacing } from "../office/inputs";
import { mapGuardianColumns, type GuardianColumns } from "./guardianColumns";
import { classifyHeading, type ChildField } from "./headings";
import type { Table } from "./tables";

/** On an enrolment form, the column after "Any allergies?" names them. */
const DETAILS_HEADING_PATTERN = /^(if (yes|so)|please|details?$|specify|describe|which\W*$)/i;

/** Matches headings joined by commas. A letter is a weekday only in such a run, since M and F are also sexes. */
const WEEKDAY_LETTERS_PATTERN = /^m,tu?,w,(th?|r),f(,sa?(,su?)?)?(?=,|$)/i;

export interface Column {
  index: number;
  heading: string;
}

type ChildColumns = Partial<Record<ChildField, Column & { rank: number }>>;

export interface ColumnMap {
  child: ChildColumns;
  /** Every allergy column is read, since some products keep food and medicine apart. */
  allergies: Column[];
  weekdays: Map<number, Column>;
  guardians: GuardianColumns[];
}

function listCells({ rows }: Table, index: number): string[] {
  return rows.map(({ cells }) => cells[index] ?? "").filter(Boolean);
}

function mapWeekdayLetters(columns: Column[]): Map<number, Column> {
  const fromMonday = columns.slice(columns.map(({ heading }) => heading.toLowerCase()).lastIndexOf("m"));
  const letters = WEEKDAY_LETTERS_PATTERN.exec(fromMonday.map(({ heading }) => heading).join())?.[0];
  const dayCount = letters?.split(",").length ?? 0;
  return new Map(fromMonday.slice(0, dayCount).map((column, index) => [index + 1, column]));
}

/** A whole name beside a split name can be the parent's, so only the one with the lower rank is kept. */
function removeOutrankedNames(columns: ChildColumns): ChildColumns {
  const { name, firstName, lastName, ...otherColumns } = columns;
  if (!name || !firstName || !lastName) return columns;
  return name.rank < firstName.rank ? { ...otherColumns, name } : { ...otherColumns, firstName, lastName };
}

export function mapColumns(table: Table): ColumnMap {
  const classifiedColumns = table.headings.map((heading, index) => ({
    column: { index, heading: normalizeSpacing(heading) },
    meaning: classifyHeading(heading, listCells(table, index)),
  }));
  const child: ChildColumns = {};
  const allergies: Column[] = [];
  const weekdays = mapWeekdayLetters(classifiedColumns.map(({ column }) => column));

  for (const { column, meaning } of classifiedColumns) {
    const followsAllergies = allergies.at(-1)?.index === column.index - 1;
    if (meaning === null && followsAllergies && DETAILS_HEADING_PATTERN.test(column.heading))
      allergies.push(column);
    if (meaning?.subject === "weekday") weekdays.set(meaning.weekday, column);
    if (meaning?.subject !== "child") continue;
    const { field, rank } = meaning;
    if (field === "allergies") allergies.push(column);
    else if (rank < (child[field]?.rank ?? Infinity)) child[field] = { ...column, rank };
  }
  return {
    child: removeOutrankedNames(child),
    allergies,
    weekdays,
    guardians: mapGuardianColumns(classifiedColumns),
  };
}

export function listUsedColumns({ child, allergies, weekdays, guardians }: ColumnMap): Column[] {
  const personColumns = [child, ...guardians].flatMap((columns): Column[] => Object.values(columns));
  return [...new Set([...personColumns, ...allergies, ...weekdays.values()])];
}

export function listIgnoredColumns(table: Table, columns: ColumnMap): string[] {
  const usedIndexes = new Set(listUsedColumns(columns).map(({ index }) => index));
  return table.headings.flatMap((heading, index) => {
    if (usedIndexes.has(index)) return [];
    if (heading) return [normalizeSpacing(heading)];
    return listCells(table, index).length > 0 ? [`Column ${index + 1} (no heading)`] : [];
  });
}
