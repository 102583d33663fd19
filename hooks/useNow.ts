import { useMemo, useSyncExternalStore } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useWorkspace } from "../contexts/WorkspaceContext";
import type { LocalDate } from "../domain/schemas";
import { getDateInZone, MINUTE_MS } from "../domain/time/zonedTime";

// Polling, unlike a timer set for the next minute, survives suspension in the background and clock corrections.
const POLL_INTERVAL_MS = 1_000;

export function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The start of the current minute. For display only: an action takes its time from `useActionStamp`. */
export function useNow(): Date {
  const { clock } = useServices();
  const minuteIndex = useSyncExternalStore(subscribeToTicks, () =>
    Math.floor(clock.getNow().getTime() / MINUTE_MS),
  );
  return useMemo(() => new Date(minuteIndex * MINUTE_MS), [minuteIndex]);
}

/** The facility's date. It moves on at the facility's midnight. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  const { timezone } = useWorkspace().facility;
  return useSyncExternalStore(subscribeToTicks, () => getDateInZone(clock.getNow(), timezone));
}
