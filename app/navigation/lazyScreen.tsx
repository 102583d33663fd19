import WifiOff from "lucide-react-native/icons/wifi-off";
import { useEffect, type ComponentType } from "react";
import { createStore, useStore } from "zustand";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Spinner } from "../../components/ui/Spinner";
import { MESSAGES } from "../../constants/messages";

const screenLoaders: (() => void)[] = [];

/** Loads every screen, so that each opens at once and without a connection. */
export function preloadScreens(): void {
  for (const loadScreen of screenLoaders) loadScreen();
}

/** Keeps a screen's code out of start-up. Unlike `React.lazy`, a preloaded screen never suspends and a failed load can retry. */
export function createLazyScreen<TProps extends object>(
  importScreen: () => Promise<ComponentType<TProps>>,
  { drawsPlaceholder = true } = {},
): ComponentType<TProps> {
  const store = createStore<{ Component: ComponentType<TProps> | null; hasFailed: boolean }>(() => ({
    Component: null,
    hasFailed: false,
  }));

  function loadScreen(): void {
    if (store.getState().Component) return;
    importScreen().then(
      (Component) => store.setState({ Component }),
      () => store.setState({ hasFailed: true }),
    );
  }
  screenLoaders.push(loadScreen);

  return function LazyScreen(props: TProps) {
    const { Component, hasFailed } = useStore(store);
    useEffect(() => loadScreen(), []);
    if (Component) return <Component {...props} />;
    if (!drawsPlaceholder) return null;
    if (!hasFailed) return <Spinner />;
    return (
      <EmptyState icon={WifiOff} title="This screen could not be loaded" message={MESSAGES.noConnection}>
        <Button label="Try again" variant="secondary" onPress={loadScreen} />
      </EmptyState>
    );
  };
}
