import { getNameKey } from "../office/inputs";
import type { LocalDate } from "../schemas";
import { listIgnoredColumns, mapColumns, type ColumnMap } from "./columns";
import { listPossibleDateOrders, listPossibleDates } from "./dateOrder";
import type { DateOrder } from "./dateText";
import { MAX_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from "./limits";
import { mergeRepeatedRows } from "./mergeRepeatedRows";
import { getClassKey } from "./nameText";
import { readChild } from "./readChild";
import { RosterFileError, type RosterChild, type RosterProblem, type RowLocation } from "./rosterFile";
import type { RosterSheet } from "./rosterSheets";
import { RowReader } from "./rowReader";

export interface Roster {
  /** In file order. A row with a problem is not here. */
  children: RosterChild[];
  /** In file order, at most one per row. */
  problems: RosterProblem[];
  ignoredColumns: string[];
  /** Set when the file alone does not settle the date order, whether or not `dateOrder` was given. */
  dateAmbiguity: { exampleText: string; orders: DateOrder[] } | null;
}

interface SourceRow {
  location: RowLocation;
  sheetName: string;
  columns: ColumnMap;
  reader: RowReader;
}

/** "Class: Robins (12)" above a group of rows has the same key as the class "Robins". */
function getTitleKey(text: string): string {
  return getNameKey(text).replace(/^(class|room|group) ?: ?| (class|room)$| ?\(.*\)$|:$/g, "");
}

function readSheet({ name: sheetName, titleCells, tables }: RosterSheet, hasOtherSheets: boolean) {
  const mappedTables = tables.map((table) => ({ table, columns: mapColumns(table) }));
  const rows = mappedTables.flatMap(({ table, columns }) =>
    table.rows.map(({ row, cells }): SourceRow => {
      const reader = new RowReader(cells);
      if (cells.slice(table.headings.length).some(Boolean))
        reader.problems.push(
          "This row has more cells than there are headings. Put quotes around text with a comma.",
        );
      return { location: hasOtherSheets ? { row, sheet: sheetName } : { row }, sheetName, columns, reader };
    }),
  );
  const classNames = rows
    .filter(({ reader }) => reader.cells.filter(Boolean).length > 1)
    .map(({ reader, columns }) => reader.getText(columns.child.className));
  const classKeys = new Set(classNames.map(getTitleKey));
  const isTitleRow = ({ reader: { cells } }: SourceRow) =>
    cells.every(
      (cell, index) =>
        !cell || titleCells.includes(cell) || (index === 0 && classKeys.has(getTitleKey(cell))),
    );
  return {
    rows: rows.filter((row) => !isTitleRow(row)),
    ignoredColumns: mappedTables.flatMap(({ table, columns }) => listIgnoredColumns(table, columns)),
  };
}

/** Gives each class the spelling of its first row. */
function unifyClassNames(children: RosterChild[]): RosterChild[] {
  const namesByKey = new Map(
    [...children].reverse().map(({ className }) => [getClassKey(className), className]),
  );
  return children.map((child) => ({
    ...child,
    className: namesByKey.get(getClassKey(child.className)) ?? child.className,
  }));
}

/** Throws a RosterFileError when `sheets` hold no rows, or too many. */
export function readRoster(sheets: RosterSheet[], today: LocalDate, dateOrder?: DateOrder): Roster {
  const sheetContents = sheets.map((sheet) => readSheet(sheet, sheets.length > 1));
  const rows = sheetContents.flatMap((content) => content.rows);
  if (rows.length > MAX_ROW_COUNT) throw new RosterFileError(TOO_MANY_ROWS_MESSAGE);
  if (rows.length === 0) throw new RosterFileError("This file has headings but no children under them.");

  const dateTexts = rows.map(({ reader, columns }) => reader.getValue(columns.child.birthDate));
  const orders = listPossibleDateOrders(dateTexts, today);
  const exampleText = dateTexts.find((text) => listPossibleDates(text, orders).length > 1);
  const dateContext = { today, orders: dateOrder ? [dateOrder] : orders };

  const validRows: RosterChild[] = [];
  const rowProblems: RosterProblem[] = [];
  for (const { location, sheetName, columns, reader } of rows) {
    const child = readChild(reader, columns, sheetName, dateContext);
    if (reader.problems.length === 0) validRows.push({ ...child, ...location });
    else rowProblems.push({ ...location, name: child.name, message: reader.problems.join("\n") });
  }
  const { children, problems: repeatProblems } = mergeRepeatedRows(unifyClassNames(validRows));
  const getSheetIndex = ({ sheet }: RowLocation) => sheets.findIndex(({ name }) => name === sheet);
  return {
    children,
    problems: [...rowProblems, ...repeatProblems].sort(
      (first, second) => getSheetIndex(first) - getSheetIndex(second) || first.row - second.row,
    ),
    ignoredColumns: [...new Set(sheetContents.flatMap(({ ignoredColumns }) => ignoredColumns))],
    dateAmbiguity: exampleText === undefined ? null : { exampleText, orders },
  };
}
