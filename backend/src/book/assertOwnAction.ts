import type { ActionStamp } from "../../../domain/queue/actionBase";
import { MINUTE_MS } from "../../../domain/time/zonedTime";
import type { OperationContext } from "../endpoint";
import { createAccessError } from "../refusals";

const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

/** The checks that the security rules make on a direct write: the caller is the author, and `at` is not ahead. */
export function assertOwnAction({ authorId, at }: ActionStamp, { caller, now }: OperationContext): void {
  if (authorId !== caller.id)
    throw createAccessError(`uid=${caller.id} sent an action with authorId=${authorId}.`);
  if (at.getTime() - now.getTime() > MAX_CLOCK_LEAD_MS)
    throw createAccessError(`at=${at.toISOString()} is over ${MAX_CLOCK_LEAD_MS} ms ahead of the server.`);
}
