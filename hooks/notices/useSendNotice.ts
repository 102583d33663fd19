import { useEffect, useRef } from "react";
import { useSession } from "../../contexts/SessionContext";
import { selectAudience } from "../../domain/notices/audience";
import type { Notice } from "../../domain/notices/notice";
import { sendNoticeOperation } from "../../domain/notices/operations";
import { callOperation } from "../../lib/firebase/callOperation";
import { applyTimeout } from "../../lib/firebase/timeout";
import { getGuardiansSource } from "../../lib/office/sources";
import { mapLoadState } from "../../stores/loadState";
import { presentToast } from "../../stores/toastStore";
import { waitForLane } from "../../stores/waitForLane";
import { useLiveDocuments } from "../useLiveDocuments";

export function useSendNotice({ id: noticeId, revision, audienceClassIds }: Notice) {
  const { client, queue } = useSession();
  const guardiansState = useLiveDocuments(getGuardiansSource());
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function sendNotice(): Promise<void> {
    await applyTimeout(waitForLane(queue, "noticeDraft", noticeId));
    // The user cancelled while the draft was still saving.
    if (!isMounted.current) return;
    await callOperation(client, sendNoticeOperation, { noticeId, revision });
    presentToast({ tone: "success", message: "Notice sent" });
  }

  return {
    audienceState: mapLoadState(guardiansState, (guardians) => selectAudience(guardians, audienceClassIds)),
    sendNotice,
  };
}
