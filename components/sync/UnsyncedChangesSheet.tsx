import CircleCheck from "lucide-react-native/icons/circle-check";
import { useStore } from "zustand";
import { useSession } from "../../contexts/SessionContext";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { Row } from "../ui/Stack";

export function UnsyncedChangesSheet({ onClose }: { onClose(): void }) {
  const { queue } = useSession();
  const items = useStore(queue.store, (state) => state.items);
  const pendingItems = items.filter(({ sync }) => sync.status === "pending");
  const refusedItems = items.flatMap(({ action, label, sync }) =>
    sync.status === "refused" ? [{ id: action.id, label, ...sync.refusal }] : [],
  );
  return (
    <Sheet title="Unsynced changes" onClose={onClose}>
      {refusedItems.map(({ id, label, message }) => (
        <Card key={id} title={label} tone="danger">
          <AppText tone="danger">{message}</AppText>
          <Row wraps>
            <Button label="Retry" onPress={() => queue.retryAction(id)} />
            <Button label="Discard" variant="text" onPress={() => queue.discardAction(id)} />
          </Row>
        </Card>
      ))}
      {pendingItems.map(({ action, label }) => (
        <ListRow key={action.id} title={label} subtitle="Waiting to sync" />
      ))}
      {refusedItems.length + pendingItems.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title="Everything is saved"
          message="No changes are waiting on this device."
        />
      )}
    </Sheet>
  );
}
