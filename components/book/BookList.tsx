import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { findOpenNap } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { formatNap } from "../../domain/book/entryText";
import type { LocalDate } from "../../domain/schemas";
import { useParentEntries } from "../../hooks/book/useParentEntries";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { NapButton } from "../sleep/NapButton";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { listEntryBadges } from "./entryBadges";

interface BookListProps {
  classId: string;
  date: LocalDate;
  rows: EntryRow[];
  selectedChildId?: string;
  onSelect(childId: string): void;
}

function describeChildState({ day, record }: EntryRow): string | null {
  const openNap = findOpenNap(record);
  if (openNap) return formatNap(openNap);
  if (day.status === "absent") return "Absent";
  return day.status === "expected" && !day.booked ? "Not booked" : null;
}

export function BookList({ classId, date, rows, selectedChildId, onSelect }: BookListProps) {
  const styles = useStyles();
  const parentEntriesState = useParentEntries(classId, date);

  function renderItem({ item: row }: { item: EntryRow }) {
    const { childId } = row.day;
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
      <View
        style={[styles.card, childId === selectedChildId && styles.selected, isUnsynced && styles.unsynced]}
      >
        <Touchable
          aria-label={`Entry for ${labelParts.filter(Boolean).join(", ")}`}
          onPress={() => onSelect(childId)}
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
        {!row.isLocked && findOpenNap(row.record) && <NapButton row={row} />}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderItem}
      keyExtractor={(row) => row.day.childId}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: SPACING.tiny,
    paddingRight: SPACING.small,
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
    paddingRight: SPACING.tiny,
  },
  summary: { justifyContent: "space-between" },
  shrinking: { flexShrink: 1 },
}));
