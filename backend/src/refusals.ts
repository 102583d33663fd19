import { HttpsError } from "firebase-functions/https";
import { isOnClassTeam, type StaffUser } from "../../domain/office/staff";

/** An error whose `userMessage` the app shows as it is, beside the input at the dot path `field` if there is one. */
export function createRefusal(userMessage: string, field: string | null = null): HttpsError {
  return new HttpsError("failed-precondition", userMessage, { userMessage, field });
}

export function createAccessError(reason: string): HttpsError {
  return new HttpsError("permission-denied", reason);
}

export function assertOnClassTeam(caller: StaffUser, classId: string): void {
  if (!isOnClassTeam(caller, classId))
    throw createAccessError(`uid=${caller.id} is not on the team of classId=${classId}.`);
}
