import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import * as v from "valibot";
import { childSchema, type Child } from "../../../domain/office/child";
import { classRoomSchema } from "../../../domain/office/classRoom";
import { splitIntoChunks } from "../../../domain/splitIntoChunks";
import { getCollection } from "../firestore";
import { requestNoticeRecount } from "../notices/requestNoticeRecount";
import { createRefusal } from "../refusals";
import { writeOfficeLock } from "./officeLock";
import { planGuardianWrites } from "./planGuardianWrites";
import { planAttendanceWrites, planBookWrites } from "./planRecordWrites";
import {
  requireChild,
  type ChildChange,
  type ChildFields,
  type ChildRevision,
  type PlannedWrite,
  type RosterChanges,
} from "./rosterChanges";
import { readDocumentsById, runRosterTransaction, type RosterTransaction } from "./rosterTransaction";

/** Keeps a transaction far below Firestore's 10 MiB limit, and its locks short. */
const CHILDREN_PER_TRANSACTION = 200;

/** An `OperationContext` fits. `caller.id` signs any history line that the save adds. */
interface RosterContext {
  facilityId: string;
  caller: { id: string };
  now: Date;
}

function reviseChild(
  { facility, today }: RosterTransaction,
  before: Child | null,
  change: ChildChange,
): Child {
  const child = v.parse(childSchema, {
    active: true,
    guardianIds: [],
    ...before,
    ...change.getFields(before),
    id: change.id,
    facilityId: facility.id,
  });
  const hasLeft = child.leaveDate !== null && child.leaveDate < today;
  return { ...child, active: child.active && !hasLeft };
}

/** A withdrawn child may stay in a class that has since been deleted. */
async function assertClassesExist(scope: RosterTransaction, revisions: ChildRevision[]): Promise<void> {
  const classIds = revisions
    .filter(({ before, after }) => after.active || after.classId !== before?.classId)
    .map(({ after }) => after.classId);
  const classesById = await readDocumentsById(scope, "classes", classRoomSchema, classIds);
  if (!classIds.every((classId) => classesById.has(classId)))
    throw createRefusal("That class no longer exists. Choose another.", "classId");
}

function planChildWrites(revisions: ChildRevision[]): PlannedWrite[] {
  return revisions
    .filter(({ before, after }) => !isDeepStrictEqual(before, after))
    .map(({ before, after }) => ({
      type: before ? "update" : "create",
      collectionName: "children",
      id: after.id,
      fields: after,
    }));
}

function applyWrites({ transaction, facility }: RosterTransaction, writes: PlannedWrite[]): void {
  for (const write of writes) {
    const reference = getCollection(facility.id, write.collectionName).doc(write.id);
    if (write.type === "delete") transaction.delete(reference);
    else if (write.type === "create") transaction.create(reference, write.fields);
    else transaction.update(reference, write.fields);
  }
}

/**
 * The only writer of children and guardians. A child commits atomically with their guardians' links and their
 * records from today on, so an interrupted save leaves consistent data and is safe to repeat.
 */
export async function saveRoster(
  { facilityId, caller, now }: RosterContext,
  { children, guardians = [] }: RosterChanges,
): Promise<void> {
  const guardianChangesById = new Map(guardians.map(({ id, name, phone }) => [id, { id, name, phone }]));
  const stamp = { id: randomUUID(), at: now, by: caller.id };

  // Chunks run in sequence, because siblings in different chunks write the same guardians.
  for (const changes of splitIntoChunks(children, CHILDREN_PER_TRANSACTION)) {
    await runRosterTransaction(facilityId, now, async (scope) => {
      const childIds = changes.map(({ id }) => id);
      const storedById = await readDocumentsById(scope, "children", childSchema, childIds);
      const revisions = changes.map((change) => {
        const before = storedById.get(change.id) ?? null;
        return { before, after: reviseChild(scope, before, change) };
      });
      await assertClassesExist(scope, revisions);
      applyWrites(scope, [
        ...planChildWrites(revisions),
        ...(await planGuardianWrites(scope, revisions, guardianChangesById)),
        ...(await planBookWrites(scope, revisions)),
        ...(await planAttendanceWrites(scope, revisions, stamp)),
      ]);
      // A concurrent `deleteClass` must see the children who join its class.
      writeOfficeLock(scope.transaction, facilityId);
    });
  }
  if (children.length > 0) await requestNoticeRecount(facilityId);
}

/** `saveRoster` for children who must already exist. */
export function updateChildren(
  context: RosterContext,
  childIds: readonly string[],
  getFields: (storedChild: Child) => ChildFields,
): Promise<void> {
  return saveRoster(context, {
    children: childIds.map((id) => ({
      id,
      getFields: (storedChild) => getFields(requireChild(storedChild)),
    })),
  });
}
