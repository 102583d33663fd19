import { LAYOUT, RADIUS, type ColorName } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { Icon, type IconGlyph } from "./Icon";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  plain: "secondaryText",
  tinted: "primary",
  header: "onSolid",
  onSolid: "onSolid",
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = "plain", disabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant === "tinted" && styles.tinted, variant === "header" && styles.header]}
    >
      <Icon glyph={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.input,
  },
  tinted: { backgroundColor: colors.primaryTint },
  header: { backgroundColor: colors.headerButton },
}));
