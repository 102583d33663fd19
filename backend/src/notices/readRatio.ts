import { getFirestore, Timestamp, type DocumentSnapshot } from "firebase-admin/firestore";
import * as v from "valibot";
import { selectAudience } from "../../../domain/notices/audience";
import { NOTICE_PAGE_SIZE, type Notice } from "../../../domain/notices/notice";
import { getCollection } from "../firestore";
import {
  getNoticeReference,
  getReadsQuery,
  parseSentNotice,
  readReaderIds,
  readRoster,
  type Roster,
} from "./noticeQueries";
import { getRosterMarker } from "./requestNoticeRecount";
import { updateOptimistically } from "./updateOptimistically";

/** The part of a notice's ratio that depends on the roster. It is stored, so that a read need not load the roster. */
const rosterCountsSchema = v.object({
  audienceCount: v.number(),
  /** Readers who have left the audience. The rules admit a read only from someone who is in it. */
  formerReaderCount: v.optional(v.number(), 0),
  rosterReadAt: v.optional(
    v.custom<Timestamp>((input) => input instanceof Timestamp),
    () => Timestamp.fromMillis(0),
  ),
});
type RosterCounts = v.InferOutput<typeof rosterCountsSchema>;

export function countRoster(notice: Notice, roster: Roster, readerIds: ReadonlySet<string>): RosterCounts {
  const audience = selectAudience(roster.guardians, notice.audienceClassIds);
  return {
    audienceCount: audience.length,
    formerReaderCount: readerIds.size - audience.filter(({ id }) => readerIds.has(id)).length,
    rosterReadAt: roster.readAt,
  };
}

/** Recounts and never increments, so it can run any number of times and in any order. */
export function updateReadRatio(
  facilityId: string,
  noticeId: string,
  newCounts?: RosterCounts,
): Promise<void> {
  return updateOptimistically(getNoticeReference(facilityId, noticeId), async (snapshot) => {
    const storedCounts = v.parse(rosterCountsSchema, snapshot.data());
    const counts = newCounts && newCounts.rosterReadAt > storedCounts.rosterReadAt ? newCounts : storedCounts;
    const rowCount = (await getReadsQuery(facilityId, noticeId).count().get()).data().count;
    // The bounds matter only between a roster change and its recount.
    const readCount = Math.max(0, Math.min(rowCount - counts.formerReaderCount, counts.audienceCount));
    if (counts !== storedCounts) return { ...counts, readCount };
    return readCount === snapshot.get("readCount") ? null : { readCount };
  });
}

async function recountStaleNotices(facilityId: string, snapshots: DocumentSnapshot[]): Promise<void> {
  const rosterChangedAt = (await getRosterMarker(facilityId).get()).updateTime;
  if (!rosterChangedAt) return;
  const staleNotices = snapshots
    .filter((snapshot) => snapshot.get("status") === "sent")
    .filter((snapshot) => v.parse(rosterCountsSchema, snapshot.data()).rosterReadAt < rosterChangedAt)
    .map(parseSentNotice);
  if (staleNotices.length === 0) return;

  const roster = await readRoster(facilityId);
  await Promise.all(
    staleNotices.map(async (notice) =>
      updateReadRatio(facilityId, notice.id, countRoster(notice, roster, await readReaderIds(notice))),
    ),
  );
}

export async function recountNotices(facilityId: string, noticeIds: string[]): Promise<void> {
  const references = noticeIds.map((noticeId) => getNoticeReference(facilityId, noticeId));
  await recountStaleNotices(facilityId, await getFirestore().getAll(...references));
}

/** Limited to one page, so that the cost of a roster change does not grow with history. */
export async function recountNewestNotices(facilityId: string): Promise<void> {
  const snapshot = await getCollection(facilityId, "notices")
    .where("status", "==", "sent")
    .orderBy("sentAt", "desc")
    .limit(NOTICE_PAGE_SIZE)
    .get();
  await recountStaleNotices(facilityId, snapshot.docs);
}
