import { listDates, type DateRange } from "./dateRange";
import type { RegisterCell, RegisterColumn, RegisterMark, RegisterRow } from "./register";

export interface RegisterTotals {
  /** Includes the days whose departure is missing. */
  attendedCount: number;
  absentCount: number;
  missingDepartureCount: number;
  minutes: number;
}

export function listRegisterColumns(range: DateRange): RegisterColumn[] {
  return listDates(range).map((date, index) => ({ date, index }));
}

function isBookedOrAttended(cell: RegisterCell | null | undefined): boolean {
  return !!cell && cell.mark !== "notBooked";
}

function sumCells(cells: (RegisterCell | null | undefined)[]): RegisterTotals {
  const countMark = (mark: RegisterMark) => cells.filter((cell) => cell?.mark === mark).length;
  const missingDepartureCount = countMark("departureMissing");
  return {
    attendedCount: countMark("attended") + missingDepartureCount,
    absentCount: countMark("absent"),
    missingDepartureCount,
    minutes: cells.reduce((total, cell) => total + (cell?.minutes ?? 0), 0),
  };
}

/** Totals `rows` over `columns`, or over the whole range when `columns` is omitted. */
export function sumRows(rows: readonly RegisterRow[], columns?: readonly RegisterColumn[]): RegisterTotals {
  return sumCells(rows.flatMap(({ cells }) => (columns ? columns.map(({ index }) => cells[index]) : cells)));
}

/** How many of `rows` attended on the column's date. Null when none of them was booked or came. */
export function countAttendedOnDate(rows: readonly RegisterRow[], column: RegisterColumn): number | null {
  const isAnyoneCounted = rows.some(({ cells }) => isBookedOrAttended(cells[column.index]));
  return isAnyoneCounted ? sumRows(rows, [column]).attendedCount : null;
}

export function countChildren(rows: readonly RegisterRow[]): number {
  return new Set(rows.map((row) => row.childId)).size;
}

export function countRecordedDays(rows: readonly RegisterRow[]): number {
  return rows.flatMap((row) => row.cells).filter(isBookedOrAttended).length;
}
