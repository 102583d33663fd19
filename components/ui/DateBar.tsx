import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { LAYOUT } from "../../constants/theme";
import type { LocalDate } from "../../domain/schemas";
import { addDays, formatDate } from "../../domain/time/zonedTime";
import { AppText } from "./AppText";
import { DateSheet } from "./DateSheet";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";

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
      <Touchable aria-label={`${text}, choose a day`} onPress={() => setIsChoosing(true)} style={styles.date}>
        <AppText variant="strong" color="onSolid">
          {text}
        </AppText>
      </Touchable>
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

const styles = StyleSheet.create({
  date: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 156,
    minHeight: LAYOUT.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
