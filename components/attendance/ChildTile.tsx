import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { memo } from "react";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import type { AttendanceStatus } from "../../domain/attendance/attendanceDay";
import { createThemedStyles, useActiveTheme } from "../../hooks/useActiveTheme";
import { useTapLock } from "../../hooks/useTapLock";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import type { StatusDescription } from "./describeStatus";
import { TileIdentity, type TileIdentityProps } from "./TileIdentity";
import { TILE_INSET, TILE_MARGIN } from "./tileLayout";

/** A double tap, or a tap that races a colleague's, must not read as arrive and then depart. */
const TAP_LOCK_MS = 1_000;

/** Every prop is a primitive or a stable reference, so that a tap renders only the tile that changed. */
interface ChildTileProps extends StatusDescription, TileIdentityProps {
  childId: string;
  status: AttendanceStatus;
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
        <TileIdentity {...props} />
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
    padding: TILE_INSET - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    userSelect: "none",
  },
  unsynced: {
    padding: TILE_INSET - 2,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.strongBorder,
  },
  status: { marginTop: "auto", paddingRight: 18 },
  detailButton: { position: "absolute", right: -4, bottom: -1 },
}));
