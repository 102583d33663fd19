import { arrayUnion, doc, type Transaction } from "firebase/firestore";
import { applyAttendanceAction, createHistoryLine } from "../../domain/attendance/applyAttendanceAction";
import type { AttendanceAction } from "../../domain/attendance/attendanceAction";
import {
  attendanceDaySchema,
  createAttendanceDay,
  type AttendanceDay,
} from "../../domain/attendance/attendanceDay";
import { childSchema } from "../../domain/office/child";
import { facilitySchema } from "../../domain/office/facility";
import type { ReplayResult } from "../../domain/queue/queueItem";
import { getDocumentReference, type FacilityClient } from "../firebase/client";
import { parseSnapshot } from "../firebase/readSource";
import { runDocumentTransaction } from "../firebase/transaction";

async function buildMissingDay(
  client: FacilityClient,
  transaction: Transaction,
  action: AttendanceAction,
): Promise<AttendanceDay> {
  const [child, facility] = await Promise.all([
    transaction.get(getDocumentReference(client, "children", action.childId)),
    transaction.get(doc(client.firestore, "facilities", client.facilityId)),
  ]);
  return createAttendanceDay(
    parseSnapshot(childSchema, child),
    parseSnapshot(facilitySchema, facility),
    action.date,
  );
}

export function replayAttendanceAction(
  client: FacilityClient,
  action: AttendanceAction,
): Promise<ReplayResult> {
  const reference = getDocumentReference(client, "attendance", action.documentId);
  return runDocumentTransaction<ReplayResult>(reference, async (snapshot, transaction) => {
    const day = snapshot.exists()
      ? parseSnapshot(attendanceDaySchema, snapshot)
      : await buildMissingDay(client, transaction, action);
    const outcome = applyAttendanceAction(day, action);
    if (outcome.status === "refused") return outcome;
    if (outcome.status === "skipped") return { status: "committed", revision: day.history.length };
    transaction.set(
      reference,
      { ...outcome.value, history: arrayUnion(createHistoryLine(action)) },
      { merge: true },
    );
    return { status: "committed", revision: outcome.value.history.length };
  });
}
