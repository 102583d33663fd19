import { attendanceDaySchema } from "../../../domain/attendance/attendanceDay";
import { buildRegisterRows } from "../../../domain/reports/buildRegisterRows";
import type { Report } from "../../../domain/reports/operations";
import type { RegisterRow } from "../../../domain/reports/register";
import type { ReportFilter } from "../../../domain/reports/reportFilter";
import type { OperationContext } from "../endpoint";
import { buildReportQuery, readChildrenById, readReportContext, readReportDocuments } from "./reportQueries";

export async function readRegister(
  { includesDays, ...filter }: ReportFilter & { includesDays: boolean },
  operationContext: OperationContext,
): Promise<Report<RegisterRow>> {
  const { facilityId } = operationContext;
  const [{ documents: days, malformedIds }, context] = await Promise.all([
    readReportDocuments(attendanceDaySchema, buildReportQuery(facilityId, "attendance", filter)),
    readReportContext(operationContext),
  ]);
  const childIds = days.map((day) => day.childId);
  const childrenById = await readChildrenById(facilityId, childIds);
  const rows = buildRegisterRows({ range: filter.range, days, childrenById, includesDays }, context);
  return { rows, malformedIds };
}
