import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { DateField } from "../ui/DateField";
import { Field, type FieldProps } from "../ui/Field";
import { RadioGroup, type Option } from "../ui/RadioGroup";
import { Select } from "../ui/Select";
import { CheckboxChips } from "./CheckboxChips";

/** More classes than this would fill a phone's screen with chips. */
const MAX_CLASS_CHIPS = 12;

interface FormControlProps<TValues extends FieldValues, TOutput> extends FieldProps {
  control: Control<TValues, unknown, TOutput>;
  name: Path<TValues>;
}

type ChoiceProps<TValues extends FieldValues, TOutput> = FormControlProps<TValues, TOutput> & {
  options: readonly Option<string | number | null>[];
};

export function FormDateField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...fieldProps
}: FormControlProps<TValues, TOutput>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormRadioGroup<TValues extends FieldValues, TOutput>({
  control,
  name,
  options,
  ...fieldProps
}: ChoiceProps<TValues, TOutput>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <RadioGroup label={fieldProps.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function FormCheckboxChips<TValues extends FieldValues, TOutput>({
  control,
  name,
  options,
  ...fieldProps
}: ChoiceProps<TValues, TOutput>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <CheckboxChips
        label={fieldProps.label}
        options={options}
        values={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function FormClassField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...fieldProps
}: FormControlProps<TValues, TOutput>) {
  const { field, fieldState } = useController({ control, name });
  const options = useWorkspace().classes.map((classRoom) => ({ value: classRoom.id, label: classRoom.name }));
  const choiceProps = { label: fieldProps.label, value: String(field.value), onChange: field.onChange };
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      {options.length <= MAX_CLASS_CHIPS ? (
        <RadioGroup {...choiceProps} options={options} />
      ) : (
        <Select {...choiceProps} options={[{ value: "", label: "Choose a class" }, ...options]} />
      )}
    </Field>
  );
}
