import CircleAlert from "lucide-react-native/icons/circle-alert";
import UserRound from "lucide-react-native/icons/user-round";
import type { AttendanceRow } from "../../domain/attendance/attendanceRows";
import { useAttendanceActions } from "../../hooks/attendance/useAttendanceActions";
import { useChild } from "../../hooks/safety/useChild";
import { getLoadedData } from "../../stores/loadState";
import { CollectorChoices } from "../safety/CollectorChoices";
import { DoNotReleaseWarning } from "../safety/DoNotReleaseWarning";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { Sheet } from "../ui/Sheet";

/** Choosing who collects is the confirmation. The plain button records no collector. */
export function DepartureSheet({ row, onClose }: { row: AttendanceRow; onClose(): void }) {
  const { stampDeparture } = useAttendanceActions();
  // `row.child` is null for a child who was withdrawn during the day, whose warning still applies.
  const childState = useChild(row.day.childId);
  const child = getLoadedData(childState);

  function confirmDeparture(collectedBy: string | null) {
    stampDeparture(row, collectedBy);
    onClose();
  }

  return (
    <Sheet
      title={`Is ${row.name} leaving?`}
      onClose={onClose}
      footer={
        <>
          <DoubleTapGuard>
            <Button label="Confirm departure" onPress={() => confirmDeparture(null)} />
          </DoubleTapGuard>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      }
    >
      {child && <DoNotReleaseWarning child={child} />}
      {!child && childState.status !== "loading" && (
        <Banner
          tone="warning"
          icon={CircleAlert}
          message="This device cannot show who may collect this child. Check with the office first."
        />
      )}
      {row.day.pickupNote !== null && (
        <Banner tone="brand" icon={UserRound} message={`Pick-up note: ${row.day.pickupNote}`} />
      )}
      {child && (
        <DoubleTapGuard>
          <CollectorChoices child={child} onChoose={confirmDeparture} />
        </DoubleTapGuard>
      )}
    </Sheet>
  );
}
