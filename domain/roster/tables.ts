import { joinGroupedHeadings } from "./groupedHeadings";
import { findChildField, isNameHeading } from "./headings";
import type { Sheet } from "./rosterFile";

/** How many non-empty rows are searched for the headings. */
export const MAX_TITLE_ROW_COUNT = 50;

/** Totals, page footers and notes that reports print between and below their rows. */
const SUMMARY_PATTERN =
  /^((sub|grand)[ -]?)?totals?\b|\btotals?\W*\d*$|^(count|sum)\W*\d*$|^\d+ (child|student|pupil|record|row)|^number of\b|^page \d|^(printed|generated|exported|updated|last updated|report|end of)\b|^(notes?|source):|^# /i;

const CONTROL_CHARACTER_PATTERN = /(?!\s)\p{Cc}/gu;

export interface TableRow {
  row: number;
  cells: string[];
}

/** One row of headings and the rows under it. */
export interface Table {
  headingRow: number;
  headings: string[];
  hasClassColumn: boolean;
  rows: TableRow[];
}

/** Removes what exports add to stop Excel from converting a value: `="0123"` and `'+44`. */
function unwrapCell(cell: string): string {
  return cell
    .replace(CONTROL_CHARACTER_PATTERN, "")
    .trim()
    .replace(/^="(.*)"$/, "$1")
    .replace(/^'(?=[=+\-@\d])/, "");
}

function isClassHeading(cell: string): boolean {
  return findChildField(cell) === "className";
}

function hasRequiredHeadings(cells: string[]): boolean {
  return cells.some(isClassHeading) && cells.some(isNameHeading);
}

function isRepeatedHeadingRow(cells: string[], { hasClassColumn, headings }: Table): boolean {
  if (hasClassColumn) return hasRequiredHeadings(cells);
  return isNameHeading(cells[headings.findIndex(isNameHeading)] ?? "");
}

/** A summary holds only figures beside its label, so a child in a class named "Total Stars" is not one. */
function isSummaryRow(cells: string[]): boolean {
  const [label = "", ...figures] = cells.filter(Boolean);
  return SUMMARY_PATTERN.test(label) && figures.every((cell) => /\d/.test(cell));
}

function createTable({ row, cells }: TableRow): Table {
  return { headingRow: row, headings: cells, hasClassColumn: cells.some(isClassHeading), rows: [] };
}

export function countKnownHeadings(cells: string[]): number {
  return cells.filter(findChildField).length;
}

function findHeadingRow(rows: TableRow[]): TableRow | undefined {
  const candidates = rows.slice(0, MAX_TITLE_ROW_COUNT).filter(({ cells }) => cells.some(isNameHeading));
  return (
    candidates.find(({ cells }) => hasRequiredHeadings(cells)) ??
    candidates.sort((first, second) => countKnownHeadings(second.cells) - countKnownHeadings(first.cells))[0]
  );
}

export function listFilledRows(sheet: Sheet): TableRow[] {
  return sheet.rows.flatMap((rawCells, index) => {
    const cells = rawCells.map(unwrapCell);
    return cells.some(Boolean) ? [{ row: index + 1, cells }] : [];
  });
}

/** Splits `filledRows` at each row of headings, and drops title and summary rows. Empty when no column holds names. */
export function findTables(filledRows: TableRow[]): Table[] {
  const rows = joinGroupedHeadings(filledRows);
  const headingRow = findHeadingRow(rows);
  if (!headingRow) return [];
  let table = createTable(headingRow);
  const tables = [table];
  for (const tableRow of rows.slice(rows.indexOf(headingRow) + 1)) {
    if (isRepeatedHeadingRow(tableRow.cells, table)) {
      table = createTable(tableRow);
      tables.push(table);
    } else if (!isSummaryRow(tableRow.cells)) {
      table.rows.push(tableRow);
    }
  }
  return tables;
}
