import { markParentEntryReadOperation } from "../../domain/book/operations";
import type { ParentEntryReadAction } from "../../domain/book/parentEntry";
import type { ReplayResult } from "../../domain/queue/queueItem";
import { callOperation } from "../firebase/callOperation";
import type { FacilityClient } from "../firebase/client";
import { REQUEST_TIMEOUT_MS } from "../firebase/timeout";

export async function replayParentEntryRead(
  client: FacilityClient,
  action: ParentEntryReadAction,
): Promise<ReplayResult> {
  await callOperation(client, markParentEntryReadOperation, action, REQUEST_TIMEOUT_MS);
  return { status: "committed", revision: action.sentAt.getTime() };
}
