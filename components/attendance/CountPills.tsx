import {
  COUNT_CATEGORIES,
  type AttendanceCounts,
  type CountCategory,
} from "../../domain/attendance/attendanceCounts";
import { HeaderPills } from "../ui/HeaderPills";

export const COUNT_LABELS: Record<CountCategory, string> = {
  expected: "Expected",
  present: "Present",
  absent: "Absent",
  departed: "Departed",
  notYetArrived: "Not yet arrived",
};

interface CountPillsProps {
  /** Null while the day is loading. */
  counts: AttendanceCounts | null;
  selected: CountCategory;
  onSelect(category: CountCategory): void;
}

export function CountPills({ counts, selected, onSelect }: CountPillsProps) {
  return (
    <HeaderPills
      label="Show children"
      options={COUNT_CATEGORIES.map((category) => ({
        value: category,
        label: COUNT_LABELS[category],
        count: counts?.[category] ?? "–",
      }))}
      value={selected}
      onChange={(category) => onSelect(category === selected ? "expected" : category)}
    />
  );
}
