import * as v from "valibot";
import { moveChildrenOperation } from "../../../domain/office/operations";
import { formatCount } from "../../../domain/text";
import { useClassNames } from "../../../hooks/office/useClassNames";
import { useOperation } from "../../../hooks/office/useOperation";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { AppText } from "../../ui/AppText";
import { FormClassField } from "../formControls";
import { FormSheet } from "../FormSheet";

const moveFormSchema = v.pick(moveChildrenOperation.input, ["classId"]);

interface MoveChildrenSheetProps {
  selection: readonly { id: string; name: string }[];
  onMoved(): void;
  onClose(): void;
}

export function MoveChildrenSheet({ selection, onMoved, onClose }: MoveChildrenSheetProps) {
  const getClassNames = useClassNames();
  const moveChildren = useOperation(moveChildrenOperation);
  const countText = formatCount(selection.length, "child", "children");
  const { control, ...submission } = useSchemaForm({
    schema: moveFormSchema,
    defaultValues: { classId: "" },
    async onSubmit({ classId }) {
      const childIds = selection.map(({ id }) => id);
      await moveChildren({ childIds, classId }, `${countText} moved to ${getClassNames(classId)}`);
      onMoved();
    },
  });

  return (
    <FormSheet title={`Move ${countText}`} submitLabel="Move now" submission={submission} onClose={onClose}>
      <AppText variant="strong" numberOfLines={4}>
        {selection.map(({ name }) => name).join(", ")}
      </AppText>
      <FormClassField
        control={control}
        name="classId"
        label="New class"
        hint="Today’s attendance and entries go with them. Earlier registers stay as they are."
      />
    </FormSheet>
  );
}
