import ClockPlus from "lucide-react-native/icons/clock-plus";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { EntryRow } from "../../domain/book/entryRows";
import { describeEntryChange } from "../../domain/book/entryText";
import { collapseLateAdditions, type LateAddition } from "../../domain/book/lateAddition";
import { formatTimeInZone } from "../../domain/time/timeText";
import { useStaffNames } from "../../hooks/useStaffNames";
import { MediaGallery } from "../media/MediaGallery";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Column } from "../ui/Stack";

function AdditionLine({
  addition: { change, authorId, at },
  isConflicting,
}: {
  addition: LateAddition;
  isConflicting?: boolean;
}) {
  const { timezone, temperatureUnit } = useWorkspace().facility;
  const getStaffName = useStaffNames([authorId]);
  return (
    <Column gap="tiny">
      <AppText selectable>{describeEntryChange(change, temperatureUnit)}</AppText>
      {change.field === "photoPaths" && change.after !== null && (
        <MediaGallery files={[{ path: change.after }]} />
      )}
      <AppText variant="caption" color="secondaryText">
        {getStaffName(authorId)} · {formatTimeInZone(at, timezone)}
        {isConflicting && " · Clashes with the entry, so an edit leaves it out"}
      </AppText>
    </Column>
  );
}

/** Changes that parents do not have. While the entry is editable, those that fit appear in the form instead. */
export function LateAdditionsCard({ row, isEditable }: { row: EntryRow; isEditable: boolean }) {
  const additions = isEditable ? [] : collapseLateAdditions(row.mergedAdditions);
  const conflictingAdditions = collapseLateAdditions(row.conflictingAdditions);
  if (additions.length + conflictingAdditions.length === 0) return null;
  const canBeSent = row.entry.status === "sent" && !row.isLocked && additions.length > 0;
  return (
    <Card title="Late additions" icon={ClockPlus} tone="warning">
      <AppText variant="captionStrong" tone="warning">
        Only staff can see these.{canBeSent && " Press Edit to send them to parents."}
      </AppText>
      {additions.map((addition) => (
        <AdditionLine key={addition.id} addition={addition} />
      ))}
      {conflictingAdditions.map((addition) => (
        <AdditionLine key={addition.id} addition={addition} isConflicting />
      ))}
    </Card>
  );
}
