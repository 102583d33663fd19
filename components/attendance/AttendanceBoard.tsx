import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { getCountCategory, type CountCategory } from "../../domain/attendance/attendanceCounts";
import type { AttendanceRow } from "../../domain/attendance/attendanceRows";
import { useAttendanceActions } from "../../hooks/attendance/useAttendanceActions";
import { EmptyState } from "../ui/EmptyState";
import { ChildGrid } from "./ChildGrid";
import { COUNT_LABELS } from "./CountPills";
import { DepartureSheet } from "./DepartureSheet";

interface AttendanceBoardProps {
  rows: AttendanceRow[];
  isToday: boolean;
  filter: CountCategory;
  onOpenDetail(childId: string): void;
}

/** A child who has matched `filter` stays until it changes, so that tiles never move under a finger. */
function useFilteredRows(rows: AttendanceRow[], filter: CountCategory): AttendanceRow[] {
  const [shown, setShown] = useState({ filter, dayIds: new Set<string>() });
  const keptIds = shown.filter === filter ? shown.dayIds : new Set<string>();
  const filteredRows = rows.filter(({ day }) => getCountCategory(day) === filter || keptIds.has(day.id));
  if (shown.filter !== filter || filteredRows.some(({ day }) => !keptIds.has(day.id))) {
    setShown({ filter, dayIds: new Set(filteredRows.map(({ day }) => day.id)) });
  }
  return filter === "expected" ? rows : filteredRows;
}

/** The grid of tiles, and what a tap on one does. */
export function AttendanceBoard({ rows, isToday, filter, onOpenDetail }: AttendanceBoardProps) {
  const { stampArrival } = useAttendanceActions();
  const [departingChildId, setDepartingChildId] = useState<string | null>(null);
  const filteredRows = useFilteredRows(rows, filter);
  const departingRow = rows.find(({ day }) => day.childId === departingChildId && day.status === "present");
  // A colleague recorded the departure first, so there is nothing left to confirm.
  if (departingChildId !== null && !departingRow) setDepartingChildId(null);

  function handleTilePress(childId: string) {
    const row = rows.find(({ day }) => day.childId === childId);
    if (!row) return;
    const needsDecision =
      row.waitingItems.length > 0 || row.unsyncedItems.some(({ sync }) => sync.status === "refused");
    const canStamp = isToday && !needsDecision;
    if (canStamp && row.day.status === "expected") stampArrival(row);
    else if (canStamp && row.day.status === "present") setDepartingChildId(childId);
    else onOpenDetail(childId);
  }

  if (filteredRows.length === 0)
    return (
      <EmptyState
        icon={Users}
        title={`${COUNT_LABELS[filter]}: nobody`}
        message="Tap Expected to see the whole class."
      />
    );
  return (
    <>
      <ChildGrid rows={filteredRows} onPress={handleTilePress} onOpenDetail={onOpenDetail} />
      {departingRow && <DepartureSheet row={departingRow} onClose={() => setDepartingChildId(null)} />}
    </>
  );
}
