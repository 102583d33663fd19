import { useState } from "react";
import { useSession } from "../../contexts/SessionContext";
import { readRegisterOperation, REPORT_TIMEOUT_MS, type Report } from "../../domain/reports/operations";
import type { RegisterRow } from "../../domain/reports/register";
import { countRecordedDays } from "../../domain/reports/registerTotals";
import type { ReportFilter } from "../../domain/reports/reportFilter";
import { describePrintLimit } from "../../domain/reports/reportText";
import { callOperation } from "../../lib/firebase/callOperation";
import { useIsOnline } from "../useIsOnline";

/** The choice between exporting the grid that is on screen and exporting every day, which needs another request. */
export function useRegisterExport(filter: ReportFilter, shownRegister: Report<RegisterRow>) {
  const { client } = useSession();
  const isOnline = useIsOnline();
  const [includesDays, setIncludesDays] = useState(true);

  async function getRegister(): Promise<Report<RegisterRow>> {
    return includesDays
      ? callOperation(client, readRegisterOperation, { ...filter, includesDays }, REPORT_TIMEOUT_MS)
      : shownRegister;
  }

  const exportBlocker = includesDays && !isOnline ? "Exporting every day needs a connection." : null;
  const printLimit = includesDays ? describePrintLimit(countRecordedDays(shownRegister.rows)) : null;
  return {
    includesDays,
    setIncludesDays,
    getRegister,
    exportBlocker,
    printBlocker: exportBlocker ?? printLimit,
  };
}
