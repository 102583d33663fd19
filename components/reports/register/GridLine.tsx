import type { ReactNode } from "react";
import { View } from "react-native";
import { LAYOUT, SPACING } from "../../../constants/theme";
import type { RegisterColumn } from "../../../domain/reports/register";
import type { GridLayout } from "../../../hooks/reports/useGridLayout";
import { createThemedStyles } from "../../../hooks/useActiveTheme";
import { AppText } from "../../ui/AppText";

interface GridLineProps {
  layout: GridLayout;
  renderCell(column: RegisterColumn): ReactNode;
  /** The text of each total column. */
  totalTexts: string[];
  isShaded?: boolean;
  /** The content of the name column. */
  children: ReactNode;
}

/** The columns that the grid's heading, children and totals share. */
export function GridLine({ layout, renderCell, totalTexts, isShaded, children }: GridLineProps) {
  const styles = useStyles();
  return (
    <View style={[styles.line, isShaded && styles.shaded]}>
      <View style={styles.name}>{children}</View>
      {layout.columns.map((column, position) => (
        <View key={position} style={[styles.cell, { width: layout.cellWidth }]}>
          {renderCell(column)}
        </View>
      ))}
      {layout.totalWidth > 0 &&
        totalTexts.map((text, position) => (
          <AppText
            key={position}
            variant="captionStrong"
            style={[styles.total, { width: layout.totalWidth }]}
          >
            {text}
          </AppText>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: LAYOUT.touchTarget,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tiny,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  shaded: { backgroundColor: colors.page },
  name: { flex: 1, alignItems: "flex-start", paddingRight: SPACING.tiny },
  cell: { alignItems: "center" },
  total: { flexShrink: 0, textAlign: "right", fontVariant: ["tabular-nums"] },
}));
