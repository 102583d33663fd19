import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { LAYOUT, SPACING } from "../../constants/theme";
import { FormScrollView } from "./FormScrollView";

/** A scrolling column of cards, at a readable width unless `isWide`. */
export function ScrollContent({ isWide, children }: { isWide?: boolean; children: ReactNode }) {
  return (
    <FormScrollView contentContainerStyle={[styles.content, !isWide && styles.readable]}>
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.medium, padding: SPACING.gutter },
  readable: { width: "100%", maxWidth: LAYOUT.readableWidth, alignSelf: "center" },
});
