import type { Column } from "./columns";
import { NAME_FIELDS, type GuardianField, type HeadingMeaning } from "./headings";

const MAX_GUARDIAN_COUNT = 2;

/** A bare "Phone" that follows one of these headings is not a guardian's. */
const OTHER_PERSON_PATTERN =
  /emergency|doctor|physician|p(a?)ediatrician|dentist|\bgp\b|authori[sz]ed|pick.?up|collect|teacher/i;

export type GuardianColumns = Partial<Record<GuardianField, Column>>;

/** Of two columns for one field of a guardian, the first is read. */
export function mapGuardianColumns(
  classifiedColumns: { column: Column; meaning: HeadingMeaning | null }[],
): GuardianColumns[] {
  const columnsByKey = new Map<string, GuardianColumns>();
  // A heading that names nobody belongs to the names just before it: both parents in "Mother, Father, Phone".
  let ownerKeys = ["1"];
  let followsName = false;

  for (const { column, meaning } of classifiedColumns) {
    if (meaning === null && OTHER_PERSON_PATTERN.test(column.heading)) ownerKeys = [];
    if (meaning?.subject !== "guardian") continue;
    const { field, guardianKey } = meaning;
    const isName = NAME_FIELDS.some((nameField) => nameField === field);
    const nextFreeKey = columnsByKey.get("1")?.[field] ? "2" : "1";
    const ownKey = guardianKey ?? (isName ? nextFreeKey : null);
    for (const key of ownKey ? [ownKey] : ownerKeys)
      columnsByKey.set(key, { [field]: column, ...columnsByKey.get(key) });
    if (ownKey) ownerKeys = isName && followsName ? [...ownerKeys, ownKey] : [ownKey];
    followsName = isName;
  }
  // "Mother" and "Father" have no number, so they stay in file order ahead of numbered guardians.
  return [...columnsByKey]
    .sort(([firstKey], [secondKey]) => (Number(firstKey) || 0) - (Number(secondKey) || 0))
    .map(([, columns]) => columns)
    .slice(0, MAX_GUARDIAN_COUNT);
}
