import type { DocumentReference, DocumentSnapshot, Query, Timestamp } from "firebase-admin/firestore";
import * as v from "valibot";
import { selectAudience } from "../../../domain/notices/audience";
import { noticeSchema, type Notice } from "../../../domain/notices/notice";
import { guardianSchema } from "../../../domain/office/guardian";
import { getCollection, parseDocument, parseDocuments } from "../firestore";
import { createRefusal } from "../refusals";

const ROSTER_FIELDS = ["id", "classIds", "pushToken"] as const;
const rosterGuardianSchema = v.pick(guardianSchema, ROSTER_FIELDS);
type RosterGuardian = v.InferOutput<typeof rosterGuardianSchema>;

export interface Roster {
  guardians: RosterGuardian[];
  readAt: Timestamp;
}

export function getNoticeReference(facilityId: string, noticeId: string): DocumentReference {
  return getCollection(facilityId, "notices").doc(noticeId);
}

export function getReadsQuery(facilityId: string, noticeId: string): Query {
  return getCollection(facilityId, "noticeReads").where("noticeId", "==", noticeId);
}

export function parseSentNotice(snapshot: DocumentSnapshot): Notice {
  const notice = parseDocument(noticeSchema, snapshot);
  if (notice?.status !== "sent") throw createRefusal("This notice has not been sent.");
  return notice;
}

export async function readRoster(facilityId: string): Promise<Roster> {
  const snapshot = await getCollection(facilityId, "guardians")
    .select(...ROSTER_FIELDS)
    .get();
  return { guardians: parseDocuments(rosterGuardianSchema, snapshot), readAt: snapshot.readTime };
}

export async function readReaderIds({ facilityId, id }: Notice): Promise<Set<string>> {
  const snapshot = await getReadsQuery(facilityId, id).select("guardianId").get();
  return new Set(snapshot.docs.map((document) => String(document.get("guardianId"))));
}

export async function readUnreadGuardians(notice: Notice): Promise<RosterGuardian[]> {
  const [roster, readerIds] = await Promise.all([readRoster(notice.facilityId), readReaderIds(notice)]);
  return selectAudience(roster.guardians, notice.audienceClassIds).filter(({ id }) => !readerIds.has(id));
}
