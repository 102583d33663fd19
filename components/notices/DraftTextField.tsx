import { useAutosavedText } from "../../hooks/useAutosavedText";
import { TextField, type TextFieldProps } from "../ui/TextField";

interface DraftTextFieldProps extends TextFieldProps {
  savedText: string;
  maxLength: number;
  onSave(text: string): void;
}

export function DraftTextField({ savedText, maxLength, onSave, error, ...fieldProps }: DraftTextFieldProps) {
  const textProps = useAutosavedText(savedText, onSave);
  const { value } = textProps;
  const limitError =
    value.length >= maxLength
      ? `Limit of ${maxLength} characters reached. Anything past it is left out.`
      : null;
  return (
    <TextField
      {...fieldProps}
      {...textProps}
      maxLength={maxLength}
      hint={`${value.length}/${maxLength}`}
      // `error` is about the saved text, so it goes as soon as the user types.
      error={limitError ?? (value === savedText ? error : null)}
    />
  );
}
