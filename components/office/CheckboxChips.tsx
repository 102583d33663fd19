import { StyleSheet } from "react-native";
import { formatWeekday, WEEKDAYS } from "../../domain/office/calendar";
import { Chip } from "../ui/Chip";
import type { Option } from "../ui/RadioGroup";
import { Row } from "../ui/Stack";

export const WEEKDAY_OPTIONS = WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, "short") }));

interface CheckboxChipsProps<TValue> {
  /** The group's accessible name. It is not drawn. */
  label: string;
  options: readonly Option<TValue>[];
  values: readonly TValue[];
  /** Receives the checked values in the order of `options`. */
  onChange(values: TValue[]): void;
}

export function CheckboxChips<TValue>({ label, options, values, onChange }: CheckboxChipsProps<TValue>) {
  const isWeek = options === WEEKDAY_OPTIONS;

  function toggleValue(toggledValue: TValue) {
    const isChecked = (value: TValue) =>
      value === toggledValue ? !values.includes(value) : values.includes(value);
    onChange(options.map(({ value }) => value).filter(isChecked));
  }

  return (
    <Row role="group" aria-label={label} wraps style={isWeek && styles.week}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
          style={isWeek && styles.weekday}
        />
      ))}
    </Row>
  );
}

// Seven 44 px weekday chips fit one row of a card on a 390 px phone.
const styles = StyleSheet.create({ week: { gap: 3 }, weekday: { paddingHorizontal: 8 } });
