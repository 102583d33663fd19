import { formatCsv } from "../reports/csv";

/** The template's columns, each with an example of what it takes. */
export const TEMPLATE_COLUMNS = [
  { heading: "Child", example: "Amara Okoye" },
  { heading: "Class", example: "Robins" },
  { heading: "Birth date", example: "15 Apr 2023" },
  { heading: "Allergies", example: "egg, peanuts" },
  { heading: "Days", example: "Mon-Fri" },
  { heading: "Arrival", example: "8:30" },
  { heading: "Departure", example: "5 pm" },
  { heading: "Guardian 1", example: "Ada Okoye" },
  { heading: "Guardian 1 phone", example: "020 7946 0123" },
  { heading: "Guardian 2", example: "Obi Okoye" },
  { heading: "Guardian 2 phone", example: "+1 202 555 0101" },
];

/** Headings only: an example row that was left in would be imported as a child. */
export function formatTemplateCsv(): string {
  return formatCsv([TEMPLATE_COLUMNS.map(({ heading }) => heading)]);
}
