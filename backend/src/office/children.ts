import { childSchema, type Child } from "../../../domain/office/child";
import { findChildDateProblem, type GuardianInput } from "../../../domain/office/childInput";
import { guardianSchema } from "../../../domain/office/guardian";
import { getNameKey } from "../../../domain/office/inputs";
import type { addChildOperation, InputOf, updateChildOperation } from "../../../domain/office/operations";
import { isSamePhone } from "../../../domain/roster/identity";
import { getDateInZone } from "../../../domain/time/zonedTime";
import { deriveUid } from "../account/authAccounts";
import type { OperationContext } from "../endpoint";
import { getCollection, parseDocuments, readFacility } from "../firestore";
import { createAccessError, createRefusal } from "../refusals";
import { assertNotPresent } from "./enrolment";
import { requireChild, type GuardianChange } from "./rosterChanges";
import { saveRoster } from "./saveRoster";

/** A new guardian with the name and phone of an existing one is that person, as in a roster import. */
async function resolveGuardian(facilityId: string, input: GuardianInput): Promise<GuardianChange> {
  const { id, isNew, name, phone } = input;
  const guardians = getCollection(facilityId, "guardians");
  if (!isNew) {
    if ((await guardians.doc(id).get()).exists) return input;
    throw createAccessError(`guardianId=${id} does not belong to facilityId=${facilityId}.`);
  }
  const namesakes = parseDocuments(guardianSchema, await guardians.where("name", "==", name).get());
  const match = namesakes.find((other) => isSamePhone(other.phone, phone));
  return match ?? { id: deriveUid(facilityId, "guardian", id), name, phone };
}

async function saveChild(
  { childId, guardians: guardianInputs, ...fields }: InputOf<typeof updateChildOperation>,
  context: OperationContext,
  mode: "add" | "update",
): Promise<void> {
  const { facilityId, now } = context;
  if (fields.photoPath && !fields.photoPath.startsWith(`facilities/${facilityId}/`))
    throw createAccessError(`photoPath=${fields.photoPath} is outside facilityId=${facilityId}.`);
  const today = getDateInZone(now, (await readFacility(facilityId)).timezone);
  if (fields.leaveDate && fields.leaveDate < today) await assertNotPresent(facilityId, childId, today);
  const guardians =
    guardianInputs && (await Promise.all(guardianInputs.map((input) => resolveGuardian(facilityId, input))));

  function getFields(storedChild: Child | null) {
    if (mode === "update") requireChild(storedChild);
    const problem = findChildDateProblem({ ...storedChild, ...fields }, today);
    if (problem) throw createRefusal(problem.message, problem.field);
    return guardians ? { ...fields, guardianIds: [...new Set(guardians.map(({ id }) => id))] } : fields;
  }
  await saveRoster(context, { children: [{ id: childId, getFields }], guardians });
}

async function assertNotRegistered(
  facilityId: string,
  { childId, name, birthDate }: InputOf<typeof addChildOperation>,
): Promise<void> {
  if (birthDate === null) return;
  const snapshot = await getCollection(facilityId, "children").where("birthDate", "==", birthDate).get();
  const duplicate = parseDocuments(childSchema, snapshot).find(
    (child) => child.id !== childId && getNameKey(child.name) === getNameKey(name),
  );
  if (!duplicate) return;
  const advice = duplicate.active ? "is already enrolled" : "is listed under Withdrawn. Re-enrol them there";
  throw createRefusal(`A child with this name and birth date ${advice}.`, "name");
}

export async function addChild(
  input: InputOf<typeof addChildOperation>,
  context: OperationContext,
): Promise<void> {
  await assertNotRegistered(context.facilityId, input);
  await saveChild(input, context, "add");
}

export function updateChild(
  input: InputOf<typeof updateChildOperation>,
  context: OperationContext,
): Promise<void> {
  return saveChild(input, context, "update");
}
