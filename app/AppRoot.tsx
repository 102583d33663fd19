import { StatusBar } from "expo-status-bar";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ServicesContext, type AppServices } from "../contexts/ServicesContext";
import { SessionContext, SignInContext } from "../contexts/SessionContext";
import { ActiveThemeContext, useSystemTheme } from "../hooks/useActiveTheme";
import type { SignInStore } from "../stores/signInStore";
import { GestureRoot } from "./GestureRoot";
import { createLazyScreen } from "./navigation/lazyScreen";
import { PushRegistrarProvider } from "./push/PushRegistrarProvider";
import { RecoveryBoundary } from "./RecoveryBoundary";
import { WorkspaceGate } from "./WorkspaceGate";

const SignInScreen = createLazyScreen((chunk) => chunk.SignInScreen);

export function AppRoot({ services, signInStore }: { services: AppServices; signInStore: SignInStore }) {
  const theme = useSystemTheme();
  const state = useStore(signInStore.store);
  return (
    <ServicesContext value={services}>
      <SignInContext value={signInStore}>
        <PushRegistrarProvider>
          <ActiveThemeContext value={theme}>
            <GestureRoot style={{ flex: 1, backgroundColor: theme.colors.page }}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar style="light" />
                <RecoveryBoundary>
                  {state.status === "signedOut" && <SignInScreen {...state} />}
                  {state.status === "signedIn" && (
                    <SessionContext value={state.session}>
                      <WorkspaceGate />
                    </SessionContext>
                  )}
                </RecoveryBoundary>
              </SafeAreaProvider>
            </GestureRoot>
          </ActiveThemeContext>
        </PushRegistrarProvider>
      </SignInContext>
    </ServicesContext>
  );
}
