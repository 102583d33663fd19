import * as v from "valibot";
import { formatCount } from "../text";

/** A check that was made, or a run of consecutive checks that were missed. */
const sleepEventSchema = v.object({
  isMissed: v.boolean(),
  timeText: v.string(),
  /** The child's position, or how many checks were missed. */
  resultText: v.string(),
  checkerName: v.nullable(v.string()),
});
export type SleepEvent = v.InferOutput<typeof sleepEventSchema>;

/** One nap of one child, or the checks of that child on that date that belong to no nap. */
export const sleepLogRowSchema = v.object({
  id: v.string(),
  date: v.string(),
  classId: v.string(),
  className: v.string(),
  name: v.string(),
  napText: v.string(),
  events: v.array(sleepEventSchema),
  checkCount: v.number(),
  missedCount: v.number(),
});
export type SleepLogRow = v.InferOutput<typeof sleepLogRowSchema>;

export function countMissedChecks(rows: readonly SleepLogRow[]): number {
  return rows.reduce((total, row) => total + row.missedCount, 0);
}

/** "42 checks made, 3 missed". */
export function describeCheckCounts(rows: readonly SleepLogRow[]): string {
  const checkCount = rows.reduce((total, row) => total + row.checkCount, 0);
  return `${formatCount(checkCount, "check")} made, ${countMissedChecks(rows) || "none"} missed`;
}
