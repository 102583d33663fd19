import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { LAYOUT, RADIUS, SPACING, type ColorName } from "../../constants/theme";
import { useActiveTheme } from "../../hooks/useActiveTheme";
import { AppText } from "./AppText";
import { Icon, type IconGlyph } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "primaryTint", foreground: "primary" },
  text: { background: "transparent", foreground: "primary" },
  danger: { background: "danger", foreground: "onSolid" },
  header: { background: "headerHighlight", foreground: "onHeaderHighlight" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconGlyph;
  disabled?: boolean;
  isBusy?: boolean;
  /** A fuller name for screen readers. It should contain `label`. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled,
  isBusy,
  style,
  ...ariaProps
}: ButtonProps) {
  const { colors } = useActiveTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...ariaProps}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === "text" && styles.textButton,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon glyph={icon} size={18} color={foreground} />
      )}
      <AppText variant="strong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
    minHeight: LAYOUT.controlHeight,
    maxWidth: "100%",
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.button,
  },
  textButton: {
    minHeight: LAYOUT.touchTarget,
    minWidth: LAYOUT.touchTarget,
    paddingHorizontal: SPACING.small,
    gap: SPACING.tiny,
  },
  label: { textAlign: "center" },
});
