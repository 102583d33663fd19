import { dailyEntrySchema } from "../../../domain/book/dailyEntry";
import { parentEntrySchema } from "../../../domain/book/parentEntry";
import type { DateRange } from "../../../domain/reports/dateRange";
import { buildNotebookDays, type NotebookDay } from "../../../domain/reports/notebook";
import type { Report } from "../../../domain/reports/operations";
import type { OperationContext } from "../endpoint";
import { buildReportQuery, readReportContext, readReportDocuments } from "./reportQueries";

export async function readNotebook(
  { range, childId }: { range: DateRange; childId: string },
  operationContext: OperationContext,
): Promise<Report<NotebookDay>> {
  const { facilityId } = operationContext;
  const filter = { range, scope: { classId: null, childId } };
  const [entries, parentEntries, context] = await Promise.all([
    readReportDocuments(dailyEntrySchema, buildReportQuery(facilityId, "dailyEntries", filter)),
    readReportDocuments(parentEntrySchema, buildReportQuery(facilityId, "parentEntries", filter)),
    readReportContext(operationContext),
  ]);
  return {
    rows: buildNotebookDays(entries.documents, parentEntries.documents, context),
    malformedIds: [...entries.malformedIds, ...parentEntries.malformedIds],
  };
}
