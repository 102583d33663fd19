import { useMemo, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import type { EntryRow } from "../../domain/book/entryRows";
import { formatCount } from "../../domain/text";
import { getLoadedData, mapLoadState } from "../../stores/loadState";
import { useEntryRows } from "../book/useEntryRows";
import { useToday } from "../useNow";

/** Today's entries of the children who are present. One who leaves during the round stays, with what was chosen for them. */
export function usePresentRows(classId: string) {
  const classState = useEntryRows(classId, useToday());
  const { clock } = useServices();
  const [openedAt] = useState(() => clock.getNow());
  return useMemo(() => {
    const isInRound = ({ day }: EntryRow) =>
      day.departedAt ? day.departedAt > openedAt : day.status === "present";
    const rowsState = mapLoadState(classState, (classRows) => classRows.filter(isInRound));
    const rows = getLoadedData(rowsState) ?? [];
    const presentText =
      rows.length > 0 ? `${formatCount(rows.length, "child", "children")} present` : undefined;
    return { rowsState, rows, presentText };
  }, [classState, openedAt]);
}
