import {
  readDrillLogOperation,
  readNotebookOperation,
  readRegisterOperation,
  readSleepLogOperation,
  REPORT_TIMEOUT_MS,
} from "../../../domain/reports/operations";
import { createEndpoint, defineHandler } from "../endpoint";
import { readDrillLog } from "./readDrillLog";
import { readNotebook } from "./readNotebook";
import { readRegister } from "./readRegister";
import { readSleepLog } from "./readSleepLog";

/** Reports are built here, beside the database, so that a device downloads their rows and not every document. */
export function createReportFunctions() {
  const handlers = [
    defineHandler(readRegisterOperation, "admin", readRegister),
    defineHandler(readNotebookOperation, "admin", readNotebook),
    defineHandler(readSleepLogOperation, "admin", readSleepLog),
    defineHandler(readDrillLogOperation, "admin", readDrillLog),
  ];
  // A report at the size limit holds all of its documents in memory, so an instance serves few at once.
  return {
    reports: createEndpoint(handlers, {
      memory: "1GiB",
      concurrency: 2,
      timeoutSeconds: REPORT_TIMEOUT_MS / 1000,
    }),
  };
}
