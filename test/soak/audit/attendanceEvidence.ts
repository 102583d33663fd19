import { isDeepStrictEqual } from "node:util";
import { applyAttendanceAction } from "../../../domain/attendance/applyAttendanceAction";
import { isSameInstant, type Evidence } from "./verdict";

const BLANK_FIELDS = {
  status: "expected",
  arrivedAt: null,
  departedAt: null,
  collectedBy: null,
  earlierVisits: [],
  absenceReason: null,
  pickupNote: null,
  history: [],
};

/** `storedDay` as of its first `revision` history lines, computed from the ledger's actions. */
function rebuildDay(storedDay, revision: number, ledger) {
  return storedDay.history.slice(0, revision).reduce(
    (day, { id }) => {
      const item = ledger.itemsById.get(id);
      return (item && applyAttendanceAction(day, item.action).value) ?? day;
    },
    { ...storedDay, ...BLANK_FIELDS },
  );
}

export function findAttendanceEvidence({ action, sync }, { attendance }, ledger): Evidence {
  const day = attendance.find(({ id }) => id === action.documentId);
  // A history line proves nothing if the day's fields do not follow from the history.
  if (
    !day ||
    !isDeepStrictEqual({ ...rebuildDay(day, day.history.length, ledger), history: day.history }, day)
  )
    return { copyCount: 0 };
  const lines = day.history.filter(
    ({ id, by, at }) => id === action.id && by === action.authorId && isSameInstant(at, action.at),
  );
  if (lines.length > 0 || sync.status !== "committed") return { copyCount: lines.length };
  return {
    copyCount: 0,
    isNoOp: applyAttendanceAction(rebuildDay(day, sync.revision, ledger), action).status === "skipped",
  };
}
