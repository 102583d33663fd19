import * as v from "valibot";
import { defineOperation } from "../operation";
import { idSchema } from "../schemas";

/** Creates today's missing attendance days for one class. */
export const createMissingDaysOperation = defineOperation(
  "attendance",
  "createMissingDays",
  v.object({ classId: idSchema }),
  v.null(),
);
