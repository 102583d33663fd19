import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { AppText } from "./AppText";
import type { IconGlyph } from "./Icon";
import { IconTile } from "./IconTile";
import { Column } from "./Stack";

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  /** One line that says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Column style={styles.container}>
      <IconTile glyph={icon} size={64} />
      <Column gap="tiny">
        <AppText variant="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACING.large },
  text: { maxWidth: 360, textAlign: "center" },
});
