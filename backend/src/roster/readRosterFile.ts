import { FILE_TOO_LARGE_MESSAGE, MAX_ROSTER_BYTES } from "../../../domain/roster/limits";
import { RosterFileError, type Sheet } from "../../../domain/roster/rosterFile";
import { findRosterSheets, type RosterFile } from "../../../domain/roster/rosterSheets";
import { readCsv } from "./readCsv";
import { readWorkbook } from "./readWorkbook";

/** A file's first four bytes, in hex. Its name is not used, since products export CSV under ".xls" too. */
const ZIP_SIGNATURE = "504b0304";
const REFUSALS_BY_SIGNATURE: Record<string, string> = {
  d0cf11e0:
    "This is an older Excel file (.xls), or it has a password. Save it as .xlsx or CSV with no password, and try again.",
  "25504446": "This is a PDF. Export the roster as CSV or Excel (.xlsx), and try again.",
};

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString("hex", 0, 4);
  const refusal = REFUSALS_BY_SIGNATURE[signature];
  if (refusal) throw new RosterFileError(refusal);
  try {
    return signature === ZIP_SIGNATURE ? await readWorkbook(bytes) : [readCsv(bytes)];
  } catch (error) {
    if (error instanceof RosterFileError) throw error;
    throw new RosterFileError("This file could not be read. Save it as CSV or Excel (.xlsx), and try again.");
  }
}

/** Reads a CSV or xlsx file. Throws a RosterFileError when the file is refused. */
export async function readRosterFile(bytes: Buffer): Promise<RosterFile> {
  if (bytes.length > MAX_ROSTER_BYTES) throw new RosterFileError(FILE_TOO_LARGE_MESSAGE);
  const allSheets = await readSheets(bytes);
  const sheets = findRosterSheets(allSheets);
  const ignoredSheets = allSheets.flatMap(({ name, rows }) =>
    name !== null && rows.length > 0 && !sheets.some((sheet) => sheet.name === name) ? [name] : [],
  );
  return { sheets, ignoredSheets };
}
