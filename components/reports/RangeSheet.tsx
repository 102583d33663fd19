import { Controller } from "react-hook-form";
import {
  dateRangeSchema,
  getDayRange,
  getMonthRange,
  getPastYearRange,
  getWeekRange,
  MAX_RANGE_DAYS,
  shiftRange,
  type DateRange,
} from "../../domain/reports/dateRange";
import type { LocalDate } from "../../domain/schemas";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { DateField } from "../ui/DateField";
import { Sheet } from "../ui/Sheet";
import { Row } from "../ui/Stack";

const PRESETS: Record<string, (today: LocalDate) => DateRange> = {
  Today: getDayRange,
  "This week": getWeekRange,
  "This month": getMonthRange,
  "Last month": (today) => shiftRange(getMonthRange(today), -1),
  "Past year": getPastYearRange,
};

const FIELDS = [
  { name: "from", label: "First day", hint: undefined },
  { name: "to", label: "Last day", hint: `Up to ${MAX_RANGE_DAYS} days at a time.` },
] as const;

interface RangeSheetProps {
  range: DateRange;
  today: LocalDate;
  onChange(range: DateRange): void;
  onClose(): void;
}

export function RangeSheet({ range, today, onChange, onClose }: RangeSheetProps) {
  function applyRange(chosenRange: DateRange) {
    onClose();
    onChange(chosenRange);
  }

  const { control, submitForm } = useSchemaForm({
    schema: dateRangeSchema,
    defaultValues: range,
    onSubmit: applyRange,
  });
  return (
    <Sheet
      title="Choose dates"
      onClose={onClose}
      footer={<Button label="Show these days" onPress={submitForm} />}
    >
      <Row wraps>
        {Object.entries(PRESETS).map(([label, getRange]) => (
          <Chip key={label} label={label} onPress={() => applyRange(getRange(today))} />
        ))}
      </Row>
      {FIELDS.map(({ name, ...fieldProps }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          rules={{ deps: "to" }}
          render={({ field, fieldState }) => (
            <DateField
              {...fieldProps}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
    </Sheet>
  );
}
