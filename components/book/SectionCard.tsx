import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { EntryRecord } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import type { IconGlyph } from "../ui/Icon";

/** Two cards share a line once the entry is wide enough for both. */
const MIN_CARD_WIDTH = 300;

export interface RecordCardProps {
  row: EntryRow;
  /** What the card shows: the entry as parents have it, or as it is being edited. */
  record: EntryRecord;
  isEditable: boolean;
}

interface SectionCardProps {
  title: string;
  icon: IconGlyph;
  accessory?: ReactNode;
  /** A button that reads "+ Add" unless `text` and `icon` say otherwise. `label` is its accessible name. */
  action?: { label: string; text?: string; icon?: IconGlyph; onPress(): void };
  isEditable: boolean;
  isEmpty: boolean;
  children?: ReactNode;
}

/** One section of an entry. */
export function SectionCard({
  title,
  icon,
  accessory,
  action,
  isEditable,
  isEmpty,
  children,
}: SectionCardProps) {
  return (
    <Card
      title={title}
      icon={icon}
      style={styles.card}
      accessory={
        <>
          {accessory}
          {isEditable && action && (
            <Button
              variant="text"
              icon={action.icon ?? Plus}
              label={action.text ?? "Add"}
              aria-label={action.label}
              onPress={action.onPress}
              style={styles.actionButton}
            />
          )}
          {!isEditable && isEmpty && (
            <AppText variant="caption" color="secondaryText">
              None
            </AppText>
          )}
        </>
      }
    >
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CARD_WIDTH, gap: 6, paddingVertical: 12 },
  // The button's touch target overlaps the card's padding, so that a title row is equally tall with or without it.
  actionButton: { marginVertical: -7, marginRight: -8 },
});
