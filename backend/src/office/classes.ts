import { FieldValue } from "firebase-admin/firestore";
import { classRoomSchema, type ClassRoom } from "../../../domain/office/classRoom";
import { getNameKey, OFFICE_LIMITS } from "../../../domain/office/inputs";
import type {
  deleteClassOperation,
  InputOf,
  reorderClassesOperation,
  saveClassOperation,
} from "../../../domain/office/operations";
import type { OperationContext } from "../endpoint";
import { getCollection, parseDocument, parseDocuments } from "../firestore";
import { createRefusal } from "../refusals";
import { runWithOfficeLock } from "./officeLock";

async function readClasses(facilityId: string): Promise<ClassRoom[]> {
  const snapshot = await getCollection(facilityId, "classes").orderBy("sortOrder").get();
  return parseDocuments(classRoomSchema, snapshot);
}

/** Returns `classIds` in class order, without duplicates and without ids that name no class. */
export async function resolveClassIds(facilityId: string, classIds: string[]): Promise<string[]> {
  return (await readClasses(facilityId)).map(({ id }) => id).filter((id) => classIds.includes(id));
}

export async function saveClass(
  { classId, name, sleepCheckMinutes }: InputOf<typeof saveClassOperation>,
  { facilityId }: OperationContext,
): Promise<void> {
  await runWithOfficeLock(facilityId, async (transaction) => {
    const classes = await readClasses(facilityId);
    const storedClass = classes.find(({ id }) => id === classId);
    if (classes.some((other) => other !== storedClass && getNameKey(other.name) === getNameKey(name)))
      throw createRefusal("Another class already has that name.", "name");
    if (!storedClass && classes.length >= OFFICE_LIMITS.classCount)
      throw createRefusal(`A facility can have at most ${OFFICE_LIMITS.classCount} classes.`);

    const sortOrder = storedClass?.sortOrder ?? (classes.at(-1)?.sortOrder ?? -1) + 1;
    const classRoom: ClassRoom = { id: classId, facilityId, name, sortOrder, sleepCheckMinutes };
    transaction.set(getCollection(facilityId, "classes").doc(classId), classRoom);
  });
}

/** Classes missing from `classIds`, such as one that another admin has just added, go last. */
export async function reorderClasses(
  { classIds }: InputOf<typeof reorderClassesOperation>,
  { facilityId }: OperationContext,
): Promise<void> {
  await runWithOfficeLock(facilityId, async (transaction) => {
    const storedIds = (await readClasses(facilityId)).map(({ id }) => id);
    const orderedIds = new Set([...classIds.filter((id) => storedIds.includes(id)), ...storedIds]);
    for (const [sortOrder, id] of [...orderedIds].entries())
      transaction.update(getCollection(facilityId, "classes").doc(id), { sortOrder });
  });
}

/** The document moves to `formerClasses`, from which reports take the name for its past records. */
export async function deleteClass(
  { classId }: InputOf<typeof deleteClassOperation>,
  { facilityId }: OperationContext,
): Promise<void> {
  const reference = getCollection(facilityId, "classes").doc(classId);
  const childrenQuery = getCollection(facilityId, "children")
    .where("active", "==", true)
    .where("classId", "==", classId);
  const staffQuery = getCollection(facilityId, "staff").where("classIds", "array-contains", classId);

  await runWithOfficeLock(facilityId, async (transaction) => {
    const classRoom = parseDocument(classRoomSchema, await transaction.get(reference));
    if (!classRoom) return;
    if (!(await childrenQuery.limit(1).get()).empty)
      throw createRefusal("This class has children. Move or withdraw them first.");
    for (const { ref } of (await staffQuery.get()).docs)
      transaction.update(ref, { classIds: FieldValue.arrayRemove(classId) });
    transaction.set(getCollection(facilityId, "formerClasses").doc(classId), classRoom);
    transaction.delete(reference);
  });
}
