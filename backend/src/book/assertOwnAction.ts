import { isStampedAhead, type ActionStamp } from "../../../domain/queue/actionBase";
import type { OperationContext } from "../endpoint";
import { createAccessError } from "../refusals";

/** The checks that the security rules make on a direct write: the caller is the author, and `at` is not ahead. */
export function assertOwnAction(stamp: ActionStamp, { caller, now }: OperationContext): void {
  const { authorId, at } = stamp;
  if (authorId !== caller.id)
    throw createAccessError(`uid=${caller.id} sent an action with authorId=${authorId}.`);
  if (isStampedAhead(stamp, now))
    throw createAccessError(`at=${at.toISOString()} is too far ahead of now=${now.toISOString()}.`);
}
