import * as v from "valibot";
import { useSession } from "../../contexts/SessionContext";
import { selectAudience } from "../../domain/notices/audience";
import { noticeContentSchema, type Notice } from "../../domain/notices/notice";
import { sendNoticeOperation } from "../../domain/notices/operations";
import { callOperation } from "../../lib/firebase/callOperation";
import { getGuardiansSource } from "../../lib/office/sources";
import { waitForLane } from "../../stores/waitForLane";
import { mapLoadState } from "../../stores/loadState";
import { presentToast } from "../../stores/toastStore";
import { useIsMounted } from "../useIsMounted";
import { useLiveDocuments } from "../useLiveDocuments";
import { useQueueItems } from "../useQueue";

export function useSendNotice(draft: Notice) {
  const { id: noticeId, audienceClassIds } = draft;
  const session = useSession();
  const queuedItem = useQueueItems("noticeDraft").find(({ action }) => action.documentId === noticeId);
  const guardiansState = useLiveDocuments(getGuardiansSource());
  const isMounted = useIsMounted();

  async function sendNotice(): Promise<void> {
    // If the lane fails to drain, the stored draft differs from `draft` and the server refuses to send it.
    if (queuedItem) await waitForLane(session, queuedItem.action);
    // The user cancelled while the draft was still saving.
    if (!isMounted.current) return;
    const content = v.parse(noticeContentSchema, draft);
    await callOperation(session.client, sendNoticeOperation, { noticeId, content });
    presentToast({ tone: "success", message: "Notice sent" });
  }

  return {
    audienceState: mapLoadState(guardiansState, (guardians) => selectAudience(guardians, audienceClassIds)),
    sendNotice,
  };
}
