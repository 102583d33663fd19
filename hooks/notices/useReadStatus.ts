import { useMemo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { Notice } from "../../domain/notices/notice";
import { buildReadStatus, type ReadStatus } from "../../domain/notices/readStatus";
import { getNoticeReadsSource } from "../../lib/notices/sources";
import { getActiveChildrenSource, getGuardiansSource } from "../../lib/office/sources";
import { combineLoadStates, type LoadState } from "../../stores/loadState";
import { useLiveDocuments } from "../useLiveDocuments";
import { useToday } from "../useNow";

export function useReadStatus({ id, audienceClassIds }: Notice): LoadState<ReadStatus> {
  const { classes } = useWorkspace();
  const readsState = useLiveDocuments(getNoticeReadsSource(id, useToday()));
  const childrenState = useLiveDocuments(getActiveChildrenSource());
  const guardiansState = useLiveDocuments(getGuardiansSource());

  return useMemo(() => {
    const rosterState = combineLoadStates(childrenState, guardiansState, (activeChildren, guardians) => ({
      classes,
      activeChildren,
      guardians,
    }));
    return combineLoadStates(readsState, rosterState, (reads, roster) =>
      buildReadStatus(audienceClassIds, reads, roster),
    );
  }, [audienceClassIds, classes, readsState, childrenState, guardiansState]);
}
