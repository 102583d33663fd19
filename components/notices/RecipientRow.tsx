import BellOff from "lucide-react-native/icons/bell-off";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import OctagonX from "lucide-react-native/icons/octagon-x";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { Recipient } from "../../domain/notices/readStatus";
import { formatAge } from "../../domain/time/timeText";
import { formatPhone } from "../safety/formatPhone";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { CallButton } from "../ui/CallButton";
import { Column, Row } from "../ui/Stack";

interface RecipientRowProps {
  recipient: Recipient;
  /** When given, the row also names the guardian's children and says whether and when they read the notice. */
  now?: Date;
}

export function RecipientRow({ recipient, now }: RecipientRowProps) {
  const { timezone } = useWorkspace().facility;
  const { name, phone, pushToken, childNames, readAt, isBarred } = recipient;
  const needsCall = !readAt && !isBarred;
  const details = [
    now && `Parent of ${Object.values(childNames).join(", ")}`,
    needsCall && formatPhone(phone),
  ];
  return (
    <Row>
      <Column gap="tiny" fills>
        <Row wraps>
          <AppText variant="strong">{name}</AppText>
          {now &&
            (readAt ? (
              <Badge tone="success" icon={CircleCheck} label={`Read · ${formatAge(readAt, now, timezone)}`} />
            ) : (
              <Badge icon={Clock} label="Unread" />
            ))}
          {!pushToken && <Badge tone="warning" icon={BellOff} label="No push" />}
          {isBarred && <Badge tone="danger" icon={OctagonX} label="Do not release" />}
        </Row>
        <AppText variant="caption" color="secondaryText" selectable>
          {details.filter(Boolean).join(" · ")}
        </AppText>
      </Column>
      {needsCall && phone !== null && <CallButton name={name} phone={phone} />}
    </Row>
  );
}
