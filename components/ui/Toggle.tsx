import { View } from "react-native";
import { LAYOUT, RADIUS } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { Touchable } from "./Touchable";

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** An on/off switch with a full-size touch target, for the `trailing` slot of a `ListRow`. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: LAYOUT.touchTarget, justifyContent: "center" },
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.strongBorder },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: { width: 25, height: 25, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
