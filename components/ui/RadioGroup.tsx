import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { Chip } from "./Chip";
import { Row } from "./Stack";

export interface Option<TValue> {
  value: TValue;
  label: string;
}

interface RadioGroupProps<TValue> {
  /** The group's accessible name. It is not drawn. */
  label: string;
  options: readonly Option<TValue>[];
  value: TValue | undefined;
  onChange(value: TValue): void;
}

/** One row of chips that share the width. */
export function RadioGroup<TValue>({ label, options, value, onChange }: RadioGroupProps<TValue>) {
  return (
    <Row role="radiogroup" aria-label={label} wraps style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  option: { flexGrow: 1, paddingHorizontal: SPACING.small },
});
