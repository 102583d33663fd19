import { StyleSheet } from "react-native";
import { formatWeekday, WEEKDAYS } from "../../domain/office/calendar";
import { Chip } from "../ui/Chip";
import type { Option } from "../ui/RadioGroup";
import { Row } from "../ui/Stack";

const MAX_COMPACT_LABEL_LENGTH = 3;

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
  const isCompact = options.every((option) => option.label.length <= MAX_COMPACT_LABEL_LENGTH);

  function toggleValue(toggledValue: TValue) {
    const isChecked = (value: TValue) =>
      value === toggledValue ? !values.includes(value) : values.includes(value);
    onChange(options.map(({ value }) => value).filter(isChecked));
  }

  return (
    <Row role="group" aria-label={label} wraps style={isCompact && styles.compactGroup}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
          style={isCompact && styles.compactChip}
        />
      ))}
    </Row>
  );
}

// Seven 44 px weekday chips fit one row of a card on a 390 px phone.
const styles = StyleSheet.create({ compactGroup: { gap: 3 }, compactChip: { paddingHorizontal: 8 } });
