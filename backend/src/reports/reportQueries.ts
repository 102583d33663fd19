import { Readable } from "node:stream";
import { getFirestore, type DocumentSnapshot, type Query } from "firebase-admin/firestore";
import * as v from "valibot";
import type { CollectionName } from "../../../domain/collections";
import { childSchema, type Child } from "../../../domain/office/child";
import { classRoomSchema } from "../../../domain/office/classRoom";
import { staffUserSchema } from "../../../domain/office/staff";
import type { ReportContext } from "../../../domain/reports/reportContext";
import type { ReportFilter } from "../../../domain/reports/reportFilter";
import type { Schema } from "../../../domain/schemas";
import { getDateInZone } from "../../../domain/time/zonedTime";
import type { OperationContext } from "../endpoint";
import { getCollection, parseDocument, parseDocuments, readFacility } from "../firestore";
import { createRefusal } from "../refusals";

/** Allows a month's register for 1,200 children, or a year's for 120. */
const MAX_REPORT_DOCUMENTS = 45_000;

/** The documents of `collectionName` whose `date`, and `childId` or `classId`, match the filter, in date order. */
export function buildReportQuery(
  facilityId: string,
  collectionName: CollectionName,
  { range, scope }: ReportFilter,
): Query {
  const query = getCollection(facilityId, collectionName)
    .where("date", ">=", range.from)
    .where("date", "<=", range.to)
    .orderBy("date");
  if (scope.childId) return query.where("childId", "==", scope.childId);
  return scope.classId ? query.where("classId", "==", scope.classId) : query;
}

/**
 * Refuses a `query` of more than `maxCount` documents before reading any. Clients write these documents, so one
 * that fails `schema` is reported in `malformedIds` and does not fail the report.
 */
export async function readReportDocuments<TDocument>(
  schema: Schema<TDocument>,
  query: Query,
  maxCount = MAX_REPORT_DOCUMENTS,
) {
  const countSnapshot = await query
    .limit(maxCount + 1)
    .count()
    .get();
  if (countSnapshot.data().count > maxCount) {
    const limitText = maxCount.toLocaleString("en-US");
    throw createRefusal(`This report is limited to ${limitText} records. Choose fewer days or one class.`);
  }

  const documents: TDocument[] = [];
  const malformedIds: string[] = [];
  // Streaming frees each snapshot, which is many times the size of its parsed document.
  const snapshots: AsyncIterable<DocumentSnapshot> = Readable.from(query.stream());
  for await (const snapshot of snapshots) {
    const parsed = v.safeParse(schema, { ...snapshot.data(), id: snapshot.id });
    if (parsed.success) documents.push(parsed.output);
    else malformedIds.push(snapshot.id);
  }
  return { documents, malformedIds };
}

/** Reads only the children that a report names, withdrawn or not. `childIds` may repeat. */
export async function readChildrenById(facilityId: string, childIds: string[]): Promise<Map<string, Child>> {
  const references = [...new Set(childIds)].map((id) => getCollection(facilityId, "children").doc(id));
  const snapshots = references.length > 0 ? await getFirestore().getAll(...references) : [];
  const children = snapshots.flatMap((snapshot) => parseDocument(childSchema, snapshot) ?? []);
  return new Map(children.map((child) => [child.id, child]));
}

export async function readReportContext({ facilityId, now }: OperationContext): Promise<ReportContext> {
  const [{ timezone, temperatureUnit }, classesSnapshot, formerClassesSnapshot, staffSnapshot] =
    await Promise.all([
      readFacility(facilityId),
      getCollection(facilityId, "classes").orderBy("sortOrder").get(),
      getCollection(facilityId, "formerClasses").get(),
      getCollection(facilityId, "staff").get(),
    ]);
  const staff = parseDocuments(staffUserSchema, staffSnapshot);
  const staffNamesById = new Map(staff.map(({ id, displayName }) => [id, displayName]));
  return {
    timezone,
    temperatureUnit,
    today: getDateInZone(now, timezone),
    classes: [classesSnapshot, formerClassesSnapshot].flatMap((snapshot) =>
      parseDocuments(classRoomSchema, snapshot),
    ),
    getStaffName: (staffId) => staffNamesById.get(staffId) ?? "Former staff member",
  };
}
