import { applyNoticeDraftAction } from "../../domain/notices/applyNoticeDraftAction";
import { noticeSchema } from "../../domain/notices/notice";
import type { NoticeDraftAction } from "../../domain/notices/noticeDraftAction";
import type { ReplayResult } from "../../domain/queue/queueItem";
import { getDocumentReference, type FacilityClient } from "../firebase/client";
import { parseSnapshot } from "../firebase/readSource";
import { runDocumentTransaction } from "../firebase/transaction";

export function replayNoticeDraftAction(
  client: FacilityClient,
  action: NoticeDraftAction,
): Promise<ReplayResult> {
  const reference = getDocumentReference(client, "notices", action.documentId);
  return runDocumentTransaction<ReplayResult>(reference, (snapshot, transaction) => {
    const notice = snapshot.exists() ? parseSnapshot(noticeSchema, snapshot) : null;
    const outcome = applyNoticeDraftAction(notice, action);
    if (outcome.status === "refused") return outcome;

    const draft = outcome.status === "accepted" ? outcome.value : notice;
    if (outcome.status === "accepted") {
      if (draft) transaction.set(reference, draft);
      else transaction.delete(reference);
    }
    // No snapshot holds a deletion, so it must outrank every revision or earlier edits would redraw the draft.
    return { status: "committed", revision: draft?.revision ?? Number.MAX_SAFE_INTEGER };
  });
}
