import { ActivityIndicator, StyleSheet } from "react-native";
import { SPACING, type ColorName } from "../../constants/theme";
import { useActiveTheme } from "../../hooks/useActiveTheme";

export function Spinner({ color = "primary" }: { color?: ColorName }) {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={useActiveTheme().colors[color]}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACING.large } });
