import * as v from "valibot";
import { localDateSchema, type LocalDate } from "../schemas";
import { addDays, formatDate } from "../time/zonedTime";

export const DATE_ORDERS = ["dmy", "mdy", "ymd"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a text means under each order of day, month and year. Null where it is no date in that order. */
export type DateReadings = Record<DateOrder, LocalDate | null>;

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(" ");
const EXCEL_EPOCH = "1899-12-30";
const EXCEL_SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const TIME_SUFFIX_PATTERN = /[t ]\d{1,2}:\d\d.*$/;
const FILLER_WORD_PATTERN = /^(st|nd|rd|th|of|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;

/** A two-digit `year` is in this century, since the date is a child's birth date. */
function buildDate(year = "", month = "", day = ""): LocalDate | null {
  const date = `${year.length === 2 ? "20" : ""}${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return v.is(localDateSchema, date) ? date : null;
}

function repeatReading(date: LocalDate | null): DateReadings {
  return { dmy: date, mdy: date, ymd: date };
}

function readNumbers([first = "", second = "", third = ""]: string[]): DateReadings {
  if (first.length === 4) return repeatReading(buildDate(first, second, third));
  return {
    dmy: buildDate(third, second, first),
    mdy: buildDate(third, first, second),
    ymd: buildDate(first, second, third),
  };
}

function readWithMonthName(monthName: string, [first = "", second = ""]: string[]): LocalDate | null {
  const month = MONTH_NAMES.findIndex((name) => monthName.length >= 3 && name.startsWith(monthName)) + 1;
  return first.length === 4 ? buildDate(first, `${month}`, second) : buildDate(second, `${month}`, first);
}

/** Reads `2023-04-15`, `15.4.23`, `4/15/2023 0:00`, `15-Apr-23`, `April 15th, 2023`, `20230415` or `45031`. */
export function listDateReadings(text: string): DateReadings {
  const dateText = text.normalize("NFKC").toLowerCase().replace(TIME_SUFFIX_PATTERN, "");
  if (EXCEL_SERIAL_PATTERN.test(dateText)) return repeatReading(addDays(EXCEL_EPOCH, parseInt(dateText, 10)));

  const numbers = dateText.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3").match(/\d+/g) ?? [];
  const [word, ...otherWords] = (dateText.match(/[a-z]+/g) ?? []).filter(
    (part) => !FILLER_WORD_PATTERN.test(part),
  );
  if (word === undefined) return numbers.length === 3 ? readNumbers(numbers) : repeatReading(null);
  return repeatReading(
    numbers.length === 2 && otherWords.length === 0 ? readWithMonthName(word, numbers) : null,
  );
}

export function formatBirthDate(date: LocalDate): string {
  return formatDate(date, "d LLL yyyy");
}
