import type { InputOf, issueAccountOperation } from "../../../domain/office/operations";
import { staffUserSchema, type StaffUser } from "../../../domain/office/staff";
import { deriveUid, findAccountByLogin, saveAuthAccount } from "../account/authAccounts";
import { createPasswordDigest, getDigestReference } from "../account/issuedPassword";
import { getCollection, parseDocument } from "../firestore";
import { createRefusal } from "../refusals";
import { resolveClassIds } from "./classes";
import { runWithOfficeLock } from "./officeLock";

async function isGuardianLogin(facilityId: string, loginId: string): Promise<boolean> {
  const account = await findAccountByLogin(facilityId, loginId);
  return account !== null && (await getCollection(facilityId, "guardians").doc(account.uid).get()).exists;
}

/** The staff document claims the login ID before Auth is changed, so two admins cannot issue the same one. */
export async function issueAccount(
  { requestId, password, ...profile }: InputOf<typeof issueAccountOperation>,
  { facilityId }: { facilityId: string },
): Promise<void> {
  const staff = getCollection(facilityId, "staff");
  const id = deriveUid(facilityId, "staff", requestId);
  const digest = await createPasswordDigest(password);
  const classIds = await resolveClassIds(facilityId, profile.classIds);
  const isHeldByGuardian = await isGuardianLogin(facilityId, profile.loginId);

  const issuedUser = await runWithOfficeLock(facilityId, async (transaction) => {
    const holders = await staff.where("loginId", "==", profile.loginId).get();
    if (isHeldByGuardian || holders.docs.some((holder) => holder.id !== id))
      throw createRefusal("That login ID is taken. Choose another.", "loginId");
    const storedUser = parseDocument(staffUserSchema, await transaction.get(staff.doc(id)));
    const isLateRetry = storedUser !== null && !(storedUser.active && storedUser.mustChangePassword);
    if (isLateRetry) return null;

    const staffUser: StaffUser = {
      ...profile,
      id,
      facilityId,
      classIds,
      active: true,
      mustChangePassword: true,
      pushToken: null,
    };
    transaction.set(staff.doc(id), staffUser, { merge: true });
    transaction.set(getDigestReference(facilityId, id), digest);
    return staffUser;
  });
  if (issuedUser) await saveAuthAccount(issuedUser, password);
}
