import ShieldAlert from "lucide-react-native/icons/shield-alert";
import UserCheck from "lucide-react-native/icons/user-check";
import { useFieldArray } from "react-hook-form";
import { OFFICE_LIMITS } from "../../../domain/office/inputs";
import type { ChildFormControl } from "../../../hooks/office/useChildForm";
import { FormTextField } from "../../ui/FormTextField";
import { FieldRow } from "../FieldRow";
import { PeopleCard } from "./PeopleCard";

export function CollectorsCard({ control }: { control: ChildFormControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: "collectors", keyName: "rowKey" });
  return (
    <PeopleCard
      title="May collect"
      icon={UserCheck}
      subject="person who may collect"
      hint="People besides the guardians. Staff choose from them at departure."
      rows={fields}
      maxCount={OFFICE_LIMITS.contactsPerChild}
      onAdd={() => append({ name: "", relation: "", phone: "" })}
      onRemove={remove}
      renderFields={(index) => (
        <FieldRow>
          <FormTextField control={control} name={`collectors.${index}.name`} label="Name" type="name" />
          <FormTextField control={control} name={`collectors.${index}.relation`} label="Relation" />
          <FormTextField control={control} name={`collectors.${index}.phone`} label="Phone" type="phone" />
        </FieldRow>
      )}
    />
  );
}

export function DoNotReleaseCard({ control }: { control: ChildFormControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: "doNotRelease", keyName: "rowKey" });
  return (
    <PeopleCard
      title="Must not collect"
      icon={ShieldAlert}
      subject="person who must not collect"
      hint="Staff are warned at every departure. A guardian listed here still receives entries."
      rows={fields}
      maxCount={OFFICE_LIMITS.contactsPerChild}
      onAdd={() => append({ name: "", note: "" })}
      onRemove={remove}
      renderFields={(index) => (
        <>
          <FormTextField control={control} name={`doNotRelease.${index}.name`} label="Name" type="name" />
          <FormTextField control={control} name={`doNotRelease.${index}.note`} label="What staff should do" />
        </>
      )}
    />
  );
}
