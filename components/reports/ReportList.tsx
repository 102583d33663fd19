import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LAYOUT, SPACING } from "../../constants/theme";
import { List } from "../ui/List";

interface ReportListProps<TItem> {
  items: readonly TItem[];
  getKey(item: TItem): string;
  renderCard(item: TItem): ReactElement;
  /** Spans the full width and scrolls with the cards. */
  header?: ReactElement;
}

export function ReportListCell({ children }: { children: ReactElement }) {
  return <View style={styles.cell}>{children}</View>;
}

/** A column of cards at a readable width. */
export function ReportList<TItem>({ items, getKey, renderCard, header }: ReportListProps<TItem>) {
  return (
    <List
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <ReportListCell>{renderCard(item)}</ReportListCell>}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      // Most cards hold no control, so the list itself takes the focus that a keyboard needs to scroll it.
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.gutter },
  cell: {
    width: "100%",
    maxWidth: LAYOUT.readableWidth,
    alignSelf: "center",
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.medium,
  },
});
