import * as v from "valibot";
import { countRollCall, isChildMissing, type RollCall } from "../safety/rollCall";
import { sortByName } from "../text";
import { formatDuration, formatTimeInZone } from "../time/timeText";
import { getClassName, type ReportContext } from "./reportContext";

/** One roll call, as text. */
export const drillLogRowSchema = v.object({
  id: v.string(),
  date: v.string(),
  timeText: v.string(),
  durationText: v.string(),
  scopeName: v.string(),
  authorName: v.string(),
  note: v.string(),
  /** "11 of 12 seen". */
  resultText: v.string(),
  /** True only when it was finished, every class was listed and nobody was missing. */
  isComplete: v.boolean(),
  /** Who was not seen, and which classes were not listed. */
  remarks: v.array(v.string()),
});
export type DrillLogRow = v.InferOutput<typeof drillLogRowSchema>;

const SECONDS_PER_MINUTE = 60;

/** A drill takes a minute or two, so its seconds matter: "45 s" or "2 min 15 s". */
function formatElapsedTime(start: Date, end: Date): string {
  const totalSeconds = Math.round((end.getTime() - start.getTime()) / 1000);
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 || minutes >= 60 ? formatDuration(minutes) : `${minutes} min ${seconds} s`;
}

function listRemarks({ children, unlistedClassIds }: RollCall, context: ReportContext): string[] {
  const missingChildren = sortByName(children.filter(isChildMissing));
  const listMissingNames = (presence: "present" | "unknown") =>
    missingChildren.filter((child) => child.presence === presence).map((child) => child.name);
  const namesByLabel = {
    "Not seen": listMissingNames("present"),
    "Not seen, attendance unknown": listMissingNames("unknown"),
    "Classes not on the list": unlistedClassIds.map((classId) => getClassName(context, classId)),
  };
  return Object.entries(namesByLabel)
    .filter(([, names]) => names.length > 0)
    .map(([label, names]) => `${label}: ${names.join(", ")}`);
}

function buildRow(rollCall: RollCall, context: ReportContext): DrillLogRow {
  const { id, date, classId, startedAt, finishedAt, note } = rollCall;
  const { seenCount, totalCount } = countRollCall(rollCall.children);
  const remarks = listRemarks(rollCall, context);
  return {
    id,
    date,
    timeText: formatTimeInZone(startedAt, context.timezone),
    durationText: finishedAt ? formatElapsedTime(startedAt, finishedAt) : "Not finished",
    scopeName: classId ? getClassName(context, classId) : "Whole facility",
    authorName: context.getStaffName(rollCall.authorId),
    note,
    resultText: `${seenCount} of ${totalCount} seen`,
    isComplete: finishedAt !== null && remarks.length === 0,
    remarks,
  };
}

/** Newest first. The log of one class includes the roll calls of the whole facility, in which it took part. */
export function buildDrillLogRows(
  rollCalls: readonly RollCall[],
  classId: string | null,
  context: ReportContext,
): DrillLogRow[] {
  return rollCalls
    .filter((rollCall) => classId === null || rollCall.classId === null || rollCall.classId === classId)
    .sort((first, second) => second.startedAt.getTime() - first.startedAt.getTime())
    .map((rollCall) => buildRow(rollCall, context));
}
