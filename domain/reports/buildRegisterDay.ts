import {
  getAttendedMinutes,
  listVisits,
  type AttendanceDay,
  type HistoryLine,
} from "../attendance/attendanceDay";
import { isDepartureMissing } from "../attendance/attendanceFlags";
import type { LocalDate } from "../schemas";
import { getTimeInZone } from "../time/zonedTime";
import type { RegisterCell, RegisterDay, RegisterMark } from "./register";
import type { ReportContext } from "./reportContext";
import { formatDateTimeInZone } from "./reportText";

const ABSENCE_INTENTS = ["markAbsent", "planAbsence"];
const RECORDING_INTENTS = ["arrive", "comeBack", "depart", ...ABSENCE_INTENTS];
/** These leave the status and the times alone, so the register omits them. */
const NOTE_INTENTS = ["setPickupNote", "logCall"];

/** The midnight job applies a planned absence without a history line. */
const PLANNED_ABSENCE_RECORDER = "Office (planned)";

function getRegisterMark(day: AttendanceDay, today: LocalDate): RegisterMark {
  if (day.arrivedAt) return isDepartureMissing(day, today) ? "departureMissing" : "attended";
  if (!day.booked) return "notBooked";
  if (day.status === "absent") return "absent";
  return day.date < today ? "notRecorded" : "notYetArrived";
}

export function buildRegisterCell(day: AttendanceDay, today: LocalDate): RegisterCell {
  return { mark: getRegisterMark(day, today), minutes: getAttendedMinutes(day) };
}

/** Anything but a first recording: a typed time, an undo, a cleared absence or a changed absence reason. */
function isCorrection(line: HistoryLine, previousLine: HistoryLine | undefined): boolean {
  const changesReason = [line, previousLine].every((each) => each && ABSENCE_INTENTS.includes(each.intent));
  return changesReason || !RECORDING_INTENTS.includes(line.intent);
}

export function buildRegisterDay(day: AttendanceDay, context: ReportContext): RegisterDay {
  const { timezone, today, getStaffName } = context;
  const lines = day.history.filter((line) => !NOTE_INTENTS.includes(line.intent));
  const corrections = lines.filter((line, index) => isCorrection(line, lines[index - 1]));
  const recordings = lines.filter((line) => !corrections.includes(line));
  // A day that was typed in afterwards has corrections only.
  const recorderIds = new Set((recordings.length > 0 ? recordings : corrections).map((line) => line.by));
  const isPlannedAbsence = day.status === "absent" && lines.length === 0;

  return {
    ...buildRegisterCell(day, today),
    date: day.date,
    visits: listVisits(day).map(({ arrivedAt, departedAt, collectedBy }) => ({
      arrival: getTimeInZone(arrivedAt, timezone),
      departure: departedAt && getTimeInZone(departedAt, timezone),
      collectedBy,
    })),
    absenceReason: day.absenceReason,
    recorderNames: isPlannedAbsence ? [PLANNED_ABSENCE_RECORDER] : [...recorderIds].map(getStaffName),
    corrections: corrections.map(
      ({ change, by, at }) => `${change} (${getStaffName(by)}, ${formatDateTimeInZone(at, timezone)})`,
    ),
  };
}
