import { useMemo } from "react";
import type { Child } from "../../domain/office/child";
import { sortByName } from "../../domain/text";
import { getActiveChildrenSource, getWithdrawnChildrenSource } from "../../lib/office/sources";
import { mapLoadState, type LoadState } from "../../stores/loadState";
import { useLiveDocuments } from "../useLiveDocuments";

/** The facility's children in name order. The active ones share the roll call's listener, and cost no reads. */
export function useChildren(status: "active" | "withdrawn" = "active"): LoadState<Child[]> {
  const state = useLiveDocuments(
    status === "active" ? getActiveChildrenSource() : getWithdrawnChildrenSource(),
  );
  return useMemo(() => mapLoadState(state, sortByName), [state]);
}
