import { formatCount } from "../text";
import { formatBirthDate, listDateReadings, type DateOrder } from "./dateText";
import { createQuestion, type Answers, type Question } from "./importPreview";
import type { Roster } from "./readRoster";
import { countRows, type RosterSheet } from "./rosterSheets";

export const DATE_ORDER_QUESTION_ID = "dateOrder";
export const INCLUDE_SHEET_ANSWER = "include";

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dmy: "Day first",
  mdy: "Month first",
  ymd: "Year first",
};

/** A sheet of staff or of last year's children has the same headings as a roster. */
export function createSheetQuestion(sheet: RosterSheet, answers: Answers): Question {
  const fields = {
    id: `sheet:${sheet.name}`,
    title: `Import the sheet “${sheet.name}”?`,
    explanation: `It has ${formatCount(countRows(sheet), "row")} of names.`,
    options: [
      { value: INCLUDE_SHEET_ANSWER, label: "Import it", detail: "These are children who attend." },
      { value: "skip", label: "Leave it out", detail: "It lists staff, leavers or a waiting list." },
    ],
  };
  return createQuestion(fields, answers);
}

export function createDateOrderQuestion(
  { exampleText, orders }: NonNullable<Roster["dateAmbiguity"]>,
  answers: Answers,
): Question {
  const readings = listDateReadings(exampleText);
  const fields = {
    id: DATE_ORDER_QUESTION_ID,
    title: `Which date is ${exampleText}?`,
    explanation:
      "The birth dates in this file can be read in more than one way. Your answer applies to them all.",
    options: orders.flatMap((order) => {
      const date = readings[order];
      return date ? { value: order, label: formatBirthDate(date), detail: DATE_ORDER_LABELS[order] } : [];
    }),
  };
  return createQuestion(fields, answers);
}
