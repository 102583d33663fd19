import { FirebaseError } from "firebase/app";
import {
  runTransaction,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from "firebase/firestore";
import { getErrorCode, isPermissionError } from "./errors";
import { scheduleTransaction } from "./scheduleTransaction";

const MAX_ATTEMPTS = 10;
const CONTENTION_ERROR_CODES = new Set(["aborted", "failed-precondition", "already-exists"]);

/**
 * Reads `reference` and runs `update` on it in a transaction, again if another client wrote first.
 *
 * Rules run before the version check, so the loser of a race gets `permission-denied`. A denial is real only when
 * the read is denied, or when the commit is denied twice on the same version of the document.
 */
export async function runDocumentTransaction<TResult>(
  reference: DocumentReference,
  update: (snapshot: DocumentSnapshot, transaction: Transaction) => TResult | Promise<TResult>,
): Promise<TResult> {
  let isSettled = false;

  async function runAttempts(): Promise<TResult> {
    let deniedVersion: string | undefined;
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      let snapshot: DocumentSnapshot | undefined;
      try {
        return await runTransaction(
          reference.firestore,
          async (transaction) => {
            snapshot = await transaction.get(reference);
            // After a timeout the caller has moved on, and a late write would land out of order.
            if (isSettled)
              throw new FirebaseError("cancelled", `Transaction on ${reference.path} outlived its timeout.`);
            return update(snapshot, transaction);
          },
          { maxAttempts: 1 },
        );
      } catch (error) {
        if (CONTENTION_ERROR_CODES.has(getErrorCode(error))) continue;
        if (!isPermissionError(error) || !snapshot) throw error;
        const version = JSON.stringify(snapshot.data() ?? null);
        if (version === deniedVersion) throw error;
        deniedVersion = version;
      }
    }
    throw new FirebaseError(
      "aborted",
      `Transaction on ${reference.path} met contention ${MAX_ATTEMPTS} times.`,
    );
  }

  try {
    return await scheduleTransaction(reference.firestore, runAttempts);
  } finally {
    isSettled = true;
  }
}
