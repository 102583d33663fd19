import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "../../constants/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | "none";
  /** Takes the free space in its parent. */
  fills?: boolean;
}

export function Column({ gap = "medium", fills, style, ...viewProps }: StackProps) {
  return (
    <View {...viewProps} style={[gap !== "none" && { gap: SPACING[gap] }, fills && styles.fill, style]} />
  );
}

export function Row({ gap = "small", wraps, style, ...stackProps }: StackProps & { wraps?: boolean }) {
  return <Column {...stackProps} gap={gap} style={[styles.row, wraps && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  fill: { flex: 1 },
});
