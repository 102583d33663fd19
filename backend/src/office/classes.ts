import { FieldValue, getFirestore, type Transaction } from "firebase-admin/firestore";
import type { CollectionName } from "../../../domain/collections";
import { classRoomSchema, type ClassRoom } from "../../../domain/office/classRoom";
import { getNameKey, OFFICE_LIMITS } from "../../../domain/office/inputs";
import type {
  deleteClassOperation,
  InputOf,
  reorderClassesOperation,
  saveClassOperation,
} from "../../../domain/office/operations";
import type { OperationContext } from "../endpoint";
import { getCollection, parseDocuments } from "../firestore";
import { createRefusal } from "../refusals";

async function readClasses(transaction: Transaction, facilityId: string): Promise<ClassRoom[]> {
  const snapshot = await transaction.get(getCollection(facilityId, "classes").orderBy("sortOrder"));
  return parseDocuments(classRoomSchema, snapshot);
}

/** Returns `classIds` in class order, without duplicates and without ids that name no class. */
export async function resolveClassIds(facilityId: string, classIds: string[]): Promise<string[]> {
  const snapshot = await getCollection(facilityId, "classes").orderBy("sortOrder").select().get();
  return snapshot.docs.map(({ id }) => id).filter((id) => classIds.includes(id));
}

export async function saveClass(
  { classId, name, sleepCheckMinutes }: InputOf<typeof saveClassOperation>,
  { facilityId }: OperationContext,
): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const classes = await readClasses(transaction, facilityId);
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
  await getFirestore().runTransaction(async (transaction) => {
    const storedIds = (await readClasses(transaction, facilityId)).map(({ id }) => id);
    const orderedIds = new Set([...classIds.filter((id) => storedIds.includes(id)), ...storedIds]);
    for (const [sortOrder, id] of [...orderedIds].entries())
      transaction.update(getCollection(facilityId, "classes").doc(id), { sortOrder });
  });
}

export async function deleteClass(
  { classId }: InputOf<typeof deleteClassOperation>,
  { facilityId }: OperationContext,
): Promise<void> {
  const queryClassRecord = (collectionName: CollectionName) =>
    getCollection(facilityId, collectionName).where("classId", "==", classId).limit(1);
  const hasRegisters = !(await queryClassRecord("attendance").get()).empty;
  const assignedStaff = await getCollection(facilityId, "staff")
    .where("classIds", "array-contains", classId)
    .get();

  await getFirestore().runTransaction(async (transaction) => {
    if (hasRegisters || !(await transaction.get(queryClassRecord("children"))).empty)
      throw createRefusal("This class has children or past registers, so it stays. You can rename it.");
    for (const { ref } of assignedStaff.docs)
      transaction.update(ref, { classIds: FieldValue.arrayRemove(classId) });
    transaction.delete(getCollection(facilityId, "classes").doc(classId));
  });
}
