import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import { findOpenNap } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { useNapActions } from "../../hooks/sleep/useNapActions";
import { useTapLock } from "../../hooks/useTapLock";
import { ActionTile } from "../room/ActionTile";

/** A double tap must not read as waking and falling asleep again. */
const TAP_LOCK_MS = 1_000;

/** Ends the child's nap now, or starts one if they are awake. */
export function NapButton({ row }: { row: EntryRow }) {
  const { startNaps, endNaps } = useNapActions();
  const isAsleep = findOpenNap(row.record) !== undefined;
  const isLocked = useTapLock(row.day.childId, isAsleep, TAP_LOCK_MS);
  const label = isAsleep ? "End nap" : "Start nap";

  function toggleNap(): void {
    if (isLocked()) return;
    if (isAsleep) endNaps([row]);
    else startNaps([row]);
  }

  return (
    <ActionTile
      icon={isAsleep ? Sun : Moon}
      label={label}
      aria-label={`${label} for ${row.name}`}
      onPress={toggleNap}
    />
  );
}
