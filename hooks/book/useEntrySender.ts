import { MESSAGES } from "../../constants/messages";
import { useSession } from "../../contexts/SessionContext";
import { createEntryAction } from "../../domain/book/entryAction";
import type { EntryRow } from "../../domain/book/entryRows";
import { buildSendIntent, UNSAVED_CHANGE_MESSAGE } from "../../domain/book/sendRules";
import { replayAction } from "../../lib/queue/replayAction";
import { adoptQueueItems } from "../../stores/adoptQueueItems";
import { waitForLane } from "../../stores/waitForLane";
import { useActionStamp } from "../useQueue";

const UNCONFIRMED_MESSAGE = "The server did not answer. Send again: parents never get an entry twice.";

/**
 * Returns a function that sends a draft or its one edit, after the entry's queued changes. It resolves to null, or to
 * the reason for a failure. A send is never queued, so nothing reaches parents later without someone watching.
 */
export function useEntrySender(): (row: EntryRow) => Promise<string | null> {
  const session = useSession();
  const createStamp = useActionStamp();

  return async function sendEntry(row) {
    adoptQueueItems(session.queue, row.waitingNapItems, session.client.uid);
    const action = createEntryAction(createStamp(), row.day, buildSendIntent(row));
    const laneResult = await waitForLane(session, action);
    if (laneResult === "refused") return UNSAVED_CHANGE_MESSAGE;
    if (laneResult === "offline") return MESSAGES.noConnection;
    const attempt = await replayAction(session.client, action);
    if (attempt.status === "committed") return null;
    return attempt.status === "refused" ? attempt.refusal.message : UNCONFIRMED_MESSAGE;
  };
}
