import { useState } from "react";
import type { LocalDate } from "../../domain/schemas";
import { Button } from "./Button";
import { DateField } from "./DateField";
import { Sheet } from "./Sheet";

interface DateSheetProps {
  date: LocalDate;
  today: LocalDate;
  onChange(date: LocalDate): void;
  onClose(): void;
}

export function DateSheet({ date, today, onChange, onClose }: DateSheetProps) {
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(date);
  const isValid = chosenDate !== null && chosenDate <= today;

  function openDate(dateToOpen: LocalDate) {
    onClose();
    onChange(dateToOpen);
  }

  return (
    <Sheet
      title="Choose a day"
      onClose={onClose}
      footer={
        <>
          <Button label="Open this day" disabled={!isValid} onPress={() => isValid && openDate(chosenDate)} />
          {date !== today && (
            <Button label="Back to today" variant="secondary" onPress={() => openDate(today)} />
          )}
        </>
      }
    >
      <DateField
        label="Day"
        value={chosenDate}
        onChange={setChosenDate}
        error={isValid ? null : "Choose today or an earlier day."}
      />
    </Sheet>
  );
}
