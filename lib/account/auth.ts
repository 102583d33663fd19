import { FirebaseError } from "firebase/app";
import { onAuthStateChanged, signInWithEmailAndPassword, signOut } from "firebase/auth";
import { MESSAGES } from "../../constants/messages";
import { getLoginEmail, type Credentials, type Identity } from "../../domain/account/credentials";
import type { FirebaseClient } from "../firebase/client";
import { describeError, getErrorCode } from "../firebase/errors";
import { fetchSource } from "../firebase/readSource";
import { applyTimeout } from "../firebase/timeout";
import { getStaffUserSource } from "../office/sources";

const SIGN_IN_TIMEOUT_MS = 20_000;

// Production answers `invalid-credential` only while e-mail enumeration protection is on.
const SIGN_IN_ERROR_MESSAGES: Record<string, string> = {
  "auth/invalid-credential": MESSAGES.invalidCredentials,
  "auth/wrong-password": MESSAGES.invalidCredentials,
  "auth/user-not-found": MESSAGES.invalidCredentials,
  "auth/invalid-email": MESSAGES.invalidCredentials,
  "auth/user-disabled": MESSAGES.accountDisabled,
  "auth/too-many-requests": "Too many attempts. Wait a few minutes and try again.",
};

export function describeSignInError(error: unknown): string {
  return SIGN_IN_ERROR_MESSAGES[getErrorCode(error)] ?? describeError(error);
}

/** Resolves only for an active member of the facility's staff. Anyone else is left signed out. */
export async function signInStaffUser(
  firebase: FirebaseClient,
  { facilityCode, loginId, password }: Credentials,
): Promise<Identity> {
  const email = getLoginEmail(facilityCode, loginId);
  const { user } = await applyTimeout(
    signInWithEmailAndPassword(firebase.auth, email, password),
    SIGN_IN_TIMEOUT_MS,
  );
  const identity = { facilityId: facilityCode, uid: user.uid };
  try {
    const [staffUser] = (await fetchSource({ ...firebase, ...identity }, getStaffUserSource(user.uid)))
      .documents;
    if (!staffUser)
      throw new FirebaseError("auth/user-not-found", `No staff document exists for uid=${user.uid}.`);
    if (!staffUser.active)
      throw new FirebaseError("auth/user-disabled", `Staff document uid=${user.uid} has active=false.`);
    return identity;
  } catch (error) {
    await signOutUser(firebase);
    throw error;
  }
}

export function signOutUser({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}

export function watchSignedInUid(
  { auth }: FirebaseClient,
  listener: (uid: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
}
