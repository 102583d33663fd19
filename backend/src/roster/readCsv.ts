import { detect } from "chardet";
import Papa from "papaparse";
import { MAX_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from "../../../domain/roster/limits";
import { RosterFileError, type Sheet } from "../../../domain/roster/rosterFile";
import { countKnownHeadings, MAX_TITLE_ROW_COUNT } from "../../../domain/roster/tables";

const DELIMITERS = [",", ";", "\t", "|"];

/** Decoding megabytes takes seconds, so a file far past the row limit is refused first. A cell can span lines. */
const MAX_FILLED_LINE_COUNT = 5 * MAX_ROW_COUNT;

/** Papa Parse's own guess compares row widths, which title rows and lists of days mislead. */
function findDelimiter(text: string): string {
  const firstLines = text.split(/\n+/, MAX_TITLE_ROW_COUNT).join("\n");
  const headingCounts = DELIMITERS.map((delimiter) =>
    Math.max(0, ...Papa.parse<string[]>(firstLines, { delimiter }).data.map(countKnownHeadings)),
  );
  return DELIMITERS[headingCounts.indexOf(Math.max(...headingCounts))] ?? ",";
}

/** Papa Parse reads a quote as plain text when a space precedes it, as in `Amara, "egg, milk"`. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`("[^"]*")|([${delimiter}]) +(?=")`, "g"), "$1$2");
}

export function readCsv(bytes: Buffer): Sheet {
  const filledLineCount = bytes.toString("latin1").match(/\w.*/g)?.length ?? 0;
  if (filledLineCount > MAX_FILLED_LINE_COUNT) throw new RosterFileError(TOO_MANY_ROWS_MESSAGE);
  // Without `stream`, Node decodes Windows-1252 as Latin-1, which loses ’, – and š.
  const decodedText = new TextDecoder(detect(bytes) ?? undefined).decode(bytes, { stream: true });
  const text = decodedText.replace(/\r\n?/g, "\n");
  const delimiter = findDelimiter(text);
  const unpaddedText = removeSpacesBeforeQuotes(text, delimiter);
  const { data: rows, errors } = Papa.parse<string[]>(unpaddedText, { delimiter, newline: "\n" });
  // An unpaired quote swallows the rows after it, so no part of the file can be trusted.
  const quoteError = errors.find(({ type }) => type === "Quotes");
  if (quoteError) {
    const row = (quoteError.row ?? 0) + 1;
    throw new RosterFileError(
      `A quotation mark (") in row ${row} is out of place. Remove it and try again.`,
      row,
    );
  }
  return { name: null, rows };
}
