import { buildDrillLogRows, type DrillLogRow } from "../../../domain/reports/drillLog";
import type { Report } from "../../../domain/reports/operations";
import { FACILITY_SCOPE, type ReportFilter } from "../../../domain/reports/reportFilter";
import { rollCallSchema } from "../../../domain/safety/rollCall";
import type { OperationContext } from "../endpoint";
import { buildReportQuery, readReportContext, readReportDocuments } from "./reportQueries";

/** One roll call can list every child of the facility. */
const MAX_ROLL_CALLS = 2_000;

export async function readDrillLog(
  { range, scope }: ReportFilter,
  operationContext: OperationContext,
): Promise<Report<DrillLogRow>> {
  const query = buildReportQuery(operationContext.facilityId, "rollCalls", { range, scope: FACILITY_SCOPE });
  const [{ documents, malformedIds }, context] = await Promise.all([
    readReportDocuments(rollCallSchema, query, MAX_ROLL_CALLS),
    readReportContext(operationContext),
  ]);
  return { rows: buildDrillLogRows(documents, scope.classId, context), malformedIds };
}
