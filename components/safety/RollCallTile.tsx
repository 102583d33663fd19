import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { RADIUS, SPACING, type Tone } from "../../constants/theme";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { Contact } from "../../domain/safety/contacts";
import type { RollCallEntry } from "../../domain/safety/rollCallRoster";
import { formatTimeInZone } from "../../domain/time/timeText";
import { createThemedStyles, useActiveTheme } from "../../hooks/useActiveTheme";
import { useTapLock } from "../../hooks/useTapLock";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { CallButton } from "../ui/CallButton";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { formatPhone } from "./formatPhone";

/** A double tap must not read as seen and then not seen. */
const TAP_LOCK_MS = 400;

function describeEntry(
  { seenAt, presence, day }: RollCallEntry,
  timezone: string,
): { text: string; tone: Tone } {
  if (seenAt) return { text: `Seen ${formatTimeInZone(seenAt, timezone)}`, tone: "success" };
  if (presence === "present") return { text: "Not seen yet", tone: "danger" };
  if (presence === "unknown") return { text: "Unknown · may be here", tone: "warning" };
  if (day.departedAt)
    return { text: `Departed ${formatTimeInZone(day.departedAt, timezone)}`, tone: "neutral" };
  return { text: day.status === "absent" ? "Absent" : "Not arrived", tone: "neutral" };
}

interface RollCallTileProps {
  entry: RollCallEntry;
  /** The first person to call. */
  contact: Contact | undefined;
  onChange(entry: RollCallEntry, isSeen: boolean): void;
}

/** Keeps its height when it is marked, so that the tiles below stay where they are. */
export function RollCallTile({ entry, contact, onChange }: RollCallTileProps) {
  const styles = useStyles();
  const { text, tone } = describeEntry(entry, useWorkspace().facility.timezone);
  const { fill, border } = useActiveTheme().tones[tone];
  const isSeen = entry.seenAt !== null;
  const isLocked = useTapLock(entry.childId, isSeen, TAP_LOCK_MS);

  function handlePress() {
    if (!isLocked()) onChange(entry, !isSeen);
  }

  return (
    <View style={[styles.tile, { borderColor: border }, isSeen && { backgroundColor: fill }]}>
      <Touchable
        role="checkbox"
        aria-checked={isSeen}
        aria-label={`${entry.name}, ${text}`}
        onPress={handlePress}
        style={styles.checkbox}
      >
        <Icon glyph={isSeen ? CircleCheck : Circle} size={28} tone={isSeen ? "success" : "neutral"} />
        <Avatar name={entry.name} photoPath={entry.child?.photoPath} size={52} />
        <Column gap="none" fills>
          <AppText variant="name">{entry.name}</AppText>
          <AppText variant="captionStrong" tone={tone}>
            {text}
          </AppText>
          {contact && (
            <AppText variant="caption" color="secondaryText">
              {contact.name} · {formatPhone(contact.phone)}
            </AppText>
          )}
        </Column>
      </Touchable>
      {!!contact?.phone && <CallButton name={contact.name} phone={contact.phone} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    margin: SPACING.tiny,
    paddingRight: SPACING.small,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  checkbox: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: SPACING.small,
    padding: SPACING.small,
    paddingRight: SPACING.tiny,
    userSelect: "none",
  },
}));
