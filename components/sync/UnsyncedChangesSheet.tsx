import CircleCheck from "lucide-react-native/icons/circle-check";
import { useStore } from "zustand";
import { useSession } from "../../contexts/SessionContext";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import { UnfinishedUploads } from "../media/UnfinishedUploads";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { Row } from "../ui/Stack";
import { RetryButton } from "./RetryButton";

export function UnsyncedChangesSheet({ onClose }: { onClose(): void }) {
  const { queue } = useSession();
  const items = useStore(queue.store, (state) => state.items);
  const uploads = useStore(useUploadQueue().store, (state) => state.uploads);
  const pendingItems = items.filter(({ sync }) => sync.status === "pending" || sync.status === "held");
  const refusedItems = items.flatMap(({ action, label, sync }) =>
    sync.status === "refused" ? [{ action, label, refusal: sync.refusal }] : [],
  );
  return (
    <Sheet title="Unsynced changes" onClose={onClose}>
      {refusedItems.map(({ action, label, refusal }) => (
        <Card key={action.id} title={label} tone="danger">
          <AppText tone="danger">{refusal.message}</AppText>
          <Row wraps>
            <RetryButton action={action} refusal={refusal} />
            <Button label="Discard" variant="text" onPress={() => queue.discardAction(action.id)} />
          </Row>
        </Card>
      ))}
      {pendingItems.map(({ action, label }) => (
        <ListRow key={action.id} title={label} subtitle="Waiting to sync" />
      ))}
      <UnfinishedUploads uploads={uploads} />
      {refusedItems.length + pendingItems.length + uploads.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title="Everything is saved"
          message="No changes are waiting on this device."
        />
      )}
    </Sheet>
  );
}
