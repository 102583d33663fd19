import type { ChildFormValues } from "../../../domain/office/childInput";

const FIELD_NAMES: Record<keyof ChildFormValues, string> = {
  name: "name",
  classId: "class",
  birthDate: "birth date",
  photoPath: "photo",
  guardians: "guardians",
  schedule: "weekly schedule",
  allergies: "allergies",
  careNotes: "care notes",
  collectors: "people who may collect",
  doNotRelease: "people who must not collect",
  startDate: "first day",
  leaveDate: "last day",
};

/** Names the child form's fields that are keys of `valuesByField`, in form order. Returns null for none. */
export function formatFieldNames(valuesByField: object): string | null {
  const names = Object.entries(FIELD_NAMES).flatMap(([field, name]) =>
    field in valuesByField ? [name] : [],
  );
  return names.length > 0 ? names.join(", ") : null;
}
