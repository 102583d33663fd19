import { useState } from "react";
import { describeError } from "../../lib/firebase/errors";

/** Tracks a print or a file export, so that its button can show progress and failure. */
export function useExport() {
  const [isExporting, setIsExporting] = useState(false);
  const [exportError, setExportError] = useState<string | null>(null);

  function startExport(runExport: () => Promise<void>): void {
    setIsExporting(true);
    setExportError(null);
    runExport()
      .catch((error: unknown) => setExportError(describeError(error)))
      .finally(() => setIsExporting(false));
  }

  return { isExporting, exportError, startExport };
}
