import { useState } from "react";
import type { Control } from "react-hook-form";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { buildNewChildValues, pickChangedValues } from "../../domain/office/childForm";
import { childInputSchema, type ChildFormValues, type ChildInput } from "../../domain/office/childInput";
import { addChildOperation, updateChildOperation } from "../../domain/office/operations";
import { useSchemaForm } from "../useSchemaForm";
import { useChildPhotoUploads } from "./useChildPhotoUploads";
import { useOperation } from "./useOperation";

export type ChildFormControl = Control<ChildFormValues, unknown, ChildInput>;

/** `storedValues` follows the server, and is null for a new child. */
export function useChildForm(childId: string, storedValues: ChildFormValues | null, onSaved: () => void) {
  const { facility, classes } = useWorkspace();
  const addChild = useOperation(addChildOperation);
  const updateChild = useOperation(updateChildOperation);
  const [initialValues, setInitialValues] = useState(storedValues);
  const onlyClass = classes.length === 1 ? classes[0] : undefined;

  const schemaForm = useSchemaForm({
    schema: childInputSchema,
    defaultValues: initialValues ?? buildNewChildValues(onlyClass?.id ?? "", facility.openWeekdays),
    async onSubmit(input): Promise<void> {
      if (initialValues) {
        const changes = pickChangedValues(initialValues, schemaForm.form.getValues());
        await updateChild({ childId, ...changes }, `${input.name} saved`);
      } else {
        await addChild({ childId, ...input }, `${input.name} added`);
      }
      deleteUnusedPhotos(input.photoPath, initialValues?.photoPath);
      onSaved();
    },
  });

  const { uploadBlocker, deleteUnusedPhotos } = useChildPhotoUploads(childId, (path) =>
    schemaForm.form.setValue("photoPath", path, { shouldDirty: true }),
  );

  function loadStoredValues(): void {
    setInitialValues(storedValues);
    schemaForm.form.reset(storedValues ?? undefined);
  }

  const remoteChanges = initialValues && storedValues ? pickChangedValues(initialValues, storedValues) : {};
  return {
    ...schemaForm,
    isNew: initialValues === null,
    uploadBlocker,
    remoteChanges,
    loadStoredValues,
    discardPhotos: () => deleteUnusedPhotos(storedValues?.photoPath ?? null),
  };
}
