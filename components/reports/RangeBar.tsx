import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { formatDateRange, getRangeUnit, shiftRange, type DateRange } from "../../domain/reports/dateRange";
import { useToday } from "../../hooks/useNow";
import { FilterButton } from "../ui/FilterButton";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";
import { RangeSheet } from "./RangeSheet";

/** Steps through ranges of one length, up to the one that holds today. It belongs inside a header. */
export function RangeBar({ range, onChange }: { range: DateRange; onChange(range: DateRange): void }) {
  const today = useToday();
  const [isChoosing, setIsChoosing] = useState(false);
  const unit = getRangeUnit(range);
  return (
    <Row>
      <IconButton
        variant="header"
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        onPress={() => onChange(shiftRange(range, -1))}
      />
      <FilterButton
        text={formatDateRange(range)}
        purpose="choose dates"
        onPress={() => setIsChoosing(true)}
      />
      <IconButton
        variant="header"
        icon={ChevronRight}
        label={`Next ${unit}`}
        disabled={range.to >= today}
        onPress={() => onChange(shiftRange(range, 1))}
      />
      {isChoosing && (
        <RangeSheet range={range} today={today} onChange={onChange} onClose={() => setIsChoosing(false)} />
      )}
    </Row>
  );
}
