import * as v from "valibot";
import { allowMissing } from "../schemas";

export const staffUserSchema = v.object({
  id: v.string(),
  facilityId: v.string(),
  loginId: v.string(),
  displayName: v.string(),
  role: v.picklist(["staff", "admin"]),
  classIds: v.array(v.string()),
  active: v.boolean(),
  /** True while the password is one that an admin issued. Rules and callables refuse all else until it changes. */
  mustChangePassword: v.boolean(),
  /** In epoch seconds. An ID token outlives a password reset, so one with an earlier `auth_time` is refused. */
  minAuthTime: v.optional(v.number()),
  pushToken: allowMissing(v.string()),
});
export type StaffUser = v.InferOutput<typeof staffUserSchema>;

/** A class's team is its assigned staff and every admin. */
export function isOnClassTeam(staffUser: StaffUser, classId: string): boolean {
  return staffUser.role === "admin" || staffUser.classIds.includes(classId);
}

export function isSignInRevoked(staffUser: StaffUser, authTimeSeconds: number): boolean {
  return authTimeSeconds < (staffUser.minAuthTime ?? 0);
}
