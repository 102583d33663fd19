import { MAX_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from "./limits";
import { RosterFileError, type Sheet } from "./rosterFile";
import { findTables, listFilledRows, type Table } from "./tables";

const DEFAULT_SHEET_NAME_PATTERN = /^(sheet|table) ?\d*$/i;

/** Leaves room for titles and repeated headings, and spares a far longer file the search for them. */
const MAX_FILLED_ROW_COUNT = 2 * MAX_ROW_COUNT;

export interface RosterSheet {
  name: string;
  /** The cells above the first row of headings. Printed reports repeat them on every page. */
  titleCells: string[];
  tables: Table[];
}

export interface RosterFile {
  /** The sheets that list children. */
  sheets: RosterSheet[];
  /** The names of the other non-empty sheets. */
  ignoredSheets: string[];
}

export function countRows({ tables }: RosterSheet): number {
  return tables.reduce((rowCount, { rows }) => rowCount + rows.length, 0);
}

function analyzeSheet(sheet: Sheet): RosterSheet {
  const rows = listFilledRows(sheet);
  if (rows.length > MAX_FILLED_ROW_COUNT) throw new RosterFileError(TOO_MANY_ROWS_MESSAGE);
  const tables = findTables(rows);
  const titleRows = rows.filter(({ row }) => row < (tables[0]?.headingRow ?? Infinity));
  return { name: sheet.name ?? "", titleCells: titleRows.flatMap(({ cells }) => cells), tables };
}

/** The sheets with name and class columns or, in a workbook that has none, the sheets that are named for a class. */
export function findRosterSheets(sheets: Sheet[]): RosterSheet[] {
  const analyzedSheets = sheets.map(analyzeSheet);
  const sheetsWithNames = analyzedSheets.filter(({ tables }) => tables.length > 0);
  const sheetsWithClasses = sheetsWithNames.filter(({ tables }) => tables[0]?.hasClassColumn);
  if (sheetsWithClasses.length > 0) return sheetsWithClasses;
  const classSheets = sheetsWithNames.filter(({ name }) => !DEFAULT_SHEET_NAME_PATTERN.test(name));
  if (classSheets.length > 1) return classSheets;

  const headingRow = sheetsWithNames[0]?.tables[0]?.headingRow;
  if (headingRow !== undefined)
    throw new RosterFileError("No column gives the class. Add one with the heading “Class”.", headingRow);
  if (analyzedSheets.every(({ titleCells }) => titleCells.length === 0))
    throw new RosterFileError("This file is empty.");
  throw new RosterFileError(
    "No column gives the children’s names. Use a CSV or Excel (.xlsx) file with the headings “Child” and “Class”.",
  );
}
