import { NO_ALLERGY_PATTERN, normalizeSpacing, OFFICE_LIMITS } from "../office/inputs";
import type { LocalDate } from "../schemas";
import { listUsedColumns, type Column, type ColumnMap } from "./columns";
import { listPossibleDates, YEAR_LAST_ORDERS } from "./dateOrder";
import { formatBirthDate, type DateOrder } from "./dateText";
import { joinName, putFirstNameFirst } from "./nameText";
import { readGuardians } from "./readGuardians";
import { readSchedule } from "./readSchedule";
import type { RosterChild, RowLocation } from "./rosterFile";
import type { RowReader } from "./rowReader";
import { TICK_PATTERN } from "./scheduleText";

/** Anything earlier is a typing mistake, a parent's birth date or an export's stand-in for no date. */
const EARLIEST_BIRTH_DATE = "1990-01-01";

const GENERAL_ALLERGY_HEADING_PATTERN = /(^|\b(has|have|any|known)[ _]?)allerg[a-z]*\W*(y\w*\/n\w*\W*)?$/i;
const NOT_ENROLLED_PATTERN =
  /withdrawn|inactive|graduated|left|archived|removed|wait|prospect|(un|dis|not )enrolled/i;
const DITTO_PATTERN = /^(["“”〃]|''|ditto|same|(same )?as above|see above|same as .+)$/i;

export interface DateContext {
  orders: DateOrder[];
  today: LocalDate;
}

function findBirthDateProblem(text: string, dates: LocalDate[], today: LocalDate): string | null {
  const [date] = dates;
  if (date === undefined)
    return listPossibleDates(text, YEAR_LAST_ORDERS).length > 0
      ? "has its day and month the other way round from the order that you chose."
      : "is not a date. Write it like 2023-04-15 or 15 Apr 2023.";
  if (dates.length > 1)
    return `could be ${dates.map(formatBirthDate).join(" or ")}. Say whether the day or the month comes first.`;
  if (date > today) return "is in the future. Check the year.";
  return date < EARLIEST_BIRTH_DATE ? "is too long ago. Check the year." : null;
}

function readBirthDate(reader: RowReader, column: Column | undefined, { orders, today }: DateContext) {
  const text = reader.getValue(column);
  if (!column || !text) return null;
  const dates = listPossibleDates(text, orders);
  const problem = findBirthDateProblem(text, dates, today);
  if (problem) reader.reportCell(column, problem);
  return dates[0] ?? null;
}

/** A tick under a heading that names the allergen, such as "Nut allergy", stands for that heading. */
function listAllergyLines(cell: string, heading: string): string[] {
  if (TICK_PATTERN.test(cell) && !GENERAL_ALLERGY_HEADING_PATTERN.test(heading)) return [heading];
  return cell.split(/,?[\r\n]+/).map(normalizeSpacing);
}

function readAllergies({ cells }: RowReader, columns: Column[]): string {
  const lines = columns.flatMap(({ index, heading }) => listAllergyLines(cells[index] ?? "", heading));
  const allergies = [...new Set(lines.filter((line) => !NO_ALLERGY_PATTERN.test(line)))];
  // A bare "Yes" is kept only where no other column names the allergen.
  return allergies.filter((line) => !TICK_PATTERN.test(line)).join(", ") || allergies.join(", ");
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
    putFirstNameFirst(reader.getValue(child.name)),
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
  for (const column of listUsedColumns(columns)) {
    if (DITTO_PATTERN.test(reader.cells[column.index] ?? ""))
      reader.reportCell(column, "refers to another row. Write it out in full.");
  }
  return {
    name,
    className,
    birthDate: readBirthDate(reader, child.birthDate, dateContext),
    allergies,
    ...readSchedule(reader, columns),
    guardians: readGuardians(reader, columns.guardians),
  };
}
