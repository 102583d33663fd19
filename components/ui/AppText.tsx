import { StyleSheet, Text, type TextProps } from "react-native";
import { TYPOGRAPHY, type ColorName, type Tone } from "../../constants/theme";
import { useActiveTheme } from "../../hooks/useActiveTheme";

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  /** A status colour. It takes precedence over `color`. */
  tone?: Tone;
}

export function AppText({ variant = "body", color = "text", tone, style, ...textProps }: AppTextProps) {
  const { colors, tones } = useActiveTheme();
  return (
    <Text
      {...textProps}
      style={[styles.base, styles[variant], { color: tone ? tones[tone].text : colors[color] }, style]}
    />
  );
}

// A right-to-left name would otherwise align right, away from its avatar and the lines around it.
const styles = StyleSheet.create({ ...TYPOGRAPHY, base: { flexShrink: 1, minWidth: 0, textAlign: "left" } });
