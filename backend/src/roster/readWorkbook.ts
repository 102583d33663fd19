import { strFromU8, unzipSync } from "fflate";
import readExcelFile from "read-excel-file/universal";
import { RosterFileError, type Sheet } from "../../../domain/roster/rosterFile";
import { formatTimeInZone } from "../../../domain/time/timeText";
import { getDateInZone, MINUTE_MS } from "../../../domain/time/zonedTime";

/** 5,000 rows of 100 filled columns unpack to about half of this. */
const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;
const MAX_GRID_CELL_COUNT = 10_000_000;
const TOO_LARGE_MESSAGE =
  "This workbook is too large once opened. Save only the roster, as CSV, and try again.";

const FILLED_CELL_PATTERN = /\sr=["']([A-Z]+)(\d+)["'][^<>/]*>/g;

/** A cell that holds only a time falls on the first day of Excel's calendar, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The parser fills the whole rectangle up to the last row and column, so one distant cell can exhaust memory. */
function countGridCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, columnLetters = "", row] of xml.matchAll(FILLED_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(row));
    columnCount = Math.max(columnCount, getColumnNumber(columnLetters));
  }
  return rowCount * columnCount;
}

function assertUnpackedSize(bytes: Uint8Array): void {
  let unpackedBytes = 0;
  // fflate, which the parser also uses, never inflates an entry past its declared `originalSize`.
  const worksheets = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw new RosterFileError(TOO_LARGE_MESSAGE);
      return name.includes("worksheets/");
    },
  });
  const cellCount = Object.values(worksheets).reduce((sum, xml) => sum + countGridCells(strFromU8(xml)), 0);
  if (cellCount > MAX_GRID_CELL_COUNT) throw new RosterFileError(TOO_LARGE_MESSAGE);
}

/** Writes a cell as a CSV file would hold it, so that both formats share one reader. */
function formatCell(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? "");
  // Excel stores days as floating point, so 8:30 can arrive as 8:29:59.999.
  const instant = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS);
  const isTimeOnly = instant.getUTCFullYear() <= LAST_EPOCH_YEAR;
  return isTimeOnly ? formatTimeInZone(instant, "utc") : getDateInZone(instant, "utc");
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  assertUnpackedSize(bytes);
  const sheets = await readExcelFile(bytes);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(formatCell)) }));
}
