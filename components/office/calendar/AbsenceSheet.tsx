import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useController } from "react-hook-form";
import type { Child } from "../../../domain/office/child";
import { planAbsenceOperation } from "../../../domain/office/operations";
import { useOperation } from "../../../hooks/office/useOperation";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { createId } from "../../../utils/createId";
import { Field } from "../../ui/Field";
import { FormTextField } from "../../ui/FormTextField";
import { IconButton } from "../../ui/IconButton";
import { ChildRow } from "../ChildRow";
import { ChildSearch } from "../ChildSearch";
import { FormSheet } from "../FormSheet";
import { DateRangeFields, EMPTY_RANGE } from "./DateRangeFields";

export function AbsenceSheet({ roster, onClose }: { roster: readonly Child[]; onClose(): void }) {
  const [absenceId] = useState(() => createId());
  const planAbsence = useOperation(planAbsenceOperation);
  const { control, ...submission } = useSchemaForm({
    schema: planAbsenceOperation.input,
    defaultValues: { absenceId, childIds: [], range: EMPTY_RANGE, reason: "" },
    onSubmit: (input) => planAbsence(input, "Absence saved").then(onClose),
  });
  const {
    field: { value: childIds, onChange: setChildIds },
    fieldState,
  } = useController({ control, name: "childIds" });
  const removeChild = (child: Child) => setChildIds(childIds.filter((id) => id !== child.id));

  return (
    <FormSheet title="Plan an absence" submitLabel="Save absence" submission={submission} onClose={onClose}>
      <Field label="Who is away" error={fieldState.error?.message}>
        {roster
          .filter(({ id }) => childIds.includes(id))
          .map((child) => (
            <ChildRow
              key={child.id}
              child={child}
              trailing={
                <IconButton icon={X} label={`Remove ${child.name}`} onPress={() => removeChild(child)} />
              }
            />
          ))}
        <ChildSearch
          label="Search for a child"
          excludedIds={childIds}
          onChoose={({ id }) => setChildIds([...childIds, id])}
        />
      </Field>
      <DateRangeFields control={control} />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="Shown on the tile, such as Holiday."
      />
    </FormSheet>
  );
}
