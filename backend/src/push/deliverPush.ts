import { setTimeout } from "node:timers/promises";
import { warn as logWarning } from "firebase-functions/logger";
import { groupItems } from "../../../domain/groupItems";
import type { PushResult } from "../../../domain/pushResult";
import { splitIntoChunks } from "../../../domain/splitIntoChunks";
import {
  MAX_TOKENS_PER_SEND,
  type PushPayload,
  type PushPriority,
  type PushSender,
} from "../../../services/pushGateway";
import { acquireLease, getDeliveryReference, recordAcceptedIds, releaseLease } from "./deliveryRecord";

/** The delay before each attempt at a batch. */
const ATTEMPT_DELAYS_MS = [0, 250, 1_000];

interface PushRecipient {
  id: string;
  pushToken: string | null;
}

export interface PushRequest {
  /** Its `facilityId` and `subject`, together with `revision`, identify the push. */
  payload: PushPayload;
  /** Distinguishes the pushes about one document, such as an entry's send and its edit. */
  revision: number;
  priority: PushPriority;
  recipients: readonly PushRecipient[];
}

/** Returns the tokens that the gateway still refused at the last attempt. */
async function sendBatch(
  gateway: PushSender,
  { payload, priority }: PushRequest,
  tokens: string[],
  onAccepted: (tokens: string[]) => Promise<void>,
): Promise<string[]> {
  let pendingTokens = tokens;
  for (const delayMs of ATTEMPT_DELAYS_MS) {
    if (pendingTokens.length === 0) break;
    await setTimeout(delayMs);
    const { failedTokens } = await gateway.send(pendingTokens, payload, priority).catch((error: unknown) => {
      logWarning(`The push gateway rejected a batch for subject.id=${payload.subject.id}.`, error);
      return { failedTokens: pendingTokens };
    });
    const acceptedTokens = pendingTokens.filter((token) => !failedTokens.includes(token));
    if (acceptedTokens.length > 0) await onAccepted(acceptedTokens);
    pendingTokens = failedTokens;
  }
  return pendingTokens;
}

/**
 * Pushes to each recipient's token once, however often or concurrently it is called with the same subject and
 * revision. After a `failed` result or a crash, another call pushes only to those whom the gateway has not accepted.
 */
export async function deliverPush(gateway: PushSender | null, request: PushRequest): Promise<PushResult> {
  const tokenHolders = request.recipients.flatMap(({ id, pushToken }) =>
    pushToken ? { id, pushToken } : [],
  );
  const noTokenCount = request.recipients.length - tokenHolders.length;
  if (!gateway) return { status: "notSetUp", acceptedCount: 0, failedCount: 0, noTokenCount };

  const reference = getDeliveryReference(request.payload, request.revision);
  const record = await acquireLease(reference);
  if (record.result?.status === "finished") return record.result;

  const recipientsByToken = groupItems(tokenHolders, ({ pushToken }) => pushToken);
  const getRecipientIds = (tokens: string[]) =>
    tokens.flatMap((token) => recipientsByToken.get(token) ?? []).map(({ id }) => id);
  const acceptedIds = new Set(record.acceptedIds);
  const pendingTokens = [...recipientsByToken]
    .filter(([, recipients]) => !recipients.some(({ id }) => acceptedIds.has(id)))
    .map(([token]) => token);

  const failedBatches = await Promise.all(
    splitIntoChunks(pendingTokens, MAX_TOKENS_PER_SEND).map((batch) =>
      sendBatch(gateway, request, batch, (tokens) => recordAcceptedIds(reference, getRecipientIds(tokens))),
    ),
  );

  const failedCount = getRecipientIds(failedBatches.flat()).length;
  const result: PushResult = {
    status: failedCount > 0 ? "failed" : "finished",
    acceptedCount: tokenHolders.length - failedCount,
    failedCount,
    noTokenCount,
  };
  await releaseLease(reference, result);
  return result;
}
