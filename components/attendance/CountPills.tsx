import { useWindowDimensions } from "react-native";
import { RADIUS } from "../../constants/theme";
import {
  COUNT_CATEGORIES,
  type AttendanceCounts,
  type CountCategory,
} from "../../domain/attendance/attendanceCounts";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

export const COUNT_LABELS: Record<CountCategory, string> = {
  expected: "Expected",
  present: "Present",
  absent: "Absent",
  departed: "Departed",
  notYetArrived: "Not yet arrived",
};

/** Wide enough for "Departed" at the default text size. Larger text wraps the pills onto more rows. */
const MIN_PILL_WIDTH = 60;

interface CountPillsProps {
  /** Null while the day is loading. */
  counts: AttendanceCounts | null;
  selected: CountCategory;
  onSelect(category: CountCategory): void;
}

export function CountPills({ counts, selected, onSelect }: CountPillsProps) {
  const styles = useStyles();
  const flexBasis = MIN_PILL_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row role="radiogroup" aria-label="Show children" wraps style={styles.row}>
      {COUNT_CATEGORIES.map((category) => {
        const isSelected = category === selected;
        const color = isSelected ? "onHeaderHighlight" : "onSolid";
        const count = counts?.[category] ?? "–";
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${count} ${COUNT_LABELS[category]}`}
            onPress={() => onSelect(isSelected ? "expected" : category)}
            style={[styles.pill, { flexBasis }, isSelected && styles.selected]}
          >
            <AppText variant="title" color={color}>
              {count}
            </AppText>
            <AppText variant="badge" color={color} style={styles.label}>
              {COUNT_LABELS[category]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: "stretch", gap: 5 },
  pill: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: 5,
    borderRadius: RADIUS.input,
    backgroundColor: colors.headerPill,
  },
  selected: { backgroundColor: colors.headerHighlight },
  label: { textAlign: "center", fontWeight: "600" },
}));
