import type { StyleProp, ViewStyle } from "react-native";
import { LAYOUT, RADIUS, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress(): void;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <AppText variant="captionStrong" color={isSelected ? "onPrimary" : "secondaryText"}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: LAYOUT.touchTarget,
    minWidth: LAYOUT.touchTarget,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.medium,
    borderRadius: RADIUS.input,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
}));
