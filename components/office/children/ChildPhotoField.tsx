import { useController } from "react-hook-form";
import { useUploadHandler } from "../../../hooks/media/useUploads";
import type { ChildFormControl } from "../../../hooks/office/useChildForm";
import { MediaField } from "../../media/MediaField";
import { Field } from "../../ui/Field";

export function ChildPhotoField({ control, childId }: { control: ChildFormControl; childId: string }) {
  const { field, fieldState } = useController({ control, name: "photoPath" });
  const owner = { collection: "children", id: childId, label: "a child’s profile" } as const;
  useUploadHandler(owner, ({ path }) => field.onChange(path));
  return (
    <Field label="Photo" error={fieldState.error?.message}>
      <MediaField
        owner={owner}
        files={field.value ? [{ path: field.value }] : []}
        maxCount={1}
        onRemove={() => field.onChange(null)}
      />
    </Field>
  );
}
