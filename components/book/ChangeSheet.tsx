import type { ReactNode } from "react";
import type { Control, DefaultValues, FieldValues, Path } from "react-hook-form";
import type * as v from "valibot";
import type { EntryChange } from "../../domain/book/entryChange";
import type { EntryRow } from "../../domain/book/entryRows";
import { useChangeBatch } from "../../hooks/book/useChangeBatch";
import { useEntryChanges } from "../../hooks/book/useEntryChanges";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { Button } from "../ui/Button";
import { EditSheet } from "../ui/EditSheet";

export interface RowEdit<TRow> {
  /** The stored row when the sheet opened, or null for a new one. */
  before: TRow | null;
  /** The row that the form starts from. */
  initial: TRow;
}

export interface RowSheetProps<TRow> extends RowEdit<TRow> {
  row: EntryRow;
  onClose(): void;
}

interface ChangeSheetProps<TInput extends FieldValues, TOutput> {
  /** Such as "Meal". */
  subject: string;
  row: EntryRow;
  schema: v.GenericSchema<TInput, TOutput>;
  defaultValues: DefaultValues<TInput>;
  /** The field beside which a refusal of the change appears. */
  refusalField: Path<TInput>;
  buildChange(values: TOutput): EntryChange;
  /** Null for a row that is not in the entry yet. */
  removal: EntryChange | null;
  onClose(): void;
  children(control: Control<TInput, unknown, TOutput>, submitForm: () => void): ReactNode;
}

/** A form for one row or value of an entry. What was typed stays when the change is refused. */
export function ChangeSheet<TInput extends FieldValues, TOutput>(props: ChangeSheetProps<TInput, TOutput>) {
  const { subject, row, schema, defaultValues, refusalField, buildChange, removal, onClose, children } =
    props;
  const { recordChange } = useEntryChanges();
  const recordBatch = useChangeBatch();
  const { form, control, submitForm, isDirty } = useSchemaForm({
    schema,
    defaultValues,
    onSubmit: saveValues,
  });

  function saveValues(values: TOutput): void {
    const outcome = recordChange(row, buildChange(values));
    if (outcome.status === "refused") form.setError(refusalField, { message: outcome.refusal.message });
    else onClose();
  }

  function removeRow(change: EntryChange): void {
    recordBatch(`${subject} removed`, [{ row, change }]);
    onClose();
  }

  const footer = (
    <>
      <Button label="Save" onPress={submitForm} />
      {removal && <Button label="Remove" variant="secondary" onPress={() => removeRow(removal)} />}
    </>
  );
  return (
    <EditSheet title={`${subject} for ${row.name}`} footer={footer} isDirty={isDirty} onClose={onClose}>
      {children(control, submitForm)}
    </EditSheet>
  );
}
