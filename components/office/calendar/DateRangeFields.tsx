import type { Control, Path } from "react-hook-form";
import { FormDateField } from "../formControls";

type RangeValues = { range: { from: string | null; to: string | null } };

export const EMPTY_RANGE = { from: null, to: null };

export function DateRangeFields<TValues extends RangeValues, TOutput>({
  control,
}: {
  control: Control<TValues, unknown, TOutput>;
}) {
  // `Path` does not resolve for a generic type, although the constraint guarantees both keys.
  return (
    <>
      <FormDateField control={control} name={"range.from" as Path<TValues>} label="First day" />
      <FormDateField
        control={control}
        name={"range.to" as Path<TValues>}
        label="Last day"
        hint="Leave empty for a single day."
      />
    </>
  );
}
