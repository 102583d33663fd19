import type { LocalDate } from "../../domain/schemas";
import type { FieldProps } from "./Field";

export interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  onChange(value: LocalDate | null): void;
}
