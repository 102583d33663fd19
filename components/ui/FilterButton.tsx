import ChevronDown from "lucide-react-native/icons/chevron-down";
import { LAYOUT, RADIUS, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { useIsTablet } from "../../hooks/useIsTablet";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface FilterButtonProps {
  /** The current value. */
  text: string;
  /** What pressing does, for screen readers. */
  purpose: string;
  onPress(): void;
}

/** Shows a filter's value inside a header, and opens the sheet that changes it. */
export function FilterButton({ text, purpose, onPress }: FilterButtonProps) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <Touchable
      aria-label={`${text}, ${purpose}`}
      onPress={onPress}
      style={[styles.button, !isTablet && styles.filling]}
    >
      <AppText variant="strong" color="onSolid" numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
      <Icon glyph={ChevronDown} size={18} color="onSolid" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexShrink: 1,
    width: 224,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.tiny,
    minHeight: LAYOUT.touchTarget,
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS.input,
    backgroundColor: colors.headerPill,
  },
  // Phones only. Beside a tablet's title the row has no set width, and Yoga would grow it across the whole header.
  filling: { flexGrow: 1 },
  text: { textAlign: "center" },
}));
