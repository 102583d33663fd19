import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useIsTablet } from "../../hooks/useIsTablet";
import { ScrollContent } from "./ScrollContent";
import { Column } from "./Stack";

/** Two scrolling groups of cards: side by side on a tablet, and `first` above `second` on a phone. */
export function CardColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isTablet = useIsTablet();
  return (
    <ScrollContent isWide={isTablet}>
      <Column style={isTablet && styles.sideBySide}>
        <Column fills={isTablet}>{first}</Column>
        <Column fills={isTablet}>{second}</Column>
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: "row" } });
