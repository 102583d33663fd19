import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../constants/theme";
import type { EntryRow } from "../../domain/book/entryRows";
import type { LoadState } from "../../stores/loadState";
import { EmptyState } from "../ui/EmptyState";
import { List } from "../ui/List";
import { Loaded } from "../ui/Loaded";

const MIN_COLUMN_WIDTH = 370;
const CELL_PADDING = 5;

const NOBODY_PRESENT = (
  <EmptyState
    icon={Users}
    title="Nobody is present"
    message="Stamp arrivals on Today, then log for the room."
  />
);

interface RoomListProps<TRow extends EntryRow> {
  state: LoadState<TRow[]>;
  header?: ReactElement;
  empty?: ReactElement;
  children(row: TRow): ReactElement;
}

/** A card for each child, in as many columns as fit, so that a tablet shows the whole room at once. */
export function RoomList<TRow extends EntryRow>({
  state,
  header,
  empty = NOBODY_PRESENT,
  children,
}: RoomListProps<TRow>) {
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH));
  return (
    <Loaded state={state} empty={empty}>
      {(rows) => (
        <List
          data={rows}
          numColumns={columnCount}
          renderItem={({ item }) => <View style={[styles.cell, styles.stretched]}>{children(item)}</View>}
          keyExtractor={({ day }) => day.childId}
          ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.gutter - CELL_PADDING },
  cell: { padding: CELL_PADDING },
  stretched: { flexGrow: 1 },
});
