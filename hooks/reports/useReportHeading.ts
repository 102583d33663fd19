import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { DateRange } from "../../domain/reports/dateRange";
import { buildReportFileName, type ReportFilter, type ReportScope } from "../../domain/reports/reportFilter";
import { formatDateTimeInZone } from "../../domain/reports/reportText";
import { getChildSource } from "../../lib/office/sources";
import { getLoadedData } from "../../stores/loadState";
import { useLiveDocument } from "../useLiveDocuments";
import { useNow } from "../useNow";

export const FACILITY_SCOPE_NAME = "All classes";

/** What names a report on screen, on paper and as a file. */
export interface ReportHeading {
  title: string;
  facilityName: string;
  scopeName: string;
  range: DateRange;
  fileName: string;
  printNote: string;
}

function useScopeName({ classId, childId }: ReportScope): string {
  const { classes } = useWorkspace();
  const child = getLoadedData(useLiveDocument(childId ? getChildSource(childId) : null));
  if (childId) return child?.name ?? "One child";
  if (classId) return classes.find(({ id }) => id === classId)?.name ?? "One class";
  return FACILITY_SCOPE_NAME;
}

export function useReportHeading(title: string, { range, scope }: ReportFilter): ReportHeading {
  const { facility, user } = useWorkspace();
  const now = useNow();
  const scopeName = useScopeName(scope);
  return {
    title,
    facilityName: facility.name,
    scopeName,
    range,
    fileName: buildReportFileName(title, scopeName, range),
    printNote: `Printed ${formatDateTimeInZone(now, facility.timezone)} by ${user.displayName}`,
  };
}
