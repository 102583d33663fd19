import { useState } from "react";
import type { Control } from "react-hook-form";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { buildNewChildValues, pickChangedValues } from "../../domain/office/childForm";
import { childInputSchema, type ChildFormValues, type ChildInput } from "../../domain/office/childInput";
import { addChildOperation, updateChildOperation } from "../../domain/office/operations";
import { useSchemaForm } from "../useSchemaForm";
import { useOperation } from "./useOperation";

export type ChildFormControl = Control<ChildFormValues, unknown, ChildInput>;

/** `storedValues` follows the server, and is null for a new child. */
export function useChildForm(childId: string, storedValues: ChildFormValues | null, onSaved: () => void) {
  const { facility, classes } = useWorkspace();
  const uploadQueue = useUploadQueue();
  const addChild = useOperation(addChildOperation);
  const updateChild = useOperation(updateChildOperation);
  const [initialValues, setInitialValues] = useState(storedValues);
  const onlyClass = classes.length === 1 ? classes[0] : undefined;

  const schemaForm = useSchemaForm({
    schema: childInputSchema,
    defaultValues: initialValues ?? buildNewChildValues(onlyClass?.id ?? "", facility.openWeekdays),
    async onSubmit(input): Promise<void> {
      if (initialValues) await saveChanges(initialValues, input);
      else await addChild({ childId, ...input }, `${input.name} added`);
      onSaved();
    },
  });

  async function saveChanges(
    previousValues: ChildFormValues,
    { name, photoPath }: ChildInput,
  ): Promise<void> {
    const changes = pickChangedValues(previousValues, schemaForm.form.getValues());
    await updateChild({ childId, ...changes }, `${name} saved`);
    if (previousValues.photoPath && previousValues.photoPath !== photoPath)
      uploadQueue.deleteStoredFile(previousValues.photoPath);
  }

  function loadStoredValues(): void {
    setInitialValues(storedValues);
    schemaForm.form.reset(storedValues ?? undefined);
  }

  const remoteChanges = initialValues && storedValues ? pickChangedValues(initialValues, storedValues) : {};
  return { ...schemaForm, isNew: initialValues === null, remoteChanges, loadStoredValues };
}
