import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import type { Child } from "../../../domain/office/child";
import { OFFICE_LIMITS } from "../../../domain/office/inputs";
import type { ChildFormControl } from "../../../hooks/office/useChildForm";
import { useChildren } from "../../../hooks/office/useChildren";
import { useSiblingGuardians } from "../../../hooks/office/useSiblingGuardians";
import { describeError } from "../../../lib/firebase/errors";
import { getLoadedData } from "../../../stores/loadState";
import { createId } from "../../../utils/createId";
import { Field } from "../../ui/Field";
import { FormTextField } from "../../ui/FormTextField";
import { ChildSearch } from "../ChildSearch";
import { FieldRow } from "../FieldRow";
import { PeopleCard } from "./PeopleCard";

const MAX_COUNT = OFFICE_LIMITS.guardiansPerChild;

export function GuardiansCard({ control, childId }: { control: ChildFormControl; childId: string }) {
  // The default `keyName` would overwrite each guardian's own `id`.
  const { fields, append, remove } = useFieldArray({ control, name: "guardians", keyName: "rowKey" });
  const children = getLoadedData(useChildren()) ?? [];
  const fetchGuardians = useSiblingGuardians();
  const [sharingError, setSharingError] = useState<string | null>(null);

  async function shareGuardians(sibling: Child) {
    setSharingError(null);
    try {
      const guardians = await fetchGuardians(sibling.id);
      const additions = guardians.filter((guardian) => !fields.some(({ id }) => id === guardian.id));
      if (additions.length === 0) setSharingError(`${sibling.name} has no guardians to add here.`);
      else if (fields.length + additions.length > MAX_COUNT)
        setSharingError(`That would make more than ${MAX_COUNT} guardians. Remove one first.`);
      else append(additions, { shouldFocus: false });
    } catch (error) {
      setSharingError(describeError(error));
    }
  }

  function describeSharing(index: number): string | undefined {
    const guardianId = fields[index]?.id ?? "";
    const siblings = children.filter(
      ({ id, guardianIds }) => id !== childId && guardianIds.includes(guardianId),
    );
    return siblings.length > 0 ? `Shared with ${siblings.map(({ name }) => name).join(", ")}.` : undefined;
  }

  return (
    <PeopleCard
      title="Guardians"
      icon={Users}
      subject="guardian"
      hint="They receive entries and notices. To replace one with a different person, remove them and add the other."
      rows={fields}
      maxCount={MAX_COUNT}
      onAdd={() => append({ id: createId(), isNew: true, name: "", phone: "" })}
      onRemove={remove}
      renderFields={(index) => (
        <FieldRow>
          <FormTextField
            control={control}
            name={`guardians.${index}.name`}
            label="Name"
            type="name"
            hint={describeSharing(index)}
          />
          <FormTextField control={control} name={`guardians.${index}.phone`} label="Phone" type="phone" />
        </FieldRow>
      )}
    >
      {children.some(({ id }) => id !== childId) && (
        <Field label="Share a sibling’s guardians" error={sharingError}>
          <ChildSearch label="Search for a sibling" excludedIds={[childId]} onChoose={shareGuardians} />
        </Field>
      )}
    </PeopleCard>
  );
}
