import { useMemo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { listMissingDepartures } from "../../domain/safety/missingDepartures";
import { getOpenVisitsSource } from "../../lib/attendance/sources";
import { getClassChildrenSource } from "../../lib/office/sources";
import { getLoadedData } from "../../stores/loadState";
import { useIsOnline } from "../useIsOnline";
import { useLiveDocuments } from "../useLiveDocuments";
import { useToday } from "../useNow";
import { useQueueItems } from "../useQueue";

/** The class's earlier days that have an arrival and no departure, however long ago the last open day was. */
export function useMissingDepartures(classId: string) {
  const { facility } = useWorkspace();
  const today = useToday();
  const isOnline = useIsOnline();
  const state = useLiveDocuments(getOpenVisitsSource(classId));
  const children = getLoadedData(useLiveDocuments(getClassChildrenSource(classId)));
  const ownItems = useQueueItems("attendance");

  return useMemo(() => {
    // The device's copy can date from yesterday afternoon, so it stands in only when the server is unreachable.
    if (state.status !== "ready" || (isOnline && !state.isLive)) return { rows: [], staleSince: null };
    return {
      rows: listMissingDepartures({
        facility,
        date: today,
        children: children ?? [],
        storedDays: state.data,
        ownItems,
      }),
      staleSince: state.isLive ? null : state.syncedAt,
    };
  }, [facility, today, isOnline, state, children, ownItems]);
}
