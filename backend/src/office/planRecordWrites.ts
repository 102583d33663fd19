import { isDeepStrictEqual } from "node:util";
import * as v from "valibot";
import { attendanceDaySchema, createAttendanceDay } from "../../../domain/attendance/attendanceDay";
import type { CollectionName } from "../../../domain/collections";
import { isChildEnrolled, type Child } from "../../../domain/office/child";
import { reconcileAttendanceDay, type HistoryStamp } from "../../../domain/office/reconcileAttendanceDay";
import type { Schema } from "../../../domain/schemas";
import { getCollection, parseDocuments } from "../firestore";
import type { ChildRevision, PlannedWrite } from "./rosterChanges";
import { splitIntoChunks, type RosterTransaction } from "./rosterTransaction";

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_FILTER_VALUES = 30;

/** Rules grant access to these by `classId`, so they follow a child to a new class. */
const BOOK_COLLECTIONS = ["parentEntries", "dailyEntries", "lateAdditions"] as const;

const childRecordSchema = v.object({ id: v.string(), childId: v.string() });

/** Reads the records of `children` that are dated today or later. */
async function readCurrentRecords<TRecord>(
  { transaction, facility, today }: RosterTransaction,
  collectionName: CollectionName,
  schema: Schema<TRecord>,
  children: Child[],
): Promise<TRecord[]> {
  const currentRecords = getCollection(facility.id, collectionName).where("date", ">=", today);
  const childIds = children.map(({ id }) => id);
  const snapshots = await Promise.all(
    splitIntoChunks(childIds, MAX_IN_FILTER_VALUES).map((chunk) =>
      transaction.get(currentRecords.where("childId", "in", chunk)),
    ),
  );
  return snapshots.flatMap((snapshot) => parseDocuments(schema, snapshot));
}

export async function planAttendanceWrites(
  scope: RosterTransaction,
  revisions: ChildRevision[],
  stamp: HistoryStamp,
): Promise<PlannedWrite[]> {
  const { facility, today } = scope;
  const collectionName = "attendance";
  const existingChildren = revisions.filter(({ before }) => before !== null).map(({ after }) => after);
  const storedDays = await readCurrentRecords(scope, collectionName, attendanceDaySchema, existingChildren);
  const writes: PlannedWrite[] = [];
  for (const { after: child } of revisions) {
    const childDays = storedDays.filter(({ childId }) => childId === child.id);
    for (const storedDay of childDays) {
      const day = reconcileAttendanceDay(storedDay, child, facility, stamp);
      if (!day) writes.push({ type: "delete", collectionName, id: storedDay.id });
      else if (!isDeepStrictEqual(day, storedDay))
        writes.push({ type: "update", collectionName, id: day.id, fields: day });
    }
    if (isChildEnrolled(child, today) && !childDays.some(({ date }) => date === today)) {
      const day = createAttendanceDay(child, facility, today);
      writes.push({ type: "create", collectionName, id: day.id, fields: day });
    }
  }
  return writes;
}

export async function planBookWrites(
  scope: RosterTransaction,
  revisions: ChildRevision[],
): Promise<PlannedWrite[]> {
  const movedChildren = revisions
    .filter(({ before, after }) => before !== null && before.classId !== after.classId)
    .map(({ after }) => after);
  const classIdsByChildId = new Map(movedChildren.map(({ id, classId }) => [id, classId]));
  const writes: PlannedWrite[] = [];
  for (const collectionName of BOOK_COLLECTIONS) {
    const records = await readCurrentRecords(scope, collectionName, childRecordSchema, movedChildren);
    for (const { id, childId } of records)
      writes.push({
        type: "update",
        collectionName,
        id,
        fields: { classId: classIdsByChildId.get(childId) },
      });
  }
  return writes;
}
