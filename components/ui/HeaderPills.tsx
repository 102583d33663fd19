import { useWindowDimensions } from "react-native";
import { LAYOUT, RADIUS, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "./AppText";
import type { Option } from "./RadioGroup";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";

/** Wide enough for "Departed" at the default text size. Larger text wraps the pills onto more rows. */
const MIN_PILL_WIDTH = 60;

interface HeaderPillsProps<TValue> {
  /** The group's accessible name. It is not drawn. */
  label: string;
  options: readonly (Option<TValue> & { count?: number | string })[];
  value: TValue;
  onChange(value: TValue): void;
}

/** A radio group for a header's gradient, with an optional count above each label. */
export function HeaderPills<TValue>({ label, options, value, onChange }: HeaderPillsProps<TValue>) {
  const styles = useStyles();
  const flexBasis = MIN_PILL_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row role="radiogroup" aria-label={label} wraps style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const hasCount = option.count !== undefined;
        const color = isSelected ? "onHeaderHighlight" : "onSolid";
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={hasCount ? `${option.count} ${option.label}` : option.label}
            onPress={() => onChange(option.value)}
            style={[styles.pill, { flexBasis }, !hasCount && styles.centered, isSelected && styles.selected]}
          >
            {hasCount && (
              <AppText variant="title" color={color}>
                {option.count}
              </AppText>
            )}
            <AppText
              variant={hasCount ? "badge" : "strong"}
              color={color}
              numberOfLines={hasCount ? undefined : 2}
              style={styles.label}
            >
              {option.label}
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
    // A browser reports no `fontScale`. There, this keeps a pill as wide as its longest word.
    minWidth: "auto",
    alignItems: "center",
    minHeight: LAYOUT.touchTarget,
    paddingVertical: 5,
    borderRadius: RADIUS.input,
    backgroundColor: colors.headerPill,
  },
  centered: { minWidth: 0, justifyContent: "center", paddingHorizontal: SPACING.small },
  selected: { backgroundColor: colors.headerHighlight },
  label: { textAlign: "center", fontWeight: "600" },
}));
