import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { EntryRow } from "../../domain/book/entryRows";
import { IconButton } from "../ui/IconButton";

interface ChildStepperProps {
  rows: readonly EntryRow[];
  row: EntryRow;
  variant: "header" | "tinted";
  onSelect(childId: string): void;
}

/** Previous and next child. It wraps around, so that a round can start from any child. */
export function ChildStepper({ rows, row, variant, onSelect }: ChildStepperProps) {
  if (rows.length < 2) return null;

  function selectAtOffset(offset: number): void {
    const { day } = rows.at((rows.indexOf(row) + offset) % rows.length) ?? row;
    onSelect(day.childId);
  }

  return (
    <>
      <IconButton
        variant={variant}
        icon={ChevronLeft}
        label="Previous child"
        onPress={() => selectAtOffset(-1)}
      />
      <IconButton
        variant={variant}
        icon={ChevronRight}
        label="Next child"
        onPress={() => selectAtOffset(1)}
      />
    </>
  );
}
