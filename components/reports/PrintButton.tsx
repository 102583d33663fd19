import Printer from "lucide-react-native/icons/printer";
import type { PrintDocument } from "../../domain/reports/html";
import { useExport } from "../../hooks/reports/useExport";
import { printDocument } from "../../utils/printDocument";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/ErrorBanner";

interface PrintButtonProps {
  buildDocument(): PrintDocument | Promise<PrintDocument>;
  /** Why the report cannot be printed. It disables the button. */
  blocker?: string | null;
}

export function PrintButton({ buildDocument, blocker = null }: PrintButtonProps) {
  const { isExporting, exportError, startExport } = useExport();
  return (
    <>
      {blocker !== null && <Banner tone="neutral" message={blocker} />}
      <ErrorBanner message={exportError} />
      <Button
        label="Print or save as PDF"
        icon={Printer}
        disabled={blocker !== null}
        isBusy={isExporting}
        onPress={() => startExport(async () => printDocument(await buildDocument()))}
      />
    </>
  );
}
