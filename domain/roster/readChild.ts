import * as v from "valibot";
import { normalizeSpacing, OFFICE_LIMITS, phoneSchema } from "../office/inputs";
import type { LocalDate } from "../schemas";
import type { Column, ColumnMap, ColumnsByField } from "./columns";
import { listPossibleDates } from "./dateOrder";
import { formatBirthDate, type DateOrder } from "./dateText";
import type { GuardianField } from "./headings";
import { joinName, putFirstNameFirst } from "./nameText";
import { readSchedule } from "./readSchedule";
import type { RosterChild, RosterGuardian, RowLocation } from "./rosterFile";
import type { RowReader } from "./rowReader";

/** Anything earlier is a typing mistake, a parent's birth date or an export's stand-in for no date. */
const EARLIEST_BIRTH_DATE = "1990-01-01";

const NO_ALLERGY_PATTERN =
  /^([-–—]*|0|n|no|false|nil|null|#?n\/?a|nk[df]?a|(none|no)( known| reported)?( allerg(y|ies))?)\.?$/i;
const NOT_ENROLLED_PATTERN =
  /withdrawn|inactive|graduated|left|archived|removed|wait|prospect|(un|dis|not )enrolled/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;
const TWO_FULL_NAMES_PATTERN = /^\S+ [^,]+, ?\S+ \S/;

export interface DateContext {
  orders: DateOrder[];
  today: LocalDate;
}

function readBirthDate(reader: RowReader, column: Column | undefined, { orders, today }: DateContext) {
  const text = reader.getValue(column);
  if (!column || !text) return null;
  const dates = listPossibleDates(text, orders);
  const [date = null] = dates;
  if (date === null) reader.reportCell(column, "is not a date. Write it like 2023-04-15 or 15 Apr 2023.");
  else if (dates.length > 1)
    reader.reportCell(
      column,
      `could be ${dates.map(formatBirthDate).join(" or ")}. Say whether the day or the month comes first.`,
    );
  else if (date > today) reader.reportCell(column, "is in the future. Check the year.");
  else if (date < EARLIEST_BIRTH_DATE) reader.reportCell(column, "is too long ago. Check the year.");
  return date;
}

function readAllergies({ cells }: RowReader, columns: Column[]): string {
  const lines = columns.flatMap(({ index }) => (cells[index] ?? "").split(/,?[\r\n]+/)).map(normalizeSpacing);
  return [...new Set(lines.filter((line) => !NO_ALLERGY_PATTERN.test(line)))].join(", ");
}

function parsePhone(text: string): string | null {
  // A column that was once numeric leaves ".0" behind, and people label a number as in "555 0101 (cell)".
  const number = text.replace(/^(\d+)\.0+$/, "$1").replace(/\(?\b(cell|mobile|home|work|tel)\b[.:)]*/i, "");
  const parsed = v.safeParse(phoneSchema, number);
  return parsed.success ? parsed.output : null;
}

function readGuardian(reader: RowReader, columns: ColumnsByField<GuardianField>): RosterGuardian[] {
  const wholeName = reader.getValue(columns.name);
  const name = joinName(
    TWO_FULL_NAMES_PATTERN.test(wholeName) ? wholeName : putFirstNameFirst(wholeName),
    reader.getValue(columns.firstName),
    reader.getValue(columns.lastName),
  );
  reader.checkLength("guardian’s name", name, OFFICE_LIMITS.nameLength);
  const phone = reader.parseCell(
    columns.phone,
    parsePhone,
    SCIENTIFIC_NOTATION_PATTERN.test(reader.getValue(columns.phone))
      ? "has lost digits in Excel. Format the column as Text and type the number again."
      : "is not one phone number. Write it like 020 7946 0123.",
  );
  return name || phone ? [{ name: name || null, phone }] : [];
}

/** The result is valid only if `reader.problems` stays empty. `sheetName` is the class when no column holds it. */
export function readChild(
  reader: RowReader,
  columns: ColumnMap,
  sheetName: string,
  dateContext: DateContext,
): Omit<RosterChild, keyof RowLocation> {
  const { child } = columns;
  const name = joinName(
    putFirstNameFirst(reader.getText(child.name)),
    reader.getText(child.firstName),
    reader.getText(child.lastName),
  );
  const className = child.className ? reader.getValue(child.className) : normalizeSpacing(sheetName);
  const allergies = readAllergies(reader, columns.allergies);
  if (!/\p{L}/u.test(name)) reader.problems.push("The child’s name is missing.");
  if (!className) reader.problems.push("The class is missing.");
  reader.checkLength("name", name, OFFICE_LIMITS.nameLength);
  reader.checkLength("class", className, OFFICE_LIMITS.classNameLength);
  reader.checkLength("allergies", allergies, OFFICE_LIMITS.allergiesLength);
  if (child.status && NOT_ENROLLED_PATTERN.test(reader.getText(child.status)))
    reader.reportCell(child.status, "means that this child does not attend, so they are left out.");
  return {
    name,
    className,
    birthDate: readBirthDate(reader, child.birthDate, dateContext),
    allergies,
    ...readSchedule(reader, columns),
    guardians: columns.guardians.flatMap((guardianColumns) => readGuardian(reader, guardianColumns)),
  };
}
