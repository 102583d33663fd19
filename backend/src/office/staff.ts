import { getFirestore, type DocumentSnapshot, type Transaction } from "firebase-admin/firestore";
import type {
  InputOf,
  resetPasswordOperation,
  setStaffActiveOperation,
  updateStaffOperation,
} from "../../../domain/office/operations";
import { staffUserSchema, type StaffUser } from "../../../domain/office/staff";
import { setAuthAccountEnabled } from "../account/authAccounts";
import { reissuePassword } from "../account/issuedPassword";
import type { OperationContext } from "../endpoint";
import { getCollection, parseDocument, parseDocuments } from "../firestore";
import { createRefusal } from "../refusals";
import { resolveClassIds } from "./classes";

function requireStaffUser(snapshot: DocumentSnapshot): StaffUser {
  const staffUser = parseDocument(staffUserSchema, snapshot);
  if (!staffUser) throw createRefusal("That person is not on this facility’s staff.");
  return staffUser;
}

/**
 * Reads every admin in `transaction`, so that two admins who remove each other conflict. An admin who still has an
 * issued password does not count, because that password may be lost.
 */
async function assertNotLastAdmin(transaction: Transaction, staffUser: StaffUser): Promise<void> {
  if (staffUser.role !== "admin" || !staffUser.active) return;
  const adminQuery = getCollection(staffUser.facilityId, "staff").where("role", "==", "admin");
  const admins = parseDocuments(staffUserSchema, await transaction.get(adminQuery));
  if (admins.some((admin) => admin.id !== staffUser.id && admin.active && !admin.mustChangePassword)) return;
  throw createRefusal(
    `${staffUser.displayName} is the last admin. Another admin must have signed in before this can change.`,
    "role",
  );
}

export async function updateStaff(
  { staffId, displayName, role, classIds }: InputOf<typeof updateStaffOperation>,
  { facilityId }: OperationContext,
): Promise<void> {
  const reference = getCollection(facilityId, "staff").doc(staffId);
  await getFirestore().runTransaction(async (transaction) => {
    const staffUser = requireStaffUser(await transaction.get(reference));
    if (role !== "admin") await assertNotLastAdmin(transaction, staffUser);
    const resolvedClassIds = await resolveClassIds(transaction, facilityId, classIds);
    transaction.update(reference, { displayName, role, classIds: resolvedClassIds });
  });
}

export async function setStaffActive(
  { staffId, active }: InputOf<typeof setStaffActiveOperation>,
  { facilityId }: OperationContext,
): Promise<void> {
  const reference = getCollection(facilityId, "staff").doc(staffId);
  await getFirestore().runTransaction(async (transaction) => {
    const staffUser = requireStaffUser(await transaction.get(reference));
    if (!active) await assertNotLastAdmin(transaction, staffUser);
    transaction.update(reference, { active, pushToken: active ? staffUser.pushToken : null });
  });
  await setAuthAccountEnabled(staffId, active);
}

export async function resetPassword(
  { staffId, password }: InputOf<typeof resetPasswordOperation>,
  { facilityId, caller }: OperationContext,
): Promise<void> {
  if (staffId === caller.id) throw createRefusal("Change your own password in Settings.");
  const staffUser = requireStaffUser(await getCollection(facilityId, "staff").doc(staffId).get());
  await reissuePassword(staffUser, password);
}
