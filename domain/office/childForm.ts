import { formatTime } from "../time/timeText";
import type { Child } from "./child";
import type { ChildFormValues } from "./childInput";
import type { Guardian } from "./guardian";

type GuardianDetails = Pick<Guardian, "id" | "name" | "phone">;

export function buildNewChildValues(classId: string, openWeekdays: number[]): ChildFormValues {
  return {
    name: "",
    classId,
    photoPath: null,
    birthDate: null,
    startDate: null,
    leaveDate: null,
    schedule: openWeekdays.map((weekday) => ({ weekday, expectedIn: "", expectedOut: "" })),
    guardians: [],
    allergies: "",
    careNotes: "",
    collectors: [],
    doNotRelease: [],
  };
}

export function buildGuardianValues({
  id,
  name,
  phone,
}: GuardianDetails): ChildFormValues["guardians"][number] {
  return { id, isNew: false, name, phone: phone ?? "" };
}

/** Returns null while `guardians` lacks one of the child's, since saving such a form would unlink that guardian. */
export function buildChildValues(
  child: Child,
  guardians: readonly GuardianDetails[],
): ChildFormValues | null {
  const ownGuardians = child.guardianIds.flatMap((id) => guardians.filter((guardian) => guardian.id === id));
  if (ownGuardians.length < child.guardianIds.length) return null;
  return {
    name: child.name,
    classId: child.classId,
    photoPath: child.photoPath,
    birthDate: child.birthDate,
    startDate: child.startDate,
    leaveDate: child.leaveDate,
    schedule: child.schedule.map(({ weekday, expectedIn, expectedOut }) => ({
      weekday,
      expectedIn: expectedIn ? formatTime(expectedIn) : "",
      expectedOut: expectedOut ? formatTime(expectedOut) : "",
    })),
    guardians: ownGuardians.map(buildGuardianValues),
    allergies: child.allergies,
    careNotes: child.careNotes,
    collectors: child.collectors.map((collector) => ({ ...collector, phone: collector.phone ?? "" })),
    doNotRelease: child.doNotRelease,
  };
}

/** A save sends only these, so that it does not revert another admin's change to a different field. */
export function pickChangedValues(
  initialValues: ChildFormValues,
  values: ChildFormValues,
): Partial<ChildFormValues> {
  const fields = Object.keys(values) as (keyof ChildFormValues)[];
  return Object.fromEntries(
    fields
      .filter((field) => JSON.stringify(values[field]) !== JSON.stringify(initialValues[field]))
      .map((field) => [field, values[field]]),
  );
}
