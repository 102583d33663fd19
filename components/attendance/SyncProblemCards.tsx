import type { AttendanceRow } from "../../domain/attendance/attendanceRows";
import { describeAttendanceAction } from "../../domain/attendance/describeAttendanceAction";
import { useAttendanceActions } from "../../hooks/attendance/useAttendanceActions";
import { useStaffNames } from "../../hooks/useStaffNames";
import { RetryButton } from "../sync/RetryButton";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Row } from "../ui/Stack";

/** A child's changes that need a decision: the user's refused ones, and those that a colleague left on this device. */
export function SyncProblemCards({ row }: { row: AttendanceRow }) {
  const { applyAsCorrection, adoptWaitingActions, discardAction } = useAttendanceActions();
  const getStaffName = useStaffNames(row.waitingItems.map(({ action }) => action.authorId));
  const [firstWaitingItem] = row.waitingItems;
  return (
    <>
      {row.unsyncedItems.map(
        ({ action, sync }) =>
          sync.status === "refused" && (
            <Card key={action.id} tone="danger" title={`Not saved: ${describeAttendanceAction(action)}`}>
              <AppText tone="danger">{sync.refusal.message}</AppText>
              <Row wraps>
                {sync.refusal.type === "conflict" ? (
                  <Button label="Use mine" onPress={() => applyAsCorrection(row, action)} />
                ) : (
                  <RetryButton action={action} refusal={sync.refusal} />
                )}
                <Button label="Discard mine" variant="text" onPress={() => discardAction(action.id)} />
              </Row>
            </Card>
          ),
      )}
      {firstWaitingItem && (
        <Card tone="warning" title={`Waiting for ${getStaffName(firstWaitingItem.action.authorId)}`}>
          <AppText variant="strong">
            {row.waitingItems.map(({ action }) => describeAttendanceAction(action)).join("\n")}
          </AppText>
          <AppText color="secondaryText">
            This was recorded on this device and has not synced. It will when they sign in here again.
          </AppText>
          <Button label="Record under my name" onPress={() => adoptWaitingActions(row)} />
        </Card>
      )}
    </>
  );
}
