import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useHasElapsed } from "../../hooks/useHasElapsed";

const DOUBLE_TAP_MS = 350;

/** Controls that appear under the finger ignore touches at first, so the second half of a double tap misses them. */
export function DoubleTapGuard({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  return <View style={[style, !useHasElapsed(DOUBLE_TAP_MS) && styles.locked]}>{children}</View>;
}

const styles = StyleSheet.create({ locked: { pointerEvents: "box-only" } });
