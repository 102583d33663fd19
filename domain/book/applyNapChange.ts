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

/** The stored row for the sleep that `nap` began: `nap` itself, or a colleague's duplicate of it. */
function findStoredNap(naps: readonly Nap[], nap: Nap): Nap | undefined {
  const overlappingNap = findOverlappingNap(naps, nap);
  const duplicate =
    overlappingNap && isWithinTolerance(overlappingNap.start, nap.start) ? overlappingNap : undefined;
  return naps.find(({ id }) => id === nap.id) ?? duplicate;
}

function storeNap(naps: readonly Nap[], before: Nap | null, after: Nap): Outcome<Nap[]> {
  const outcome = applyRowChange(naps, { before, after });
  if (outcome.status !== "accepted") return outcome;
  const nap = outcome.value.find(({ id }) => id === after.id) ?? after;
  if (nap.end !== null && nap.end < nap.start)
    return refuseChange("The end must come after the start. For the afternoon, type 14:15 or 2:15 pm.");
  const overlappingNap = findOverlappingNap(outcome.value, nap);
  if (overlappingNap) return refuseChange(`This overlaps another nap: ${formatNap(overlappingNap)}.`);
  return acceptChange(outcome.value.sort((first, second) => first.start.localeCompare(second.start)));
}

function endNap(naps: readonly Nap[], openNap: Nap, end: TimeOfDay): Outcome<Nap[]> {
  const nap = findStoredNap(naps, openNap);
  // A start that synced after a colleague's later nap was refused or taken for a duplicate. With its end, it fits.
  if (!nap || (nap.id !== openNap.id && end < nap.start)) return storeNap(naps, null, { ...openNap, end });
  if (nap.end !== null && isWithinTolerance(nap.end, end)) return skipChange();
  return storeNap(naps, { ...nap, end: null }, { ...nap, end });
}

export function applyNapChange(naps: readonly Nap[], change: ValueChange<Nap>): Outcome<Nap[]> {
  const { before, after } = change;
  if (!after) return applyRowChange(naps, change);
  if (!before && after.end === null && findStoredNap(naps, after)) return skipChange();
  if (before?.end === null && before.start === after.start && after.end !== null)
    return endNap(naps, before, after.end);
  return storeNap(naps, before, after);
}
