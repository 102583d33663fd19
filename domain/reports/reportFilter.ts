import * as v from "valibot";
import { allowMissing, idSchema } from "../schemas";
import { dateRangeSchema, type DateRange } from "./dateRange";

/** With neither id, a report covers the whole facility. `childId` takes precedence over `classId`. */
export const reportScopeSchema = v.object({
  classId: allowMissing(idSchema),
  childId: allowMissing(idSchema),
});
export type ReportScope = v.InferOutput<typeof reportScopeSchema>;

export const FACILITY_SCOPE: ReportScope = { classId: null, childId: null };

export const reportFilterSchema = v.object({ range: dateRangeSchema, scope: reportScopeSchema });
export type ReportFilter = v.InferOutput<typeof reportFilterSchema>;

/** Reserved in a file name on Windows, or in the `file:` URL that a device shares. */
const RESERVED_CHARACTERS_PATTERN = /[\\/:*?"<>|#%[\]{}^`\s]+/g;
const MAX_SCOPE_NAME_LENGTH = 40;

/** "Register Robins 2027-01-01 to 2027-01-31", without an extension. */
export function buildReportFileName(title: string, scopeName: string, { from, to }: DateRange): string {
  const shortScopeName = Array.from(scopeName).slice(0, MAX_SCOPE_NAME_LENGTH).join("");
  const dates = from === to ? from : `${from} to ${to}`;
  return `${title} ${shortScopeName} ${dates}`.replace(RESERVED_CHARACTERS_PATTERN, " ");
}
