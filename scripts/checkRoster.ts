import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import * as v from "valibot";
import { readRosterFile } from "../backend/src/roster/readRosterFile";
import { DATE_ORDERS } from "../domain/roster/dateText";
import { readRoster } from "../domain/roster/readRoster";
import { RosterFileError, type RosterChild } from "../domain/roster/rosterFile";
import type { RosterSheet } from "../domain/roster/rosterSheets";
import { getDateInZone } from "../domain/time/zonedTime";

const USAGE = `Usage: npm run -s roster:check -- FILE [--date-order ${DATE_ORDERS.join("|")}] [--sheet NAME]...

Reads a CSV or xlsx roster as the import does, and prints its children and problems as JSON.
Exits with 0 if there are no problems, 1 if there are, and 2 if the command could not run.`;

const dateOrderSchema = v.optional(
  v.picklist(DATE_ORDERS, `--date-order must be one of ${DATE_ORDERS.join(", ")}.`),
);

interface Report {
  children: RosterChild[];
  /** `row` is null for a problem with the whole file. */
  problems: { row: number | null; message: string }[];
}

function selectSheets(sheets: RosterSheet[], sheetNames: string[] | undefined): RosterSheet[] {
  const unknownName = sheetNames?.find((sheetName) => !sheets.some(({ name }) => name === sheetName));
  if (unknownName !== undefined) throw new Error(`No sheet with a roster matches --sheet "${unknownName}".`);
  return sheets.filter(({ name }) => sheetNames?.includes(name) ?? true);
}

async function checkRoster(
  path: string,
  options: { "date-order"?: string; sheet?: string[] },
): Promise<Report> {
  const dateOrder = v.parse(dateOrderSchema, options["date-order"]);
  try {
    const file = await readRosterFile(await readFile(path));
    const sheets = selectSheets(file.sheets, options.sheet);
    const roster = readRoster(sheets, getDateInZone(new Date(), "system"), dateOrder);
    if (sheets.length > 1)
      console.warn(
        `Sheets read: ${sheets.map(({ name }) => name).join(", ")}. Choose among them with --sheet.`,
      );
    if (file.ignoredSheets.length > 0) console.warn(`Ignored sheets: ${file.ignoredSheets.join(", ")}`);
    if (roster.ignoredColumns.length > 0)
      console.warn(`Ignored columns: ${roster.ignoredColumns.join(", ")}`);
    if (roster.dateAmbiguity && !dateOrder)
      console.warn(
        `The date order is ambiguous. Pass --date-order ${roster.dateAmbiguity.orders.join(" or ")}.`,
      );
    const problems = roster.problems.map(({ row, sheet, message }) => ({
      row,
      message: (sheet ? `Sheet “${sheet}”: ` : "") + message.replaceAll("\n", " "),
    }));
    return { children: roster.children, problems };
  } catch (error) {
    if (!(error instanceof RosterFileError)) throw error;
    return { children: [], problems: [{ row: error.row, message: error.message }] };
  }
}

async function runCommand(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      "date-order": { type: "string" },
      sheet: { type: "string", multiple: true },
      help: { type: "boolean", short: "h" },
    },
  });
  if (options.help) return console.log(USAGE);
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new Error("Expected exactly one FILE.");
  // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
  const report = await checkRoster(resolve(process.env.INIT_CWD ?? "", path), options);
  console.log(JSON.stringify(report, null, 2));
  process.exitCode = report.problems.length > 0 ? 1 : 0;
}

runCommand().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
  process.exitCode = 2;
});
