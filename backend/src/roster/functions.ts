import { confirmImportOperation, previewImportOperation } from "../../../domain/roster/operations";
import { IMPORT_TIMEOUT_SECONDS } from "../../../domain/roster/limits";
import { createEndpoint, defineHandler } from "../endpoint";

// Every function starts from the same entry point, and only this one needs the spreadsheet parsers.
const loadHandlers = () => import("./importRoster");

export function createRosterFunctions() {
  return {
    roster: createEndpoint(
      [
        defineHandler(previewImportOperation, "admin", async (request, context) =>
          (await loadHandlers()).previewImport(request, context),
        ),
        defineHandler(confirmImportOperation, "admin", async (request, context) =>
          (await loadHandlers()).confirmImport(request, context),
        ),
      ],
      // Parsing a workbook blocks the event loop and can take most of the memory.
      { memory: "1GiB", concurrency: 1, timeoutSeconds: IMPORT_TIMEOUT_SECONDS },
    ),
  };
}
