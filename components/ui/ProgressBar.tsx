import { View, type StyleProp, type ViewStyle } from "react-native";
import { RADIUS, type Tone } from "../../constants/theme";
import { createThemedStyles, useActiveTheme } from "../../hooks/useActiveTheme";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, tone = "brand", style }: ProgressBarProps) {
  const styles = useStyles();
  const { tones, isDark } = useActiveTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: isDark ? tones[tone].text : tones[tone].solid },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 8, overflow: "hidden", borderRadius: RADIUS.pill, backgroundColor: colors.border },
  bar: { height: 8, borderRadius: RADIUS.pill },
}));
