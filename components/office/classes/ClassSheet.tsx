import { useState } from "react";
import type { ClassRoom } from "../../../domain/office/classRoom";
import { classInputSchema, SLEEP_CHECK_INTERVALS_MINUTES } from "../../../domain/office/facilityInput";
import { deleteClassOperation, saveClassOperation } from "../../../domain/office/operations";
import { useOperation } from "../../../hooks/office/useOperation";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { createId } from "../../../utils/createId";
import { FormTextField } from "../../ui/FormTextField";
import { FormRadioGroup } from "../formControls";
import { FormSheet, type SheetAction } from "../FormSheet";

const SLEEP_CHECK_OPTIONS = [
  { value: null, label: "None" },
  ...SLEEP_CHECK_INTERVALS_MINUTES.map((value) => ({ value, label: String(value) })),
];

/** Adds a class when `classRoom` is null. */
export function ClassSheet({ classRoom, onClose }: { classRoom: ClassRoom | null; onClose(): void }) {
  const [classId] = useState(() => classRoom?.id ?? createId());
  const saveClass = useOperation(saveClassOperation);
  const deleteClass = useOperation(deleteClassOperation);
  const { control, ...submission } = useSchemaForm({
    schema: classInputSchema,
    defaultValues: { name: classRoom?.name ?? "", sleepCheckMinutes: classRoom?.sleepCheckMinutes ?? null },
    async onSubmit(input) {
      await saveClass({ classId, ...input }, `${input.name} saved`);
      onClose();
    },
  });

  const buildDeleteAction = ({ name }: ClassRoom): SheetAction => ({
    label: "Delete class",
    question: `Delete ${name}? It must have no children. Its past days stay in the register.`,
    isDestructive: true,
    run: () => deleteClass({ classId }, `${name} deleted`),
  });

  return (
    <FormSheet
      title={classRoom?.name ?? "New class"}
      submitLabel="Save class"
      submission={submission}
      actions={classRoom ? [buildDeleteAction(classRoom)] : []}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Class name" type="name" autoFocus={!classRoom} />
      <FormRadioGroup
        control={control}
        name="sleepCheckMinutes"
        label="Minutes between sleep checks"
        hint="While a child sleeps, staff see when the next check is due."
        options={SLEEP_CHECK_OPTIONS}
      />
    </FormSheet>
  );
}
