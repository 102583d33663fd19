import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import type * as v from "valibot";
import { describeError, getErrorField } from "../lib/firebase/errors";

interface SchemaFormOptions<TInput, TOutput> {
  schema: v.GenericSchema<TInput, TOutput>;
  defaultValues: DefaultValues<TInput>;
  onSubmit(values: TOutput): Promise<unknown> | void;
  describeSubmitError?(error: unknown): string;
}

/**
 * A form checked by `schema`. An error thrown by `onSubmit` appears beside the field that the server named, or
 * else in `submitError`. What was typed always stays.
 */
export function useSchemaForm<TInput extends FieldValues, TOutput>({
  schema,
  defaultValues,
  onSubmit,
  describeSubmitError = describeError,
}: SchemaFormOptions<TInput, TOutput>) {
  const form = useForm<TInput, unknown, TOutput>({ resolver: valibotResolver(schema), defaultValues });
  const { errors, isSubmitting, isDirty } = form.formState;

  const validateAndSubmit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = getErrorField(error) as Path<TInput> | null;
      const isFormField = field !== null && form.getValues(field) !== undefined;
      form.setError(
        isFormField ? field : "root",
        { message: describeSubmitError(error) },
        { shouldFocus: true },
      );
    }
  });

  function submitForm(): void {
    if (!isSubmitting) void validateAndSubmit();
  }

  return {
    form,
    control: form.control,
    submitForm,
    submitError: errors.root?.message ?? null,
    isSubmitting,
    isDirty,
  };
}
