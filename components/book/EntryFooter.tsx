import CheckCheck from "lucide-react-native/icons/check-check";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet } from "react-native";
import { MESSAGES } from "../../constants/messages";
import { useServices } from "../../contexts/ServicesContext";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { isReadByParent } from "../../domain/book/dailyEntry";
import type { EntryRow } from "../../domain/book/entryRows";
import { formatTimeInZone } from "../../domain/time/timeText";
import { formatDate, getDateInZone } from "../../domain/time/zonedTime";
import type { EntryMode } from "../../hooks/book/useEntryMode";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { DraftFooter } from "./DraftFooter";

function DeliveryStatus({ row: { entry } }: { row: EntryRow }) {
  const { timezone } = useWorkspace().facility;
  const { pushGateway } = useServices();
  const { sentAt, editedAt, parentReadAt } = entry;
  if (!sentAt) return <AppText variant="strong">Not sent</AppText>;

  function formatInstant(instant: Date): string {
    const date = getDateInZone(instant, timezone);
    const time = formatTimeInZone(instant, timezone);
    return date === entry.date ? time : `${formatDate(date, "d LLL")} ${time}`;
  }

  return (
    <>
      <AppText variant="strong">
        Sent {formatInstant(sentAt)}
        {editedAt && ` · Edited ${formatInstant(editedAt)}`}
      </AppText>
      {parentReadAt && isReadByParent(entry) ? (
        <Row gap="tiny">
          <Icon glyph={CheckCheck} size={16} tone="success" />
          <AppText variant="captionStrong" tone="success">
            Read by a parent {formatInstant(parentReadAt)}
          </AppText>
        </Row>
      ) : (
        <AppText variant="caption" color="secondaryText">
          {parentReadAt ? `Read ${formatInstant(parentReadAt)}, before the edit` : "Not read yet"}
          {!pushGateway && `. ${MESSAGES.pushNotSetUp}`}
        </AppText>
      )}
    </>
  );
}

/** The entry's actions, or how far it has got. Give it the entry's id as its `key`. */
export function EntryFooter({ row, mode }: { row: EntryRow; mode: EntryMode }) {
  if (mode.isEditable) return <DraftFooter row={row} onSaved={mode.pauseEdit} />;
  const hasEditLeft = row.entry.status === "sent" && !row.isLocked;
  return (
    <Row wraps>
      <Column gap="none" style={styles.status}>
        <DeliveryStatus row={row} />
      </Column>
      {hasEditLeft ? (
        <Button label="Edit" variant="secondary" icon={Pencil} onPress={mode.startEdit} />
      ) : (
        <Badge icon={Lock} label={row.isLocked ? "Locked after 23:59" : "No edit left"} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1, flexBasis: 160 } });
