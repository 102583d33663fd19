import type { Path, UseFormReturn } from "react-hook-form";
import { MIN_PASSWORD_LENGTH } from "../../domain/account/password";
import { FormTextField } from "../ui/FormTextField";

type NewPasswordValues = { password: string; confirmation: string };

interface NewPasswordFieldsProps<TValues extends NewPasswordValues, TOutput> {
  form: UseFormReturn<TValues, unknown, TOutput>;
  onSubmit(): void;
}

export function NewPasswordFields<TValues extends NewPasswordValues, TOutput>({
  form,
  onSubmit,
}: NewPasswordFieldsProps<TValues, TOutput>) {
  // `Path` does not resolve for a generic type, although the constraint guarantees both keys.
  const passwordName = "password" as Path<TValues>;
  const confirmationName = "confirmation" as Path<TValues>;
  return (
    <>
      <FormTextField
        control={form.control}
        name={passwordName}
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words are easy to remember.`}
        type="password"
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(confirmationName)}
      />
      <FormTextField
        control={form.control}
        name={confirmationName}
        label="New password again"
        type="password"
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
