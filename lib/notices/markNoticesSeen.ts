import { setDoc } from "firebase/firestore";
import { getDocumentReference, type FacilityClient } from "../firebase/client";

export function markNoticesSeen(client: FacilityClient, seenUntil: Date): Promise<void> {
  return setDoc(getDocumentReference(client, "noticeViews", client.uid), { seenUntil });
}
