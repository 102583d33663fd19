import WifiOff from "lucide-react-native/icons/wifi-off";
import { createElement, useEffect, type ComponentType } from "react";
import { create } from "zustand";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Spinner } from "../../components/ui/Spinner";
import { MESSAGES } from "../../constants/messages";

/** Long enough for Today to draw first. */
const BACKGROUND_LOAD_DELAY_MS = 500;

export type LazyChunk = typeof import("./lazyChunk");

const useChunkStore = create<{ chunk: LazyChunk | null; hasFailed: boolean }>(() => ({
  chunk: null,
  hasFailed: false,
}));

function loadChunk(): void {
  if (useChunkStore.getState().chunk) return;
  import("./lazyChunk").then(
    (chunk) => useChunkStore.setState({ chunk }),
    () => useChunkStore.setState({ hasFailed: true }),
  );
}

/** Keeps a screen's code out of start-up. Unlike `React.lazy`, a loaded screen never suspends and a failed load can retry. */
export function createLazyScreen<TProps extends object>(
  selectScreen: (chunk: LazyChunk) => ComponentType<TProps>,
  { loadsInBackground = false } = {},
): ComponentType<TProps> {
  return function LazyScreen(props: TProps) {
    const { chunk, hasFailed } = useChunkStore();
    useEffect(() => {
      const timer = setTimeout(loadChunk, loadsInBackground ? BACKGROUND_LOAD_DELAY_MS : 0);
      return () => clearTimeout(timer);
    }, []);
    if (chunk) return createElement(selectScreen(chunk), props);
    if (loadsInBackground) return null;
    if (!hasFailed) return <Spinner />;
    return (
      <EmptyState icon={WifiOff} title="This screen could not be loaded" message={MESSAGES.noConnection}>
        <Button label="Try again" variant="secondary" onPress={loadChunk} />
      </EmptyState>
    );
  };
}
