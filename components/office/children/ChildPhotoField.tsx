import { useController } from "react-hook-form";
import type { ChildFormControl } from "../../../hooks/office/useChildForm";
import { getPhotoOwner } from "../../../hooks/office/useChildPhotoUploads";
import { MediaField } from "../../media/MediaField";
import { Field } from "../../ui/Field";

export function ChildPhotoField({ control, childId }: { control: ChildFormControl; childId: string }) {
  const { field, fieldState } = useController({ control, name: "photoPath" });
  return (
    <Field label="Photo" error={fieldState.error?.message}>
      <MediaField
        owner={getPhotoOwner(childId)}
        files={field.value ? [{ path: field.value }] : []}
        maxCount={1}
        onRemove={() => field.onChange(null)}
      />
    </Field>
  );
}
