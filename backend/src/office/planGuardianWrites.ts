import { isDeepStrictEqual } from "node:util";
import { childSchema } from "../../../domain/office/child";
import { deriveGuardianLinks, guardianSchema } from "../../../domain/office/guardian";
import { createRefusal } from "../refusals";
import type { ChildRevision, GuardianChange, PlannedWrite } from "./rosterChanges";
import { readDocumentsById, type RosterTransaction } from "./rosterTransaction";

const LINKED_FIELDS = ["name", "classId", "active", "guardianIds"] as const;

function listAffectedGuardianIds(
  { before, after }: ChildRevision,
  changesById: Map<string, GuardianChange>,
): string[] {
  const hasSameLinks = LINKED_FIELDS.every((field) => isDeepStrictEqual(before?.[field], after[field]));
  if (hasSameLinks) return after.guardianIds.filter((id) => changesById.has(id));
  return [...(before?.guardianIds ?? []), ...after.guardianIds];
}

/** Applies `changesById`, and derives again the links of every guardian whom `revisions` add, keep or remove. */
export async function planGuardianWrites(
  scope: RosterTransaction,
  revisions: ChildRevision[],
  changesById: Map<string, GuardianChange>,
): Promise<PlannedWrite[]> {
  const guardianIds = [
    ...new Set(revisions.flatMap((revision) => listAffectedGuardianIds(revision, changesById))),
  ];
  const storedById = await readDocumentsById(scope, "guardians", guardianSchema, guardianIds);
  const revisedIds = new Set(revisions.map(({ after }) => after.id));
  const siblingIds = [...storedById.values()]
    .flatMap(({ childIds }) => childIds)
    .filter((childId) => !revisedIds.has(childId));
  const siblingsById = await readDocumentsById(scope, "children", childSchema, siblingIds);
  const children = [...revisions.map(({ after }) => after), ...siblingsById.values()];

  return guardianIds.flatMap((id): PlannedWrite[] => {
    const stored = storedById.get(id);
    const fields = { ...changesById.get(id), ...deriveGuardianLinks(id, children) };
    if (stored) {
      const isUnchanged = isDeepStrictEqual(stored, { ...stored, ...fields });
      return isUnchanged ? [] : [{ type: "update", collectionName: "guardians", id, fields }];
    }
    if (!changesById.has(id)) throw createRefusal("One of these guardians no longer exists.");
    const guardian = { ...fields, facilityId: scope.facility.id, pushToken: null };
    return [{ type: "create", collectionName: "guardians", id, fields: guardian }];
  });
}
