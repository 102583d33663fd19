import { useMemo, useState } from "react";
import type { Child } from "../../domain/office/child";
import { buildChildValues } from "../../domain/office/childForm";
import type { ChildFormValues } from "../../domain/office/childInput";
import { getChildSource } from "../../lib/office/sources";
import { getChildContactsSource } from "../../lib/safety/sources";
import { combineLoadStates, LOADING, type LoadState } from "../../stores/loadState";
import { useIsOnline } from "../useIsOnline";
import { useLiveDocument, useLiveDocuments } from "../useLiveDocuments";

export interface StoredChild {
  child: Child;
  values: ChildFormValues;
}

/** The data is null for a child who has not been added yet. Once ready it stays ready, so a form never unmounts. */
export function useStoredChild(childId: string): LoadState<StoredChild | null> {
  const isOnline = useIsOnline();
  const childState = useLiveDocument(getChildSource(childId));
  const guardiansState = useLiveDocuments(getChildContactsSource(childId));

  const state = useMemo((): LoadState<StoredChild | null> => {
    const combined = combineLoadStates(childState, guardiansState, (child, guardians) => ({
      child,
      guardians,
    }));
    if (combined.status !== "ready") return combined;
    if (isOnline && !combined.isLive) return LOADING;
    const { child, guardians } = combined.data;
    if (!child) return { ...combined, data: null };
    const values = buildChildValues(child, guardians);
    return values ? { ...combined, data: { child, values } } : LOADING;
  }, [childState, guardiansState, isOnline]);

  const [lastReadyState, setLastReadyState] = useState<typeof state | null>(null);
  if (state.status === "ready" && state !== lastReadyState) setLastReadyState(state);
  return lastReadyState ?? state;
}
