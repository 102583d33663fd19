import { detect } from "chardet";
import Papa from "papaparse";
import { RosterFileError, type Sheet } from "../../../domain/roster/rosterFile";
import { countKnownHeadings, MAX_TITLE_ROW_COUNT } from "../../../domain/roster/tables";

const DELIMITERS = [",", ";", "\t", "|"];

/** Papa Parse's own guess compares row widths, which title rows and lists of days mislead. */
function findDelimiter(text: string): string | undefined {
  const firstLines = text.split(/\n+/, MAX_TITLE_ROW_COUNT).join("\n");
  const headingCounts = DELIMITERS.map((delimiter) =>
    Math.max(0, ...Papa.parse<string[]>(firstLines, { delimiter }).data.map(countKnownHeadings)),
  );
  return DELIMITERS[headingCounts.indexOf(Math.max(...headingCounts))];
}

export function readCsv(bytes: Uint8Array): Sheet {
  // Without `stream`, Node decodes Windows-1252 as Latin-1, which loses ’, – and š.
  const decodedText = new TextDecoder(detect(bytes) ?? undefined).decode(bytes, { stream: true });
  const text = decodedText.replace(/\r\n?/g, "\n");
  const { data: rows, errors } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    newline: "\n",
  });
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
