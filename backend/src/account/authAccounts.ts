import { createHash, randomUUID } from "node:crypto";
import { getAuth, type UserRecord } from "firebase-admin/auth";
import { getLoginEmail } from "../../../domain/account/credentials";
import type { StaffUser } from "../../../domain/office/staff";
import { hasErrorCode } from "../firestore";

/** A facility code holds no dot, so this domain belongs to no facility. */
const RELEASED_ADDRESS_DOMAIN = "released.plumlet.invalid";

/**
 * The same `idempotencyKey` gives the same uid. Uids span all facilities, so a caller must never be able to choose
 * one: they could otherwise obtain a sign-in for a person at another facility.
 */
export function deriveUid(facilityId: string, kind: "staff" | "guardian", idempotencyKey: string): string {
  return createHash("sha256").update(`${facilityId}/${kind}/${idempotencyKey}`).digest("hex").slice(0, 32);
}

function ignoreMissingUser(error: unknown): null {
  if (hasErrorCode(error, "auth/user-not-found")) return null;
  throw error;
}

export function findAccountByLogin(facilityId: string, loginId: string): Promise<UserRecord | null> {
  return getAuth().getUserByEmail(getLoginEmail(facilityId, loginId)).catch(ignoreMissingUser);
}

/** Creates or updates the Auth account of `staffUser`. Another account that holds its address loses the address. */
export async function saveAuthAccount(staffUser: StaffUser, password: string): Promise<void> {
  const { id: uid, facilityId, loginId, active } = staffUser;
  const addressHolder = await findAccountByLogin(facilityId, loginId);
  if (addressHolder && addressHolder.uid !== uid)
    await getAuth().updateUser(addressHolder.uid, { email: `${randomUUID()}@${RELEASED_ADDRESS_DOMAIN}` });

  const properties = { email: getLoginEmail(facilityId, loginId), password, disabled: !active };
  const updatedAccount = await getAuth().updateUser(uid, properties).catch(ignoreMissingUser);
  if (!updatedAccount) await getAuth().createUser({ uid, ...properties });
}

export async function setAuthAccountEnabled(uid: string, isEnabled: boolean): Promise<void> {
  const account = await getAuth().updateUser(uid, { disabled: !isEnabled }).catch(ignoreMissingUser);
  if (account && !isEnabled) await getAuth().revokeRefreshTokens(uid);
}
