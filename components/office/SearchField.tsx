import { TextField } from "../ui/TextField";

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  return (
    <TextField
      hidesLabel
      type="search"
      label={label}
      placeholder={label}
      enterKeyHint="search"
      value={value}
      onChangeText={onChange}
    />
  );
}
