import { isDeepStrictEqual } from "node:util";
import * as v from "valibot";
import { attendanceDaySchema, createAttendanceDay } from "../../../domain/attendance/attendanceDay";
import { getChildDayId, type CollectionName } from "../../../domain/collections";
import { isChildEnrolled, type Child } from "../../../domain/office/child";
import { reconcileAttendanceDay, type HistoryStamp } from "../../../domain/office/reconcileAttendanceDay";
import type { Schema } from "../../../domain/schemas";
import { getCollection } from "../firestore";
import type { ChildRevision, PlannedWrite } from "./rosterChanges";
import { readDocumentsById, type RosterTransaction } from "./rosterTransaction";

/** Rules grant access to these by `classId`, so they follow a child to a new class. */
const BOOK_COLLECTIONS = ["parentEntries", "dailyEntries", "lateAdditions"] as const;

const childRecordSchema = v.object({ id: v.string(), childId: v.string() });

/**
 * Reads the records of `children` that are dated today or later. The transaction reads by id only, so that it locks
 * no range in which classrooms are writing.
 */
async function readCurrentRecords<TRecord>(
  scope: RosterTransaction,
  collectionName: CollectionName,
  schema: Schema<TRecord>,
  children: Child[],
): Promise<TRecord[]> {
  if (children.length === 0) return [];
  const { facility, today } = scope;
  const hasRandomIds = collectionName === "lateAdditions";
  const todayIds = hasRandomIds ? [] : children.map(({ id }) => getChildDayId(id, today));
  // Later records are few: they exist only after a time zone change or a device clock error.
  const snapshot = await getCollection(facility.id, collectionName)
    .where("date", hasRandomIds ? ">=" : ">", today)
    .select("childId")
    .get();
  const childIds = new Set(children.map(({ id }) => id));
  const otherIds = snapshot.docs.filter((record) => childIds.has(record.get("childId"))).map(({ id }) => id);
  const recordsById = await readDocumentsById(scope, collectionName, schema, [...todayIds, ...otherIds]);
  return [...recordsById.values()];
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
