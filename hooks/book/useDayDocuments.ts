import type { LocalDate } from "../../domain/schemas";
import type { DataSource, StoredDocument } from "../../lib/firebase/dataSource";
import type { LoadState } from "../../stores/loadState";
import { useHasElapsed } from "../useHasElapsed";
import { useLiveDocuments } from "../useLiveDocuments";
import { useToday } from "../useNow";

const LOAD_TIMEOUT_MS = 1_500;

const NEVER_SYNCED = new Date(0);

const NO_DOCUMENTS: LoadState<never[]> = {
  status: "ready",
  data: [],
  isLive: false,
  syncedAt: NEVER_SYNCED,
  malformedIds: [],
};

/**
 * Listens to one day's documents. For today, a source that is neither cached nor reachable reads as empty, so that
 * staff can log a morning that starts offline. Their changes merge with whatever the server turns out to hold.
 */
export function useDayDocuments<TDocument extends StoredDocument>(
  source: DataSource<TDocument>,
  date: LocalDate,
): LoadState<TDocument[]> {
  const state = useLiveDocuments(source);
  const isToday = useToday() === date;
  const hasTimedOut = useHasElapsed(LOAD_TIMEOUT_MS);
  const isUnreachable =
    state.status === "failed" ? state.reason === "offline" : state.status === "loading" && hasTimedOut;
  return isToday && isUnreachable ? NO_DOCUMENTS : state;
}

/** True when `state` rests on a source that `useDayDocuments` could not reach and has read as empty. */
export function hasUnreachedSource(state: LoadState<unknown>): boolean {
  return state.status === "ready" && state.syncedAt === NEVER_SYNCED;
}
