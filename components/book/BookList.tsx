import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import type { EntryRow } from "../../domain/book/entryRows";
import type { LocalDate } from "../../domain/schemas";
import { useParentEntries } from "../../hooks/book/useParentEntries";
import { useStableCallback } from "../../hooks/useStableCallback";
import { List } from "../ui/List";
import { BookRow } from "./BookRow";

interface BookListProps {
  classId: string;
  date: LocalDate;
  rows: EntryRow[];
  selectedChildId: string | undefined;
  onSelect(childId: string): void;
}

export function BookList({ classId, date, rows, selectedChildId, onSelect }: BookListProps) {
  const parentEntriesState = useParentEntries(classId, date);
  const handleSelect = useStableCallback(onSelect);
  return (
    <List
      data={rows}
      renderItem={({ item }) => (
        <BookRow
          row={item}
          parentEntriesState={parentEntriesState}
          isSelected={item.day.childId === selectedChildId}
          onSelect={handleSelect}
        />
      )}
      keyExtractor={(row) => row.day.childId}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
});
