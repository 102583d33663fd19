import type { AttendanceRow } from "../../domain/attendance/attendanceRows";
import { useAttendanceActions } from "../../hooks/attendance/useAttendanceActions";
import { ConfirmSheet } from "../ui/ConfirmSheet";

export function DepartureSheet({ row, onClose }: { row: AttendanceRow; onClose(): void }) {
  const { stampDeparture } = useAttendanceActions();
  return (
    <ConfirmSheet
      title={`Is ${row.name} leaving?`}
      message="The departure is stamped with the current time."
      confirmLabel="Confirm departure"
      onConfirm={() => stampDeparture(row, null)}
      onClose={onClose}
    />
  );
}
