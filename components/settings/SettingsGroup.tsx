import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Column } from "../ui/Stack";

/** A card of rows under a small heading. */
export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column role="group" aria-label={title} gap="tiny">
      <AppText role="heading" aria-level={2} variant="label" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      <Card>{children}</Card>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { marginLeft: SPACING.tiny, marginBottom: 2 } });
