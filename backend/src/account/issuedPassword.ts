import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, type DocumentReference } from "firebase-admin/firestore";
import * as v from "valibot";
import { isSignInRevoked, staffUserSchema, type StaffUser } from "../../../domain/office/staff";
import type { OperationContext } from "../endpoint";
import { getCollection, parseDocument } from "../firestore";
import { createAccessError, createRefusal } from "../refusals";
import { saveAuthAccount } from "./authAccounts";

const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

const passwordDigestSchema = v.object({ salt: v.string(), hash: v.string() });
type PasswordDigest = v.InferOutput<typeof passwordDigestSchema>;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** Holds a digest of the issued password until it is replaced. No security rule matches this path. */
export function getDigestReference(facilityId: string, staffId: string): DocumentReference {
  return getCollection(facilityId, "staff").doc(`${staffId}/private/issuedPassword`);
}

export async function createPasswordDigest(password: string): Promise<PasswordDigest> {
  const salt = randomBytes(SALT_BYTE_COUNT).toString("hex");
  return { salt, hash: (await deriveKey(password, salt, HASH_BYTE_COUNT)).toString("hex") };
}

async function matchesDigest(password: string, { salt, hash }: PasswordDigest): Promise<boolean> {
  return timingSafeEqual(await deriveKey(password, salt, HASH_BYTE_COUNT), Buffer.from(hash, "hex"));
}

/** Issues `password` to an existing user, and revokes every earlier sign-in. */
export async function reissuePassword(staffUser: StaffUser, password: string): Promise<void> {
  const { id, facilityId } = staffUser;
  await saveAuthAccount(staffUser, password);
  // `auth_time` has a resolution of one second, so the cutoff is the next whole second, and the call outlasts it.
  const minAuthTime = Math.floor(Date.now() / 1000) + 1;
  await getFirestore()
    .batch()
    .update(getCollection(facilityId, "staff").doc(id), {
      mustChangePassword: true,
      minAuthTime,
      pushToken: null,
    })
    .set(getDigestReference(facilityId, id), await createPasswordDigest(password))
    .commit();
  await setTimeout(Math.max(0, minAuthTime * 1000 - Date.now()));
}

export async function replaceIssuedPassword(
  { password }: { password: string },
  { facilityId, caller, authenticatedAt }: OperationContext,
): Promise<void> {
  const staffReference = getCollection(facilityId, "staff").doc(caller.id);
  const digestReference = getDigestReference(facilityId, caller.id);
  const authTime = authenticatedAt.getTime() / 1000;

  await getFirestore().runTransaction(async (transaction) => {
    const staffUser = parseDocument(staffUserSchema, await transaction.get(staffReference));
    if (!staffUser || isSignInRevoked(staffUser, authTime))
      throw createAccessError(`The sign-in of uid=${caller.id} at authTime=${authTime} is revoked.`);
    if (!staffUser.mustChangePassword) return;
    const digest = parseDocument(passwordDigestSchema, await transaction.get(digestReference));
    if (digest && (await matchesDigest(password, digest)))
      throw createRefusal("Choose a password that differs from the one you were given.", "password");

    // Idempotent, so a transaction retry is harmless. It precedes the commit, which is what grants access.
    await getAuth().updateUser(caller.id, { password });
    // A device that signed in earlier with the issued password must not gain access along with this one.
    transaction.update(staffReference, { mustChangePassword: false, minAuthTime: authTime });
    transaction.delete(digestReference);
  });
}
