import * as v from "valibot";
import { defineOperation } from "../operation";
import { idSchema } from "../schemas";
import { dateRangeSchema } from "./dateRange";
import { drillLogRowSchema } from "./drillLog";
import { notebookDaySchema } from "./notebook";
import { registerRowSchema } from "./register";
import { reportFilterSchema } from "./reportFilter";
import { sleepLogRowSchema } from "./sleepLogRow";

/** Covers a cold start, reading a report at the size limit and downloading it on poor Wi-Fi. */
export const REPORT_TIMEOUT_MS = 120_000;

export interface Report<TRow> {
  rows: TRow[];
  /** Ids of documents that failed their schema and are left out of `rows`. */
  malformedIds: string[];
}

function defineReport<TInput extends v.GenericSchema, TRow extends v.GenericSchema>(
  name: string,
  input: TInput,
  rowSchema: TRow,
) {
  const output = v.object({ rows: v.array(rowSchema), malformedIds: v.array(v.string()) });
  return defineOperation("reports", name, input, output);
}

/** The grid alone is a fraction of the size, so each day's details are sent only with `includesDays`. */
export const readRegisterOperation = defineReport(
  "readRegister",
  v.object({ ...reportFilterSchema.entries, includesDays: v.boolean() }),
  registerRowSchema,
);

export const readNotebookOperation = defineReport(
  "readNotebook",
  v.object({ range: dateRangeSchema, childId: idSchema }),
  notebookDaySchema,
);

export const readSleepLogOperation = defineReport("readSleepLog", reportFilterSchema, sleepLogRowSchema);

export const readDrillLogOperation = defineReport("readDrillLog", reportFilterSchema, drillLogRowSchema);
