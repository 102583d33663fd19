import { useMemo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { SPACING } from "../../constants/theme";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { AttendanceRow } from "../../domain/attendance/attendanceRows";
import { formatTime } from "../../domain/time/timeText";
import { useNow, useToday } from "../../hooks/useNow";
import { useStableCallback } from "../../hooks/useStableCallback";
import { useStaffNames } from "../../hooks/useStaffNames";
import { AppText } from "../ui/AppText";
import { List } from "../ui/List";
import { ChildTile } from "./ChildTile";
import { describeStatus } from "./describeStatus";
import { getTileLayout, TILE_MARGIN } from "./tileLayout";

const UNBOOKED_HEADING = "Not booked for this day";

interface ChildGridProps {
  rows: AttendanceRow[];
  onPress(childId: string): void;
  onOpenDetail(childId: string): void;
}

export function ChildGrid({ rows, onPress, onOpenDetail }: ChildGridProps) {
  const { timezone } = useWorkspace().facility;
  const window = useWindowDimensions();
  const now = useNow();
  const today = useToday();
  const getStaffName = useStaffNames(
    rows.flatMap(({ waitingItems }) => waitingItems[0]?.action.authorId ?? []),
  );
  const handlePress = useStableCallback(onPress);
  const handleOpenDetail = useStableCallback(onOpenDetail);
  const tileLayout = useMemo(() => getTileLayout(window), [window]);
  const { columnCount } = tileLayout;

  const unbookedRows = rows.filter((row) => !row.day.booked);
  const items = [
    ...rows.filter((row) => row.day.booked),
    ...(unbookedRows.length > 0 ? [UNBOOKED_HEADING, ...unbookedRows] : []),
  ];

  function getSyncNote({ unsyncedItems, waitingItems: [waitingItem] }: AttendanceRow): string | null {
    if (unsyncedItems.some(({ sync }) => sync.status === "refused")) return "Not saved: tap to check";
    return waitingItem ? `Waiting for ${getStaffName(waitingItem.action.authorId)}` : null;
  }

  function renderItem({ item }: { item: AttendanceRow | string }) {
    if (typeof item === "string")
      return (
        <AppText variant="label" color="secondaryText" style={styles.heading}>
          {item}
        </AppText>
      );
    const { day, child } = item;
    return (
      <ChildTile
        {...describeStatus(day, now, today, timezone)}
        childId={day.childId}
        name={item.name}
        photoPath={child?.photoPath ?? null}
        status={day.status}
        dueText={day.expectedIn && `Due ${formatTime(day.expectedIn)}`}
        allergies={child?.allergies ?? ""}
        layout={tileLayout}
        isUnsynced={item.unsyncedItems.length + item.waitingItems.length > 0}
        syncNote={getSyncNote(item)}
        onPress={handlePress}
        onOpenDetail={handleOpenDetail}
      />
    );
  }

  return (
    <List
      data={items}
      numColumns={columnCount}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === "string" ? item : item.day.childId)}
      getItemType={(item) => typeof item}
      overrideItemLayout={(layout, item) => {
        layout.span = typeof item === "string" ? columnCount : 1;
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - TILE_MARGIN, paddingVertical: SPACING.small },
  heading: { margin: TILE_MARGIN, marginTop: SPACING.gutter },
});
