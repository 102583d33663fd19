import { serverTimestamp, setDoc } from "firebase/firestore";
import type { Notice } from "../../domain/notices/notice";
import { getDocumentReference } from "../../lib/firebase/client";
import { createSignedInClient } from "./testClient";
import type { TestFacility } from "./testFacility";

/** Stores `notice` as written by the facility's admin, and returns it. */
export async function storeNotice(facility: TestFacility, notice: Notice) {
  const storedNotice = { ...notice, facilityId: facility.id, createdBy: facility.getUid("maria") };
  await facility.mergeDocument(`notices/${notice.id}`, storedNotice);
  return storedNotice;
}

/** Does what the parent app does, through the security rules. */
export async function markNoticeRead(facility: TestFacility, guardianKey: string, noticeId: string) {
  const client = await createSignedInClient(facility, guardianKey);
  await setDoc(getDocumentReference(client, "noticeReads", `${noticeId}_${client.uid}`), {
    noticeId,
    guardianId: client.uid,
    readAt: serverTimestamp(),
  });
}
