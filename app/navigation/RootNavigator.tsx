import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { useSession } from "../../contexts/SessionContext";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { addDays } from "../../domain/time/zonedTime";
import { useActiveTheme } from "../../hooks/useActiveTheme";
import { useToday } from "../../hooks/useNow";
import { useSelectedClass } from "../../hooks/useSelectedClass";
import { ClassPickerScreen } from "../account/ClassPickerScreen";
import { RecoveryBoundary } from "../RecoveryBoundary";
import { createLazyScreen } from "./lazyScreen";
import { LINKING } from "./linking";
import type { StackParamList } from "./routeTypes";
import { STACK_ROUTES } from "./stackRoutes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

/** Their chunk holds every other screen, so that each opens at once and without a connection. */
const BackgroundTasks = createLazyScreen((chunk) => chunk.BackgroundTasks, {
  loadsInBackground: true,
});

/** The class picker comes first. It does not interrupt later, such as when an admin adds the first class. */
function TabsScreen() {
  const { availableClasses, selectedClass } = useSelectedClass();
  const needsClass = !selectedClass && availableClasses.length > 0;
  const [hasEntered, setHasEntered] = useState(!needsClass);
  if (!needsClass && !hasEntered) setHasEntered(true);
  return hasEntered ? <TabNavigator /> : <ClassPickerScreen />;
}

export function RootNavigator() {
  const { isDark } = useActiveTheme();
  const { cache } = useSession();
  const isAdmin = useWorkspace().user.role === "admin";
  const today = useToday();

  useEffect(() => cache.evictResultsBefore(addDays(today, -1)), [cache, today]);

  return (
    <NavigationContainer
      linking={LINKING}
      theme={isDark ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={({ children, navigation, route }) => (
          <RecoveryBoundary onLeave={route.name === "Tabs" ? undefined : navigation.goBack}>
            {children}
          </RecoveryBoundary>
        )}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabsScreen} />
        {STACK_ROUTES.filter(({ path }) => isAdmin || !path.startsWith("office/")).map(
          ({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ),
        )}
      </Stack.Navigator>
      <BackgroundTasks />
    </NavigationContainer>
  );
}
