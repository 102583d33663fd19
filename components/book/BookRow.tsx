import { memo } from "react";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { findOpenNap } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { formatNap } from "../../domain/book/entryText";
import { findCurrentNap } from "../../domain/sleep/sleepers";
import type { ListedParentEntry } from "../../hooks/book/useParentEntries";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import type { LoadState } from "../../stores/loadState";
import { NapButton } from "../sleep/NapButton";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { listEntryBadges } from "./entryBadges";

interface BookRowProps {
  row: EntryRow;
  parentEntriesState: LoadState<ListedParentEntry[]>;
  isSelected: boolean;
  onSelect(childId: string): void;
}

function describeChildState(row: EntryRow): string | null {
  const currentNap = findCurrentNap(row);
  if (currentNap) return formatNap(currentNap);
  if (findOpenNap(row.record)) return "A nap has no end time";
  if (row.day.status === "absent") return "Absent";
  return row.day.status === "expected" && !row.day.booked ? "Not booked" : null;
}

export const BookRow = memo(function BookRow({
  row,
  parentEntriesState,
  isSelected,
  onSelect,
}: BookRowProps) {
  const styles = useStyles();
  const badges = listEntryBadges(row, parentEntriesState);
  const childState = describeChildState(row);
  const isUnsynced = row.unsyncedItems.length > 0;
  const labelParts = [
    row.name,
    childState,
    ...badges.map(({ label }) => label),
    isUnsynced && "Not synced yet",
  ];
  return (
    <View style={[styles.card, isSelected && styles.selected, isUnsynced && styles.unsynced]}>
      <Touchable
        aria-label={`Entry for ${labelParts.filter(Boolean).join(", ")}`}
        onPress={() => onSelect(row.day.childId)}
        style={styles.button}
      >
        <Avatar name={row.name} photoPath={row.child?.photoPath} />
        <Row wraps fills gap="tiny" style={styles.summary}>
          <Column gap="none" style={styles.shrinking}>
            <AppText variant="name">{row.name}</AppText>
            {childState !== null && (
              <AppText variant="caption" color="secondaryText">
                {childState}
              </AppText>
            )}
          </Column>
          <Row wraps gap="tiny" style={styles.shrinking}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        </Row>
      </Touchable>
      {findCurrentNap(row) && <NapButton row={row} />}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: SPACING.tiny,
    paddingRight: 5,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  selected: { borderColor: colors.primary },
  unsynced: { borderStyle: "dashed", borderColor: colors.primary },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: SPACING.small,
    paddingRight: 5,
  },
  summary: { justifyContent: "space-between" },
  shrinking: { flexShrink: 1 },
}));
