import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING, type Tone } from "../../constants/theme";
import type { EntryRow } from "../../domain/book/entryRows";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Stack";

interface RoomChildCardProps {
  row: EntryRow;
  /** Shown beside the name. */
  badge?: ReactNode;
  detail?: string | null;
  /** A control at the end of the name's line. */
  control?: ReactNode;
  tone?: Tone;
  /** True on a screen that adds rows to entries, where the card says if the child's has been sent. */
  addsRow?: boolean;
  children?: ReactNode;
}

export function RoomChildCard({ row, badge, detail, control, tone, addsRow, children }: RoomChildCardProps) {
  return (
    <Card role="group" aria-label={row.name} tone={tone} style={styles.card}>
      <Row>
        <Avatar name={row.name} photoPath={row.child?.photoPath} size={40} />
        <Column gap="none" fills>
          <Row wraps style={styles.nameLine}>
            <AppText variant="name">{row.name}</AppText>
            {badge}
          </Row>
          {!!detail && (
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          )}
        </Column>
        {control}
      </Row>
      {children}
      {addsRow && row.entry.status !== "draft" && (
        <AppText variant="captionStrong" tone="warning">
          Entry already sent: this becomes a late addition.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.small, paddingHorizontal: SPACING.medium, paddingVertical: 10 },
  nameLine: { rowGap: 0 },
});
