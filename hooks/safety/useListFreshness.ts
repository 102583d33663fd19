import { useState } from "react";
import { getMinutesBetween } from "../../domain/time/zonedTime";
import type { LoadState } from "../../stores/loadState";
import { useIsOnline } from "../useIsOnline";
import { useNow } from "../useNow";

const STALE_AFTER_MINUTES = 5;

/** Staleness is judged as of mounting, so that losing Wi-Fi on the way outside adds no rows under a finger. */
export function useListFreshness(state: LoadState<unknown>) {
  const isOnline = useIsOnline();
  const [mountedAt] = useState(useNow());
  const [hasBeenLive, setHasBeenLive] = useState(false);
  const listSyncedAt = state.status === "ready" ? state.syncedAt : null;
  const isLive = isOnline && state.status === "ready" && state.isLive;
  if (isLive && !hasBeenLive) setHasBeenLive(true);
  const isOld = listSyncedAt === null || getMinutesBetween(listSyncedAt, mountedAt) > STALE_AFTER_MINUTES;
  return { listSyncedAt, isLive, isStale: isOld && !hasBeenLive };
}
