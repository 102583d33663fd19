import type { DocumentSnapshot } from "firebase-admin/firestore";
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
import { runWithOfficeLock } from "./officeLock";

function requireStaffUser(snapshot: DocumentSnapshot): StaffUser {
  const staffUser = parseDocument(staffUserSchema, snapshot);
  if (!staffUser) throw createRefusal("That person is not on this facility’s staff.");
  return staffUser;
}

/** An admin who still has an issued password does not count as a replacement, because that password may be lost. */
function isLastAdmin(staffUser: StaffUser, activeAdmins: StaffUser[]): boolean {
  return (
    activeAdmins.some(({ id }) => id === staffUser.id) &&
    activeAdmins.every(({ id, mustChangePassword }) => id === staffUser.id || mustChangePassword)
  );
}

/** Without the lock, two admins who remove each other at once would both succeed. */
function saveStaffFields(facilityId: string, staffId: string, fields: Partial<StaffUser>): Promise<void> {
  const staff = getCollection(facilityId, "staff");
  const adminQuery = staff.where("role", "==", "admin").where("active", "==", true);
  return runWithOfficeLock(facilityId, async (transaction) => {
    const activeAdmins = parseDocuments(staffUserSchema, await adminQuery.get());
    const staffUser = requireStaffUser(await transaction.get(staff.doc(staffId)));
    const removesAdminAccess = fields.role === "staff" || fields.active === false;
    if (removesAdminAccess && isLastAdmin(staffUser, activeAdmins)) {
      throw createRefusal(
        `${staffUser.displayName} is the last admin. Another admin must have signed in before this can change.`,
        "role",
      );
    }
    transaction.update(staff.doc(staffId), fields);
  });
}

export async function updateStaff(
  { staffId, classIds, ...profile }: InputOf<typeof updateStaffOperation>,
  { facilityId }: OperationContext,
): Promise<void> {
  await saveStaffFields(facilityId, staffId, {
    ...profile,
    classIds: await resolveClassIds(facilityId, classIds),
  });
}

export async function setStaffActive(
  { staffId, active }: InputOf<typeof setStaffActiveOperation>,
  { facilityId }: OperationContext,
): Promise<void> {
  await saveStaffFields(facilityId, staffId, active ? { active } : { active, pushToken: null });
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
