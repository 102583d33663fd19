import { refuseChange } from "../../domain/outcome";
import type { Action } from "../../domain/queue/action";
import type { ReplayResult } from "../../domain/queue/queueItem";
import { replayAttendanceAction } from "../attendance/replayAttendanceAction";
import { replayPostReceiptAction, replayStaffPostAction } from "../board/replayPostActions";
import { replayEntryAction } from "../book/replayEntryAction";
import { replayParentEntryRead } from "../book/replayParentEntryRead";
import type { FacilityClient } from "../firebase/client";
import { describeError, isNetworkError, isPermissionError, isTransientError } from "../firebase/errors";
import { replayNoticeDraftAction } from "../notices/replayNoticeDraftAction";
import { replayRollCallAction } from "../safety/replayRollCallAction";
import { replaySleepCheck } from "../sleep/replaySleepCheck";

/** `retry` means that the outcome is unknown or temporary, so the same action must be replayed. */
export type ReplayAttempt = ReplayResult | { status: "retry"; isNetworkFailure: boolean };

const DENIED_MESSAGE = "The server refused this change. You may no longer be on this class.";

function dispatchAction(client: FacilityClient, action: Action): Promise<ReplayResult> {
  switch (action.kind) {
    case "attendance":
      return replayAttendanceAction(client, action);
    case "dailyEntry":
      return replayEntryAction(client, action);
    case "parentEntryRead":
      return replayParentEntryRead(client, action);
    case "sleepCheck":
      return replaySleepCheck(client, action);
    case "noticeDraft":
      return replayNoticeDraftAction(client, action);
    case "rollCall":
      return replayRollCallAction(client, action);
    case "staffPost":
      return replayStaffPostAction(client, action);
    case "postReceipt":
      return replayPostReceiptAction(client, action);
  }
}

/** Sends one queued action to the server. Never rejects. */
export async function replayAction(client: FacilityClient, action: Action): Promise<ReplayAttempt> {
  try {
    return await dispatchAction(client, action);
  } catch (error) {
    // A request that raced a sign-out was judged as another user, which says nothing about the action.
    const isAuthorSignedIn = client.auth.currentUser?.uid === action.authorId;
    if (isTransientError(error) || !isAuthorSignedIn)
      return { status: "retry", isNetworkFailure: isNetworkError(error) };
    return isPermissionError(error)
      ? refuseChange(DENIED_MESSAGE, "denied")
      : refuseChange(describeError(error));
  }
}
