import { useMemo } from "react";
import { useSession } from "../../contexts/SessionContext";
import { applyAttendanceAction } from "../../domain/attendance/applyAttendanceAction";
import {
  createAttendanceAction,
  type AttendanceAction,
  type AttendanceIntent,
} from "../../domain/attendance/attendanceAction";
import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import type { AttendanceRow } from "../../domain/attendance/attendanceRows";
import { describeAttendanceAction } from "../../domain/attendance/describeAttendanceAction";
import {
  buildArrivalIntent,
  buildCorrectionIntent,
  buildDepartureIntent,
  buildUndoIntent,
} from "../../domain/attendance/intents";
import type { Outcome } from "../../domain/outcome";
import type { ActionStamp } from "../../domain/queue/actionBase";
import type { ActionQueue } from "../../stores/actionQueue";
import { presentToast } from "../../stores/toastStore";
import { playHapticTick } from "../../utils/haptics";
import { useActionStamp } from "../useQueue";

function createAttendanceActions(queue: ActionQueue, createStamp: () => ActionStamp) {
  function getLabel(day: AttendanceDay, action: AttendanceAction): string {
    return `${day.childName}: ${describeAttendanceAction(action)}`;
  }

  /** Queues `intent` only if the rule accepts it on `day`, so that a form can show a refusal at once. */
  function recordIntent(
    day: AttendanceDay,
    intent: AttendanceIntent,
    stamp = createStamp(),
  ): Outcome<AttendanceDay> {
    const action = createAttendanceAction(stamp, day, intent);
    const outcome = applyAttendanceAction(day, action);
    if (outcome.status === "accepted") queue.enqueueAction(action, getLabel(day, action));
    return outcome;
  }

  function undoLatestStamp(day: AttendanceDay, restoredAbsenceReason: string | null = null): void {
    const intent = buildUndoIntent(day, restoredAbsenceReason);
    if (intent) recordIntent(day, intent);
  }

  function recordStamp({ name, ownDay }: AttendanceRow, intent: AttendanceIntent): void {
    const outcome = recordIntent(ownDay, intent);
    if (outcome.status === "refused") presentToast({ message: outcome.refusal.message, tone: "danger" });
    if (outcome.status !== "accepted") return;
    const isDeparture = intent.type === "depart";
    const undoStamp = () => {
      undoLatestStamp(outcome.value, ownDay.absenceReason);
      // The toast covers tiles, so a tap meant for one of them can press Undo. That must not go unnoticed.
      presentToast({
        message: `${isDeparture ? "Departure" : "Arrival"} of ${name} undone`,
        tone: "warning",
      });
    };
    playHapticTick();
    presentToast({
      message: `${name} ${isDeparture ? "departed" : "arrived"}`,
      tone: isDeparture ? "info" : "success",
      action: { label: "Undo", onPress: undoStamp },
    });
  }

  return {
    recordIntent,
    undoLatestStamp,
    discardAction: queue.discardAction,
    stampArrival: (row: AttendanceRow) => recordStamp(row, buildArrivalIntent(row.ownDay)),
    stampDeparture: (row: AttendanceRow, collectedBy: string | null) =>
      recordStamp(row, buildDepartureIntent(row.ownDay, collectedBy)),

    /** Overrides a colleague's value with that of the user's conflicting `action`. */
    applyAsCorrection({ ownDay }: AttendanceRow, action: AttendanceAction): void {
      // If `ownDay` holds the action, the colleague's value has since been removed and nothing is left to override.
      if (ownDay.history.some((line) => line.id === action.id)) return queue.retryAction(action.id);
      const correction = { ...action, at: createStamp().at, intent: buildCorrectionIntent(ownDay, action) };
      queue.reviseAction(correction, getLabel(ownDay, correction));
    },

    /** Records, under the user's name and with the original times, what a colleague left unsynced on this device. */
    adoptWaitingActions({ ownDay, waitingItems }: AttendanceRow): void {
      let day = ownDay;
      for (const { action } of waitingItems) {
        // With its id in the history, the colleague's action is skipped from now on, even after an undo.
        const stamp = { ...createStamp(), id: action.id };
        const outcome = recordIntent(day, buildCorrectionIntent(day, action), stamp);
        if (outcome.status === "accepted") day = outcome.value;
        if (outcome.status === "refused") presentToast({ message: outcome.refusal.message, tone: "danger" });
      }
    },
  };
}

export function useAttendanceActions() {
  const { queue } = useSession();
  const createStamp = useActionStamp();
  return useMemo(() => createAttendanceActions(queue, createStamp), [queue, createStamp]);
}
