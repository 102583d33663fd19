import { formatCsv, type CsvCell } from "./csv";
import type { DateRange } from "./dateRange";
import { MARK_TEXT, type RegisterCell, type RegisterDay, type RegisterRow } from "./register";
import { countAttendedOnDate, listRegisterColumns, sumRows, type RegisterTotals } from "./registerTotals";
import { describeVisits } from "./reportText";

/** Maps each heading to the function that gives its cell. */
type CsvColumns<TItem> = Record<string, (item: TItem) => CsvCell>;

function convertToHours(minutes: number): number {
  return Math.round((minutes / 60) * 100) / 100;
}

const CHILD_COLUMNS: CsvColumns<RegisterRow> = {
  Child: (row) => row.name,
  "Birth date": (row) => row.birthDate,
  Class: (row) => row.className,
  Withdrawn: (row) => (row.isWithdrawn ? "Yes" : "No"),
};

const DAY_COLUMNS: CsvColumns<RegisterDay> = {
  Date: (day) => day.date,
  Status: (day) => MARK_TEXT[day.mark].label,
  Arrived: (day) => day.visits[0]?.arrival ?? null,
  Departed: (day) => day.visits.at(-1)?.departure ?? null,
  Hours: (day) => convertToHours(day.minutes),
  // Rounded hours drift when they are summed, and minutes do not.
  Minutes: (day) => day.minutes,
  Visits: (day) => describeVisits(day).join(" | "),
  "Absence reason": (day) => day.absenceReason,
  "Recorded by": (day) => day.recorderNames.join(", "),
  Corrections: (day) => day.corrections.join(" | "),
};

const TOTAL_COLUMNS: CsvColumns<RegisterTotals> = {
  "Days present": (totals) => totals.attendedCount,
  "Days absent": (totals) => totals.absentCount,
  "Departures missing": (totals) => totals.missingDepartureCount,
  Hours: (totals) => convertToHours(totals.minutes),
};

function listCells<TItem>(columns: CsvColumns<TItem>, item: TItem): CsvCell[] {
  return Object.values(columns).map((getCell) => getCell(item));
}

/** A line for each child and day. `rows` must have been read with `includesDays`. */
export function formatRegisterDaysCsv(rows: readonly RegisterRow[]): string {
  return formatCsv([
    [...Object.keys(CHILD_COLUMNS), ...Object.keys(DAY_COLUMNS)],
    ...rows.flatMap((row) =>
      row.days.map((day) => [...listCells(CHILD_COLUMNS, row), ...listCells(DAY_COLUMNS, day)]),
    ),
  ]);
}

function formatGridCell(cell: RegisterCell | null): CsvCell {
  if (!cell || cell.mark === "notBooked") return null;
  return cell.mark === "attended" && cell.minutes > 0
    ? convertToHours(cell.minutes)
    : MARK_TEXT[cell.mark].label;
}

/** A line for each child, with the hours or the status under each date, and a last line of totals. */
export function formatRegisterGridCsv(rows: readonly RegisterRow[], range: DateRange): string {
  const columns = listRegisterColumns(range);
  const childHeadings = Object.keys(CHILD_COLUMNS);
  return formatCsv([
    [...childHeadings, ...columns.map(({ date }) => date), ...Object.keys(TOTAL_COLUMNS)],
    ...rows.map((row) => [
      ...listCells(CHILD_COLUMNS, row),
      ...row.cells.map(formatGridCell),
      ...listCells(TOTAL_COLUMNS, sumRows([row])),
    ]),
    [
      ...childHeadings.map((_, index) => (index === 0 ? "Total present" : null)),
      ...columns.map((column) => countAttendedOnDate(rows, column)),
      ...listCells(TOTAL_COLUMNS, sumRows(rows)),
    ],
  ]);
}
