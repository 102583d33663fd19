import { useMemo } from "react";
import type { Child } from "../../domain/office/child";
import { sortByName } from "../../domain/text";
import { getActiveChildrenSource } from "../../lib/office/sources";
import { getWithdrawnChildrenSource } from "../../lib/reports/sources";
import { combineLoadStates, type LoadState } from "../../stores/loadState";
import { useLiveDocuments } from "../useLiveDocuments";

/** Current children by name, followed by withdrawn ones. */
export function useAllChildren(): LoadState<Child[]> {
  const activeState = useLiveDocuments(getActiveChildrenSource());
  const withdrawnState = useLiveDocuments(getWithdrawnChildrenSource());
  return useMemo(
    () =>
      combineLoadStates(activeState, withdrawnState, (active, withdrawn) => [
        ...sortByName(active),
        ...sortByName(withdrawn),
      ]),
    [activeState, withdrawnState],
  );
}
