import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "../ui/Stack";

/** Fields side by side, each on a line of its own where it would be narrower than `minFieldWidth`. */
export function FieldRow({ minFieldWidth = 200, children }: { minFieldWidth?: number; children: ReactNode }) {
  return (
    <Row wraps gap="medium" style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis: minFieldWidth }]}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  field: { flexGrow: 1, flexShrink: 1 },
});
