import * as v from "valibot";
import { OFFICE_LIMITS, phoneSchema } from "../office/inputs";
import type { GuardianColumns } from "./guardianColumns";
import { PHONE_FIELDS } from "./headings";
import { joinName, putFirstNameFirst } from "./nameText";
import type { RosterGuardian } from "./rosterFile";
import type { RowReader } from "./rowReader";

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;
const TWO_FULL_NAMES_PATTERN = /^\S+ [^,]+, ?\S+ \S/;
const GUARDIAN_WORD_PATTERN =
  /(?<!(grand|god)[ -]?)(parent|mother|father|m[aou]m|dad|papa)|guardian|carer|caregiver/i;

function parsePhone(text: string): string | null {
  // A column that was once numeric leaves ".0" behind, and people label a number as in "555 0101 (cell)".
  const number = text.replace(/^(\d+)\.0+$/, "$1").replace(/\(?\b(cell|mobile|home|work|tel)\b[.:)]*/i, "");
  const parsed = v.safeParse(phoneSchema, number);
  return parsed.success ? parsed.output : null;
}

function readPhone(reader: RowReader, columns: GuardianColumns): string | null {
  const column = PHONE_FIELDS.map((field) => columns[field]).find((each) => reader.getValue(each));
  return reader.parseCell(
    column,
    parsePhone,
    SCIENTIFIC_NOTATION_PATTERN.test(reader.getValue(column))
      ? "has lost digits in Excel. Format the column as Text and type the number again."
      : "is not one phone number. Write it like 020 7946 0123.",
  );
}

/** A "Contact" can be a doctor or a neighbour, who must not be sent the child's entries. */
function isOtherContact(reader: RowReader, { name, firstName, relationship }: GuardianColumns): boolean {
  const relation = reader.getValue(relationship);
  const heading = (name ?? firstName)?.heading ?? "";
  return relation !== "" && !GUARDIAN_WORD_PATTERN.test(`${heading} ${relation}`);
}

function readGuardian(reader: RowReader, columns: GuardianColumns): RosterGuardian {
  const wholeName = reader.getValue(columns.name);
  const name = joinName(
    TWO_FULL_NAMES_PATTERN.test(wholeName) ? wholeName : putFirstNameFirst(wholeName),
    reader.getValue(columns.firstName),
    reader.getValue(columns.lastName),
  );
  reader.checkLength("guardian’s name", name, OFFICE_LIMITS.nameLength);
  return { name: name || null, phone: readPhone(reader, columns) };
}

/** A phone with no name is a guardian too, unless a named guardian has that phone. */
export function readGuardians(reader: RowReader, guardianColumns: GuardianColumns[]): RosterGuardian[] {
  const guardians = guardianColumns
    .filter((columns) => !isOtherContact(reader, columns))
    .map((columns) => readGuardian(reader, columns));
  return guardians.filter(
    ({ name, phone }) =>
      name !== null || (phone !== null && !guardians.some((other) => other.name && other.phone === phone)),
  );
}
