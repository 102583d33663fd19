import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import type { LocalDate } from "../../domain/schemas";
import { addDays, formatDate } from "../../domain/time/zonedTime";
import { DateSheet } from "./DateSheet";
import { FilterButton } from "./FilterButton";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";

interface DateBarProps {
  date: LocalDate;
  today: LocalDate;
  onChange(date: LocalDate): void;
}

/** Steps through the days up to today. It belongs inside a header. */
export function DateBar({ date, today, onChange }: DateBarProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const text = formatDate(date, date === today ? "'Today,' d LLLL" : "ccc d LLLL");
  return (
    <Row>
      <IconButton
        variant="header"
        icon={ChevronLeft}
        label="Previous day"
        onPress={() => onChange(addDays(date, -1))}
      />
      <FilterButton text={text} purpose="choose a day" onPress={() => setIsChoosing(true)} />
      <IconButton
        variant="header"
        icon={ChevronRight}
        label="Next day"
        disabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isChoosing && (
        <DateSheet date={date} today={today} onChange={onChange} onClose={() => setIsChoosing(false)} />
      )}
    </Row>
  );
}
