import * as v from "valibot";
import { attendanceDaySchema } from "../../../domain/attendance/attendanceDay";
import { dailyEntrySchema } from "../../../domain/book/dailyEntry";
import { lateAdditionSchema } from "../../../domain/book/lateAddition";
import { buildSleepLogRows } from "../../../domain/reports/buildSleepLogRows";
import type { Report } from "../../../domain/reports/operations";
import { FACILITY_SCOPE, type ReportFilter } from "../../../domain/reports/reportFilter";
import type { SleepLogRow } from "../../../domain/reports/sleepLogRow";
import { sleepCheckSchema } from "../../../domain/sleep/sleepCheck";
import type { OperationContext } from "../endpoint";
import { buildReportQuery, readChildrenById, readReportContext, readReportDocuments } from "./reportQueries";

/** Each entry yields about 1 KB of checks. This allows a month for 200 children. */
const MAX_SLEEP_LOG_ENTRIES = 5_000;

const departureSchema = v.pick(attendanceDaySchema, ["id", "date", "departedAt"]);

export async function readSleepLog(
  filter: ReportFilter,
  operationContext: OperationContext,
): Promise<Report<SleepLogRow>> {
  const { facilityId, now } = operationContext;
  // A child who changes class takes that day's entry along and leaves the checks behind, so every class's are read.
  const checksFilter = { ...filter, scope: FACILITY_SCOPE };
  const [entries, lateAdditions, checks, days, context] = await Promise.all([
    readReportDocuments(
      dailyEntrySchema,
      buildReportQuery(facilityId, "dailyEntries", filter),
      MAX_SLEEP_LOG_ENTRIES,
    ),
    readReportDocuments(lateAdditionSchema, buildReportQuery(facilityId, "lateAdditions", filter)),
    readReportDocuments(sleepCheckSchema, buildReportQuery(facilityId, "sleepChecks", checksFilter)),
    readReportDocuments(departureSchema, buildReportQuery(facilityId, "attendance", filter)),
    readReportContext(operationContext),
  ]);
  const observations = checks.documents.flatMap((check) => check.observations);
  const childIds = [...entries.documents, ...lateAdditions.documents, ...observations].map(
    ({ childId }) => childId,
  );
  const childrenById = await readChildrenById(facilityId, childIds);
  const sources = {
    scope: filter.scope,
    entries: entries.documents,
    lateAdditions: lateAdditions.documents,
    checks: checks.documents,
    days: days.documents,
    getChildName: (childId: string) => childrenById.get(childId)?.name ?? "Former child",
    now,
  };
  return {
    rows: buildSleepLogRows(sources, context),
    malformedIds: [entries, lateAdditions, checks].flatMap((result) => result.malformedIds),
  };
}
