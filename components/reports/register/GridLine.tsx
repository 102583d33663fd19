import type { ReactNode } from "react";
import { View } from "react-native";
import { LAYOUT, SPACING } from "../../../constants/theme";
import type { RegisterColumn } from "../../../domain/reports/register";
import type { GridLayout } from "../../../hooks/reports/useGridLayout";
import { createThemedStyles } from "../../../hooks/useActiveTheme";
import { AppText } from "../../ui/AppText";
import { Row } from "../../ui/Stack";

interface GridLineProps {
  layout: GridLayout;
  renderCell(column: RegisterColumn): ReactNode;
  /** The text of each total column. */
  totalTexts: string[];
  /** Shown under the line when the layout has no total columns. */
  totalsCaption?: string;
  isShaded?: boolean;
  /** The content of the name column. */
  children: ReactNode;
}

/** The columns that the grid's heading, children and totals share. */
export function GridLine({
  layout,
  renderCell,
  totalTexts,
  totalsCaption,
  isShaded,
  children,
}: GridLineProps) {
  const styles = useStyles();
  const { columns, cellWidth, totalWidths } = layout;
  return (
    <View style={[styles.line, isShaded && styles.shaded]}>
      <Row gap="none">
        <View style={styles.name}>{children}</View>
        {columns.map((column, index) => (
          <View key={index} style={[styles.cell, { width: cellWidth }]}>
            {renderCell(column)}
          </View>
        ))}
        {totalWidths.map((width, index) => (
          <AppText key={index} variant="captionStrong" style={[styles.total, { width }]}>
            {totalTexts[index]}
          </AppText>
        ))}
      </Row>
      {totalWidths.length === 0 && totalsCaption !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {totalsCaption}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    justifyContent: "center",
    minHeight: LAYOUT.touchTarget,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tiny,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  shaded: { backgroundColor: colors.page },
  name: { flex: 1, paddingRight: SPACING.tiny },
  cell: { alignItems: "center" },
  total: { flexShrink: 0, textAlign: "right", fontVariant: ["tabular-nums"] },
}));
