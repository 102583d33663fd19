import type { Query } from "firebase-admin/firestore";
import { getCollection, parseDocument, parseDocuments } from "../../backend/src/firestore";
import { buildAttendanceRows } from "../../domain/attendance/attendanceRows";
import { buildPostFeed } from "../../domain/board/postFeed";
import { buildEntryRow, selectChildSources } from "../../domain/book/entryRows";
import type { Facility } from "../../domain/office/facility";
import type { QueueItem } from "../../domain/queue/queueItem";
import { getDateInZone } from "../../domain/time/zonedTime";
import { getClassAttendanceSource } from "../../lib/attendance/sources";
import { FIRST_PAGE_SIZE, getPostFeedSource } from "../../lib/board/sources";
import { getDailyEntriesSource, getLateAdditionsSource, getSleepChecksSource } from "../../lib/book/sources";
import type { DataSource } from "../../lib/firebase/dataSource";
import { getClassChildrenSource, getStaffUserSource } from "../../lib/office/sources";
import { getLoadedData, LOADING } from "../../stores/loadState";
import type { UserSession } from "../../stores/userSession";

export interface ViewInputs {
  uid: string;
  /** Resolves to null while the documents are not available. */
  readDocuments(source: DataSource): Promise<object[] | null>;
  items: QueueItem[];
  colleagueItems: QueueItem[];
}

/** Reads through the device's cache and queue, as its screens do. */
export function getDeviceInputs({ client, cache, queue }: UserSession): ViewInputs {
  return {
    ...queue.store.getState(),
    uid: client.uid,
    async readDocuments(source) {
      // The cache keeps a released listener open, so the next read finds it current.
      const unsubscribe = cache.subscribeToSource(source);
      const state = cache.store.getState().statesByKey[source.key] ?? LOADING;
      unsubscribe();
      return getLoadedData(state);
    },
  };
}

/** Reads the same sources with the Admin SDK, and has no queue. */
export function getServerInputs(facilityId: string, uid: string): ViewInputs {
  return {
    uid,
    items: [],
    colleagueItems: [],
    async readDocuments({ schema, target }) {
      if ("path" in target) {
        const [collectionName, documentId] = target.path;
        return [parseDocument(schema, await getCollection(facilityId, collectionName).doc(documentId).get())];
      }
      let query: Query = getCollection(facilityId, target.collection);
      for (const filter of target.filters) query = query.where(...filter);
      if (target.orderBy) query = query.orderBy(...target.orderBy).limit(target.limit);
      return parseDocuments(schema, await query.get());
    },
  };
}

/** What the user's screens show for their class on `date`, or null while any of it is not available. */
export async function buildClassView(inputs: ViewInputs, facility: Facility, date: string) {
  const { uid, readDocuments, items, colleagueItems } = inputs;
  const [user] = (await readDocuments(getStaffUserSource(uid))) ?? [];
  if (!user) return null;
  const [classId] = user.classIds;
  const results = await Promise.all(
    [
      getClassChildrenSource(classId),
      getClassAttendanceSource(classId, date),
      getDailyEntriesSource(classId, date),
      getLateAdditionsSource(classId, date),
      getSleepChecksSource(classId, date),
      getPostFeedSource(user, FIRST_PAGE_SIZE),
    ].map(readDocuments),
  );
  if (results.includes(null)) return null;

  const [children, storedDays, storedEntries, storedAdditions, sleepChecks, storedPosts] = results;
  const selectItems = (kind, queueItems = items) => queueItems.filter(({ action }) => action.kind === kind);
  const selectActions = (kind) => selectItems(kind).map(({ action }) => action);
  const attendanceRows = buildAttendanceRows({
    facility,
    date,
    children,
    storedDays,
    ownItems: selectItems("attendance"),
    colleagueItems: selectItems("attendance", colleagueItems),
  });
  const isLocked = date < getDateInZone(new Date(), facility.timezone);
  const entrySources = {
    userId: uid,
    isLocked,
    storedEntries,
    storedAdditions,
    queueItems: selectItems("dailyEntry"),
    colleagueItems: [],
  };
  return {
    user,
    classId,
    date,
    attendanceRows,
    entryRows: attendanceRows.map((row) => buildEntryRow(row, selectChildSources(row.day, entrySources))),
    sleepChecks,
    posts: buildPostFeed({
      facilityId: facility.id,
      storedPosts,
      postActions: selectActions("staffPost"),
      receiptActions: selectActions("postReceipt"),
    }),
  };
}
