import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
} from "firebase-admin/firestore";
import { hasErrorCode } from "../firestore";

/**
 * Writes what `getChanges` returns, unless that is null, and runs it again if the document changed meanwhile.
 * It holds no lock, whereas the transactions of a burst of reads would deadlock on the notice and back off.
 */
export async function updateOptimistically(
  reference: DocumentReference,
  getChanges: (snapshot: DocumentSnapshot) => Promise<DocumentData | null> | DocumentData | null,
): Promise<void> {
  for (;;) {
    const snapshot = await reference.get();
    const changes = snapshot.exists ? await getChanges(snapshot) : null;
    if (!changes) return;
    try {
      await reference.update(changes, { lastUpdateTime: snapshot.updateTime });
      return;
    } catch (error) {
      if (!hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION)) throw error;
    }
  }
}
