import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { formatDateRange } from "../../../domain/reports/dateRange";
import type { Report } from "../../../domain/reports/operations";
import type { RegisterRow } from "../../../domain/reports/register";
import { formatRegisterDaysCsv, formatRegisterGridCsv } from "../../../domain/reports/registerCsv";
import type { ReportFilter } from "../../../domain/reports/reportFilter";
import { useExport } from "../../../hooks/reports/useExport";
import { useRegisterExport } from "../../../hooks/reports/useRegisterExport";
import type { ReportHeading } from "../../../hooks/reports/useReportHeading";
import { saveTextFile } from "../../../utils/saveTextFile";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { ErrorBanner } from "../../ui/ErrorBanner";
import { Field } from "../../ui/Field";
import { RadioGroup } from "../../ui/RadioGroup";
import { Sheet } from "../../ui/Sheet";
import { buildRegisterDocument } from "../print/registerDocument";
import { PrintButton } from "../PrintButton";

const CONTENT_OPTIONS = [
  { value: true, label: "Every day" },
  { value: false, label: "Grid only" },
];
const EVERY_DAY_HINT =
  "A line for each child and day: visits, hours, absence reason, recorder and corrections. On paper, a month takes about a page a child.";
const GRID_ONLY_HINT = "A line for each child and a column for each day, with totals.";

export interface RegisterExportProps {
  heading: ReportHeading;
  filter: ReportFilter;
  register: Report<RegisterRow>;
}

/** It stays open behind the system's dialog, because iOS cannot present one while a sheet is closing. */
export function RegisterExportSheet({
  heading,
  filter,
  register,
  onClose,
}: RegisterExportProps & { onClose(): void }) {
  const { includesDays, setIncludesDays, getRegister, exportBlocker, printBlocker } = useRegisterExport(
    filter,
    register,
  );
  const { isExporting, exportError, startExport } = useExport();

  async function saveCsv() {
    const { rows } = await getRegister();
    const text = includesDays ? formatRegisterDaysCsv(rows) : formatRegisterGridCsv(rows, filter.range);
    await saveTextFile({ name: `${heading.fileName}.csv`, mimeType: "text/csv", text });
  }

  const buttons = (
    <>
      <PrintButton
        blocker={printBlocker}
        buildDocument={async () => buildRegisterDocument(heading, await getRegister(), { includesDays })}
      />
      <ErrorBanner message={exportError} />
      <Button
        label="Save as CSV for Excel"
        variant="secondary"
        icon={FileSpreadsheet}
        disabled={exportBlocker !== null}
        isBusy={isExporting}
        onPress={() => startExport(saveCsv)}
      />
    </>
  );
  return (
    <Sheet title="Print or export" onClose={onClose} footer={buttons}>
      <AppText color="secondaryText">
        {heading.scopeName}, {formatDateRange(filter.range)}
      </AppText>
      <Field label="Include" hint={includesDays ? EVERY_DAY_HINT : GRID_ONLY_HINT}>
        <RadioGroup
          label="Include"
          options={CONTENT_OPTIONS}
          value={includesDays}
          onChange={setIncludesDays}
        />
      </Field>
    </Sheet>
  );
}
