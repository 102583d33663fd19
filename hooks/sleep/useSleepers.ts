import { useMemo } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { createSleepCheck } from "../../domain/sleep/sleepCheck";
import { listSleepers, type Sleeper } from "../../domain/sleep/sleepers";
import { getSleepChecksSource } from "../../lib/book/sources";
import { combineLoadStates, type LoadState } from "../../stores/loadState";
import { useDayDocuments } from "../book/useDayDocuments";
import { useEntryRows } from "../book/useEntryRows";
import { useToday } from "../useNow";
import { useQueueItems } from "../useQueue";

/** The class's children who are asleep now, with their latest check, including any that is queued on this device. */
export function useSleepers(classId: string): LoadState<Sleeper[]> {
  const { timezone } = useWorkspace().facility;
  const today = useToday();
  const rowsState = useEntryRows(classId, today);
  const checksState = useDayDocuments(getSleepChecksSource(classId, today), today);
  const queueItems = useQueueItems("sleepCheck");
  const colleagueItems = useQueueItems("sleepCheck", "colleagueItems");
  return useMemo(() => {
    const queuedChecks = [...colleagueItems, ...queueItems].map(({ action }) => createSleepCheck(action));
    return combineLoadStates(rowsState, checksState, (rows, checks) =>
      listSleepers(rows, [...checks, ...queuedChecks], timezone),
    );
  }, [timezone, rowsState, checksState, queueItems, colleagueItems]);
}
