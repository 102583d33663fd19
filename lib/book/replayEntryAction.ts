import { applyEntryAction } from "../../domain/book/applyEntryAction";
import { createDailyEntry, dailyEntrySchema } from "../../domain/book/dailyEntry";
import type { EntryAction } from "../../domain/book/entryAction";
import {
  applyEntryActionOperation,
  getWriteResult,
  type EntryWriteResult,
} from "../../domain/book/operations";
import type { ReplayResult } from "../../domain/queue/queueItem";
import { callOperation } from "../firebase/callOperation";
import { getDocumentReference, type FacilityClient } from "../firebase/client";
import { createDocumentOnce } from "../firebase/createDocumentOnce";
import { isPermissionError } from "../firebase/errors";
import { parseSnapshot } from "../firebase/readSource";
import { REQUEST_TIMEOUT_MS } from "../firebase/timeout";
import { runDocumentTransaction } from "../firebase/transaction";

/** Returns null when the entry has to change and the user may not write it. */
async function writeAsAuthor(client: FacilityClient, action: EntryAction): Promise<EntryWriteResult | null> {
  const reference = getDocumentReference(client, "dailyEntries", action.documentId);
  try {
    return await runDocumentTransaction(reference, (snapshot, transaction) => {
      const entry = snapshot.exists()
        ? parseSnapshot(dailyEntrySchema, snapshot)
        : createDailyEntry(action, action.authorId);
      const outcome = applyEntryAction(entry, action, false);
      if (outcome.status === "accepted") {
        if (entry.authorId !== action.authorId) return null;
        transaction.set(reference, outcome.value);
      }
      return getWriteResult(entry, outcome);
    });
  } catch (error) {
    // Only the server's clock decides the lock. Functions tell a locked entry from a loss of access.
    if (isPermissionError(error)) return null;
    throw error;
  }
}

function writeThroughFunctions(client: FacilityClient, action: EntryAction): Promise<EntryWriteResult> {
  // Nothing retries a send, so it keeps the default timeout, which leaves room for a cold start.
  const timeoutMs = action.intent.type === "change" ? REQUEST_TIMEOUT_MS : undefined;
  return callOperation(client, applyEntryActionOperation, action, timeoutMs);
}

export async function replayEntryAction(client: FacilityClient, action: EntryAction): Promise<ReplayResult> {
  const result = (await writeAsAuthor(client, action)) ?? (await writeThroughFunctions(client, action));
  return result.status === "late" ? createDocumentOnce(client, "lateAdditions", result.lateAddition) : result;
}
