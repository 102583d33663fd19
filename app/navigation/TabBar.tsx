import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { ScrollView, View } from "react-native";
import { TabButton } from "../../components/ui/TabButton";
import { LAYOUT, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import type { UnreadCounts } from "./TabDataListener";
import { TAB_ROUTES } from "./tabRoutes";

export function TabBar({
  state,
  navigation,
  insets,
  isRail,
  unreadCounts,
}: BottomTabBarProps & { isRail: boolean; unreadCounts: UnreadCounts }) {
  const styles = useStyles();
  const buttons = TAB_ROUTES.filter(({ name }) => state.routeNames.includes(name)).map(({ name, icon }) => (
    <TabButton
      key={name}
      label={name}
      icon={icon}
      unreadCount={unreadCounts[name]}
      isSelected={state.routes[state.index]?.name === name}
      onPress={() => navigation.navigate(name)}
      style={!isRail && styles.barButton}
    />
  ));

  if (!isRail)
    return (
      <View
        role="tablist"
        style={[
          styles.bar,
          { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {buttons}
      </View>
    );
  return (
    <View style={[styles.rail, { width: LAYOUT.railWidth + insets.left }]}>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingLeft: insets.left, paddingBottom: insets.bottom }}
      >
        <View role="tablist" style={styles.railContent}>
          {buttons}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  barButton: { flex: 1 },
  rail: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  // The status bar's text is white, and the clock sits above the rail. The margin covers the rail's border.
  statusBarBackground: { marginRight: -1, backgroundColor: colors.gradientStart },
  railContent: { gap: SPACING.small, paddingVertical: SPACING.gutter },
}));
