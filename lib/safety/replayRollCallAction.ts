import type { ReplayResult } from "../../domain/queue/queueItem";
import { applyRollCallAction } from "../../domain/safety/applyRollCallAction";
import { rollCallSchema } from "../../domain/safety/rollCall";
import type { RollCallAction } from "../../domain/safety/rollCallAction";
import { getDocumentReference, type FacilityClient } from "../firebase/client";
import { parseSnapshot } from "../firebase/readSource";
import { runDocumentTransaction } from "../firebase/transaction";

export function replayRollCallAction(client: FacilityClient, action: RollCallAction): Promise<ReplayResult> {
  const reference = getDocumentReference(client, "rollCalls", action.documentId);
  return runDocumentTransaction<ReplayResult>(reference, (snapshot, transaction) => {
    const stored = snapshot.exists() ? parseSnapshot(rollCallSchema, snapshot) : null;
    const outcome = applyRollCallAction(stored, action);
    if (outcome.status === "refused") return outcome;
    if (outcome.status === "skipped") return { status: "committed", revision: stored?.revision ?? 0 };
    transaction.set(reference, outcome.value);
    return { status: "committed", revision: outcome.value.revision };
  });
}
