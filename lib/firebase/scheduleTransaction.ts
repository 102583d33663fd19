import type { Firestore } from "firebase/firestore";
import pLimit from "p-limit";
import { applyTimeout } from "./timeout";

/** The SDK sends a client's commits one at a time. This many transactions keep the next reads under way meanwhile. */
const MAX_CONCURRENT_TRANSACTIONS = 3;

const limitersByFirestore = new WeakMap<Firestore, ReturnType<typeof pLimit>>();

/** Starts the timeout only when `runTransaction` starts, so that a backlog on a slow link is not taken for an outage. */
export function scheduleTransaction<TResult>(
  firestore: Firestore,
  runTransaction: () => Promise<TResult>,
): Promise<TResult> {
  const limitConcurrency = limitersByFirestore.get(firestore) ?? pLimit(MAX_CONCURRENT_TRANSACTIONS);
  limitersByFirestore.set(firestore, limitConcurrency);
  return limitConcurrency(() => applyTimeout(runTransaction()));
}
