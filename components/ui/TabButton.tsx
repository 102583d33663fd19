import { View, type StyleProp, type ViewStyle } from "react-native";
import { RADIUS } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "./AppText";
import { Icon, type IconGlyph } from "./Icon";
import { Touchable } from "./Touchable";

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  label: string;
  icon: IconGlyph;
  isSelected: boolean;
  unreadCount?: number;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function TabButton({ label, icon, isSelected, unreadCount = 0, onPress, style }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? "primary" : "secondaryText";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      onPress={onPress}
      style={[styles.tab, style]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon glyph={icon} size={22} color={color} />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="badge" color="onSolid" allowFontScaling={false}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: { alignItems: "center", gap: 3, paddingVertical: 8 },
  indicator: {
    width: 52,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
  badge: {
    position: "absolute",
    top: -4,
    right: 0,
    minWidth: 19,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));
