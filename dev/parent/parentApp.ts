import { serverTimestamp, setDoc } from "firebase/firestore";
import { dailyEntrySchema, isReadByParent, type DailyEntry } from "../../domain/book/dailyEntry";
import { markDailyEntryReadOperation } from "../../domain/book/operations";
import type { ParentEntry } from "../../domain/book/parentEntry";
import { getChildDayId } from "../../domain/collections";
import { NOTICE_PAGE_SIZE, noticeReadSchema, noticeSchema, type Notice } from "../../domain/notices/notice";
import type { Schema } from "../../domain/schemas";
import { getDateInZone } from "../../domain/time/zonedTime";
import { callOperation } from "../../lib/firebase/callOperation";
import { getDocumentReference, type FacilityClient } from "../../lib/firebase/client";
import {
  defineSource,
  type QueryFilter,
  type QueryTarget,
  type StoredDocument,
} from "../../lib/firebase/dataSource";
import { fetchSource } from "../../lib/firebase/readSource";
import type { GuardianSession } from "./guardianSession";

const ENTRIES_PER_CHILD = 2;

type ParentEntryContent = Pick<ParentEntry, "sleepHome" | "breakfast" | "temperature" | "message">;

async function fetchDocuments<TDocument extends StoredDocument>(
  client: FacilityClient,
  schema: Schema<TDocument>,
  target: QueryTarget,
): Promise<TDocument[]> {
  return (await fetchSource(client, defineSource(schema, target))).documents;
}

/** Creates or replaces today's parent entry. */
export async function sendParentEntry(
  { client, facility, guardian }: GuardianSession,
  childId: string,
  content: ParentEntryContent,
): Promise<void> {
  const date = getDateInZone(new Date(), facility.timezone);
  const classId = guardian.childClassIds[childId];
  await setDoc(
    getDocumentReference(client, "parentEntries", getChildDayId(childId, date)),
    { ...content, childId, classId, date, authorId: client.uid, sentAt: serverTimestamp() },
    { merge: true },
  );
}

/** Returns the child's latest sent entries, newest first, and marks them read. */
export async function readDailyEntries({ client }: GuardianSession, childId: string): Promise<DailyEntry[]> {
  const sentEntries = await fetchDocuments(client, dailyEntrySchema, {
    collection: "dailyEntries",
    filters: [
      ["childId", "==", childId],
      ["status", "in", ["sent", "edited"]],
    ],
  });
  const entries = sentEntries
    .sort((first, second) => second.date.localeCompare(first.date))
    .slice(0, ENTRIES_PER_CHILD);
  for (const entry of entries) {
    if (!isReadByParent(entry))
      await callOperation(client, markDailyEntryReadOperation, { childId, date: entry.date });
  }
  return entries;
}

function fetchSentNotices(client: FacilityClient, audienceFilter: QueryFilter): Promise<Notice[]> {
  return fetchDocuments(client, noticeSchema, {
    collection: "notices",
    filters: [["status", "==", "sent"], audienceFilter],
    orderBy: ["sentAt", "desc"],
    limit: NOTICE_PAGE_SIZE,
  });
}

/** Returns the latest notices for all parents and for the guardian's classes, and marks them read. */
export async function readNotices({ client, guardian }: GuardianSession): Promise<Notice[]> {
  if (guardian.classIds.length === 0) return [];
  const notices = [
    ...(await fetchSentNotices(client, ["audienceClassIds", "==", []])),
    ...(await fetchSentNotices(client, ["audienceClassIds", "array-contains-any", guardian.classIds])),
  ];
  const reads = await fetchDocuments(client, noticeReadSchema, {
    collection: "noticeReads",
    filters: [["guardianId", "==", client.uid]],
  });
  for (const notice of notices.filter(({ id }) => !reads.some(({ noticeId }) => noticeId === id))) {
    await setDoc(getDocumentReference(client, "noticeReads", `${notice.id}_${client.uid}`), {
      noticeId: notice.id,
      guardianId: client.uid,
      readAt: serverTimestamp(),
    });
  }
  return notices;
}
