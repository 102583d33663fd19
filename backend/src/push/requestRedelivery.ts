import type { PushResult } from "../../../domain/pushResult";
import { MINUTE_MS } from "../../../domain/time/zonedTime";

/** Bridges a provider's outage, without retrying an invalid token for as long as the platform would. */
const RETRY_WINDOW_MS = 15 * MINUTE_MS;

/** Throws while `result` has failures and `event` is recent, which makes the platform run its trigger again. */
export function requestRedeliveryOnFailure(
  result: PushResult | null,
  event: { document: string; time: string },
): void {
  if (result?.status !== "failed" || Date.now() - Date.parse(event.time) >= RETRY_WINDOW_MS) return;
  throw new Error(
    `The push for document=${event.document} has failedCount=${result.failedCount}. The platform will redeliver the event.`,
  );
}
