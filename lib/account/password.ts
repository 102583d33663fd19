import { FirebaseError } from "firebase/app";
import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithEmailAndPassword,
  updatePassword,
} from "firebase/auth";
import { getLoginEmail } from "../../domain/account/credentials";
import { replaceIssuedPasswordOperation, revokeEarlierSignInsOperation } from "../../domain/account/password";
import { isSignInRevoked, type StaffUser } from "../../domain/office/staff";
import { callOperation } from "../firebase/callOperation";
import type { FacilityClient } from "../firebase/client";
import { getErrorCode } from "../firebase/errors";
import { applyTimeout } from "../firebase/timeout";
import { signOutUser } from "./auth";

export async function replaceIssuedPassword(
  client: FacilityClient,
  loginId: string,
  password: string,
): Promise<void> {
  await callOperation(client, replaceIssuedPasswordOperation, { password });
  // A password set by the server revokes this device's refresh token too.
  await applyTimeout(
    signInWithEmailAndPassword(client.auth, getLoginEmail(client.facilityId, loginId), password),
  );
}

export async function changePassword(
  client: FacilityClient,
  loginId: string,
  { currentPassword, password }: { currentPassword: string; password: string },
): Promise<void> {
  const user = client.auth.currentUser;
  if (!user) throw new FirebaseError("unauthenticated", `No Auth user is signed in for uid=${client.uid}.`);
  const credential = EmailAuthProvider.credential(getLoginEmail(client.facilityId, loginId), currentPassword);
  await applyTimeout(reauthenticateWithCredential(user, credential));
  // Other devices' ID tokens would outlive the password by up to an hour. This goes first, so a failure can be retried.
  await callOperation(client, revokeEarlierSignInsOperation, {});
  await applyTimeout(updatePassword(user, password));
}

export function isWrongPasswordError(error: unknown): boolean {
  return ["auth/invalid-credential", "auth/wrong-password"].includes(getErrorCode(error));
}

export async function signOutIfRevoked(client: FacilityClient, staffUser: StaffUser): Promise<void> {
  await client.auth.authStateReady();
  const user = client.auth.currentUser;
  if (user?.uid !== staffUser.id) return;
  const { claims } = await user.getIdTokenResult();
  if (client.auth.currentUser === user && isSignInRevoked(staffUser, Number(claims.auth_time)))
    await signOutUser(client);
}
