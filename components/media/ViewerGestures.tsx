import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Directions, Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

/** Two quick scrolls must not count as a double tap. */
const MAX_TAP_DISTANCE = 30;

interface ViewerGesturesProps {
  isZoomed: boolean;
  /** `factor` is the change in scale since the previous call. */
  onPinch(factor: number): void;
  onDoubleTap(): void;
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe(step: number): void;
  children: ReactNode;
}

/** Pinch and double tap to zoom. A swipe changes the photo, unless `isZoomed`, when it scrolls instead. */
export function ViewerGestures({ isZoomed, onPinch, onDoubleTap, onSwipe, children }: ViewerGesturesProps) {
  function createSwipe(direction: Directions, step: number) {
    return Gesture.Fling()
      .runOnJS(true)
      .direction(direction)
      .enabled(!isZoomed)
      .onStart(() => onSwipe(step));
  }

  const gesture = Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onPinch(scaleChange))
      .withTestId("pinch"),
    Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(MAX_TAP_DISTANCE).onStart(onDoubleTap),
    createSwipe(Directions.LEFT, 1).withTestId("swipe-left"),
    createSwipe(Directions.RIGHT, -1),
  );

  // On Android a modal is a separate window, which the app's own gesture root does not cover.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View style={styles.surface}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
