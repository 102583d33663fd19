import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { memo } from "react";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import type { AttendanceStatus } from "../../domain/attendance/attendanceDay";
import { createThemedStyles, useActiveTheme } from "../../hooks/useActiveTheme";
import { useTapLock } from "../../hooks/useTapLock";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import type { StatusDescription } from "./describeStatus";

/** A double tap, or a tap that races a colleague's, must not read as arrive and then depart. */
const TAP_LOCK_MS = 1_000;

export const TILE_MARGIN = 5;

/** Every prop is a primitive or a stable reference, so that a tap renders only the tile that changed. */
interface ChildTileProps extends StatusDescription {
  childId: string;
  name: string;
  photoPath: string | null;
  status: AttendanceStatus;
  dueText: string | null;
  allergies: string;
  isUnsynced: boolean;
  /** Why an unsynced change is held up, if it needs a person. */
  syncNote: string | null;
  onPress(childId: string): void;
  onOpenDetail(childId: string): void;
}

export const ChildTile = memo(function ChildTile(props: ChildTileProps) {
  const {
    childId,
    name,
    photoPath,
    status,
    dueText,
    allergies,
    text,
    tone,
    icon,
    isUnsynced,
    syncNote,
    onPress,
    onOpenDetail,
  } = props;
  const styles = useStyles();
  const { fill, border } = useActiveTheme().tones[tone];
  const isLocked = useTapLock(childId, status, TAP_LOCK_MS);

  function handlePress() {
    if (!isLocked()) onPress(childId);
  }

  const label = [
    name,
    text,
    dueText,
    allergies && `Allergy: ${allergies}`,
    syncNote ?? (isUnsynced && "Pending sync"),
  ]
    .filter(Boolean)
    .join(", ");
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={label}
        onPress={handlePress}
        onLongPress={() => onOpenDetail(childId)}
        style={[
          styles.tile,
          isUnsynced && styles.unsynced,
          tone !== "neutral" && { backgroundColor: fill, borderColor: border },
        ]}
      >
        <Row>
          <View>
            <Avatar name={name} photoPath={photoPath} />
            {allergies !== "" && (
              <View style={styles.allergyMark}>
                <Icon glyph={TriangleAlert} size={13} color="onSolid" />
              </View>
            )}
          </View>
          <Column gap="none" fills>
            <AppText variant="name" numberOfLines={3}>
              {name}
            </AppText>
            {dueText !== null && (
              <AppText variant="caption" color="secondaryText">
                {dueText}
              </AppText>
            )}
          </Column>
        </Row>
        <Column gap="none" style={styles.status}>
          <Row gap="tiny">
            <Icon glyph={isUnsynced ? RefreshCw : icon} size={16} tone={tone} />
            <AppText variant="captionStrong" tone={tone} numberOfLines={3}>
              {text}
            </AppText>
          </Row>
          {syncNote !== null && (
            <AppText variant="badge" tone="danger">
              {syncNote}
            </AppText>
          )}
        </Column>
      </Touchable>
      <View style={styles.detailButton}>
        <IconButton
          icon={EllipsisVertical}
          label={`Details for ${name}`}
          onPress={() => onOpenDetail(childId)}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flexGrow: 1, margin: TILE_MARGIN },
  tile: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: SPACING.tiny,
    minHeight: 108,
    padding: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    userSelect: "none",
  },
  unsynced: { padding: 10, borderWidth: 2, borderStyle: "dashed", borderColor: colors.strongBorder },
  allergyMark: {
    position: "absolute",
    right: -5,
    bottom: -5,
    padding: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
  status: { paddingRight: 18 },
  detailButton: { position: "absolute", right: -4, bottom: -1 },
}));
