import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useState } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { useIsTablet } from "../../hooks/useIsTablet";
import { RecoveryBoundary } from "../RecoveryBoundary";
import { createLazyScreen } from "./lazyScreen";
import type { TabParamList } from "./routeTypes";
import { TabBar } from "./TabBar";
import { TAB_ROUTES } from "./tabRoutes";

const Tab = createBottomTabNavigator<TabParamList>();

const TabDataListener = createLazyScreen((chunk) => chunk.TabDataListener, { loadsInBackground: true });

export function TabNavigator() {
  const isAdmin = useWorkspace().user.role === "admin";
  const isTablet = useIsTablet();
  const [unreadCounts, setUnreadCounts] = useState({});
  return (
    <>
      {" "}
      <Tab.Navigator
        backBehavior="history"
        screenLayout={({ children }) => <RecoveryBoundary>{children}</RecoveryBoundary>}
        tabBar={(props) => <TabBar {...props} isRail={isTablet} unreadCounts={unreadCounts} />}
        screenOptions={{ headerShown: false, tabBarPosition: isTablet ? "left" : "bottom" }}
      >
        {TAB_ROUTES.filter(({ name }) => isAdmin || name !== "Office").map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
      <TabDataListener onCountsChange={setUnreadCounts} />
    </>
  );
}
