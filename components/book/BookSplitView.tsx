import BookOpen from "lucide-react-native/icons/book-open";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LAYOUT, SPACING } from "../../constants/theme";
import type { EntryRow } from "../../domain/book/entryRows";
import { useEntryMode } from "../../hooks/book/useEntryMode";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { EmptyState } from "../ui/EmptyState";
import { Row } from "../ui/Stack";
import { ChildStepper } from "./ChildStepper";
import { EntryFooter } from "./EntryFooter";
import { EntryForm } from "./EntryForm";

interface BookSplitViewProps {
  list: ReactNode;
  rows: EntryRow[];
  selectedChildId: string | undefined;
  onSelect(childId: string): void;
}

/** The list beside the chosen child's entry. No child is chosen at first, because opening marks an entry as read. */
export function BookSplitView({ list, rows, selectedChildId, onSelect }: BookSplitViewProps) {
  const styles = useStyles();
  const row = rows.find(({ day }) => day.childId === selectedChildId);
  const mode = useEntryMode(row);
  return (
    <View style={styles.panes}>
      <View style={styles.listPane}>{list}</View>
      {row ? (
        <View key={row.entry.id} style={styles.filling}>
          <Row style={styles.heading}>
            <AppText variant="title" role="heading" aria-level={2} style={styles.filling}>
              {row.name}
            </AppText>
            <ChildStepper rows={rows} row={row} variant="tinted" onSelect={onSelect} />
          </Row>
          <EntryForm row={row} isEditable={mode.isEditable} />
          <View style={styles.footer}>
            <EntryFooter row={row} mode={mode} />
          </View>
        </View>
      ) : (
        <View style={styles.filling}>
          <EmptyState
            icon={BookOpen}
            title="Choose a child"
            message="Read what their parents sent, and fill in their day."
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row" },
  listPane: { width: "51%", maxWidth: LAYOUT.listPaneWidth, borderRightWidth: 1, borderColor: colors.border },
  filling: { flex: 1 },
  heading: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.medium },
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
