import Papa from "papaparse";

export type CsvCell = string | number | null;

/** Without it, Excel decodes the file in the computer's legacy code page. */
const BYTE_ORDER_MARK = "\uFEFF";

/**
 * Text that a spreadsheet would run as a formula, or turn into a date as it does with a class named "2-3".
 * Papa Parse's default pattern misses a formula that contains a line break.
 */
const CONVERTED_TEXT_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^\d{1,2}\s*[-/]\s*\d{1,2}$/;

/** CSV for Excel. Text that matches CONVERTED_TEXT_PATTERN gets a leading apostrophe; numbers stay numbers. */
export function formatCsv(rows: CsvCell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: CONVERTED_TEXT_PATTERN })}\r\n`;
}
