import { useSession } from "../../contexts/SessionContext";
import { isSupersededBy } from "../../domain/notices/applyNoticeDraftAction";
import type { DraftIntent, NoticeDraftAction } from "../../domain/notices/noticeDraftAction";
import { useActionStamp } from "../useQueue";

/** Returns a function that queues a change to a draft. `title` names it in the list of unsynced changes. */
export function useDraftQueue(): (noticeId: string, title: string, intent: DraftIntent) => NoticeDraftAction {
  const { client, queue } = useSession();
  const createStamp = useActionStamp();

  return (noticeId, title, intent) => {
    const action: NoticeDraftAction = {
      ...createStamp(),
      kind: "noticeDraft",
      documentId: noticeId,
      facilityId: client.facilityId,
      intent,
    };
    queue.enqueueAction(action, `${title}: draft ${intent.type === "delete" ? "deleted" : "changed"}`);
    // A long letter typed offline would otherwise queue a copy of itself at every pause.
    queue.removeItems(
      ({ action: earlier, sync }) =>
        sync.status === "pending" && earlier.kind === "noticeDraft" && isSupersededBy(earlier, action),
    );
    return action;
  };
}
