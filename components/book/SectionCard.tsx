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
  addAction?: { label: string; onPress(): void };
  isEditable: boolean;
  isEmpty: boolean;
  children?: ReactNode;
}

/** One section of an entry. */
export function SectionCard({
  title,
  icon,
  accessory,
  addAction,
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
          {isEditable && addAction && (
            <Button
              variant="text"
              icon={Plus}
              label="Add"
              aria-label={addAction.label}
              onPress={addAction.onPress}
              style={styles.addButton}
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
  card: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CARD_WIDTH, gap: 8 },
  // The button's touch target overlaps the card's padding, so that a title row is equally tall with or without it.
  addButton: { marginVertical: -7, marginRight: -8 },
});
