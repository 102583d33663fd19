import { acceptChange, refuseChange, skipChange, type Outcome } from "../outcome";
import type { TimeOfDay } from "../schemas";
import { applyRowChange } from "./applyRowChange";
import type { ValueChange } from "./entryChange";
import type { Nap } from "./entryRecord";
import { formatNap } from "./entryText";

/** Two teachers who log a child falling asleep, or waking, this close together saw the same event. */
const DUPLICATE_TOLERANCE_MINUTES = 5;
const END_OF_DAY = "24:00";

function getMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function isWithinTolerance(first: TimeOfDay, second: TimeOfDay): boolean {
  return Math.abs(getMinuteOfDay(first) - getMinuteOfDay(second)) <= DUPLICATE_TOLERANCE_MINUTES;
}

function findOverlappingNap(naps: readonly Nap[], nap: Nap): Nap | undefined {
  return naps.find(
    (other) =>
      other.id !== nap.id && other.start < (nap.end ?? END_OF_DAY) && nap.start < (other.end ?? END_OF_DAY),
  );
}

/** A colleague's row for the same sleep as `nap`, which is in progress and is not in `naps` itself. */
function findDuplicateNap(naps: readonly Nap[], nap: Nap): Nap | undefined {
  if (nap.end !== null || naps.some(({ id }) => id === nap.id)) return undefined;
  const other = findOverlappingNap(naps, nap);
  return other && isWithinTolerance(other.start, nap.start) ? other : undefined;
}

export function applyNapChange(naps: readonly Nap[], change: ValueChange<Nap>): Outcome<Nap[]> {
  const { before, after } = change;
  if (!after) return applyRowChange(naps, change);

  const duplicate = findDuplicateNap(naps, before ?? after);
  if (duplicate && isWithinTolerance(duplicate.start, after.start)) {
    if (after.end === null || (duplicate.end !== null && isWithinTolerance(duplicate.end, after.end)))
      return skipChange();
    return applyNapChange(naps, {
      before: { ...duplicate, end: null },
      after: { ...duplicate, end: after.end },
    });
  }

  const outcome = applyRowChange(naps, change);
  if (outcome.status !== "accepted") return outcome;
  const nap = outcome.value.find(({ id }) => id === after.id) ?? after;
  if (nap.end !== null && nap.end < nap.start)
    return refuseChange("The end must come after the start. For the afternoon, type 14:15 or 2:15 pm.");
  const overlappingNap = findOverlappingNap(outcome.value, nap);
  if (overlappingNap) return refuseChange(`This overlaps another nap: ${formatNap(overlappingNap)}.`);
  return acceptChange(outcome.value.sort((first, second) => first.start.localeCompare(second.start)));
}
