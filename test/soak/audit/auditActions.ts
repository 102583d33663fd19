import type { SoakWorld } from "../soakWorld";
import { findAttendanceEvidence } from "./attendanceEvidence";
import { findEntryEvidence } from "./entryEvidence";
import { getVerdict, isSameInstant, type Evidence } from "./verdict";

const AUDITED_COLLECTIONS = [
  "attendance",
  "dailyEntries",
  "lateAdditions",
  "sleepChecks",
  "rollCalls",
  "staffPosts",
];

function findSleepCheckEvidence({ action }, { sleepChecks }): Evidence {
  return {
    copyCount: sleepChecks.filter(
      ({ authorId, at }) => authorId === action.authorId && isSameInstant(at, action.at),
    ).length,
  };
}

function getRecordedTime(rollCall, intent) {
  if (intent.type === "start") return rollCall.startedAt;
  if (intent.type === "finish") return rollCall.finishedAt;
  return rollCall.children.find(({ childId }) => childId === intent.child.childId)?.seenAt;
}

function findRollCallEvidence({ action }, { rollCalls }): Evidence {
  const ownRollCalls = rollCalls.filter(({ authorId }) => authorId === action.authorId);
  return {
    copyCount: ownRollCalls.filter((rollCall) =>
      isSameInstant(getRecordedTime(rollCall, action.intent), action.at),
    ).length,
  };
}

function isDeletedByAuthor(postId: string, ledger): boolean {
  return [...ledger.itemsById.values()].some(
    ({ action }) =>
      action.kind === "staffPost" && action.documentId === postId && action.intent.type === "delete",
  );
}

function findPostEvidence({ action }, { staffPosts }, ledger): Evidence {
  if (action.intent.type === "delete")
    return { copyCount: staffPosts.some(({ id }) => id === action.documentId) ? 0 : 1 };
  const copies = staffPosts.filter(
    ({ text, authorId, createdAt }) =>
      text === action.intent.content.text &&
      authorId === action.authorId &&
      isSameInstant(createdAt, action.at),
  );
  return { copyCount: copies.length, isNoOp: isDeletedByAuthor(action.documentId, ledger) };
}

function findReceiptEvidence({ action }, { staffPosts }, ledger): Evidence {
  const [postId] = action.postIds;
  const seenAt = staffPosts.find(({ id }) => id === postId)?.seenBy[action.authorId];
  // The first receipt stands, and the server caps its time at the server's own.
  return {
    copyCount: Number(seenAt <= action.at),
    isNoOp: seenAt !== undefined || isDeletedByAuthor(postId, ledger),
  };
}

const EVIDENCE_FINDERS = {
  attendance: findAttendanceEvidence,
  dailyEntry: findEntryEvidence,
  sleepCheck: findSleepCheckEvidence,
  rollCall: findRollCallEvidence,
  staffPost: findPostEvidence,
  postReceipt: findReceiptEvidence,
};

/** Judges every action in the ledger against the server's documents, which it reads with the Admin SDK. */
export async function auditActions({ facility, ledger }: SoakWorld) {
  const documents = Object.fromEntries(
    await Promise.all(AUDITED_COLLECTIONS.map(async (name) => [name, await facility.listDocuments(name)])),
  );
  return [...ledger.itemsById.values()].map((item) => ({
    ...item,
    verdict: getVerdict(item, EVIDENCE_FINDERS[item.action.kind](item, documents, ledger)),
  }));
}
