import { useWorkspace } from "../../../contexts/WorkspaceContext";
import { resetPasswordOperation, setStaffActiveOperation } from "../../../domain/office/operations";
import type { StaffUser } from "../../../domain/office/staff";
import { useOperation } from "../../../hooks/office/useOperation";
import { createTemporaryPassword } from "../../../utils/createTemporaryPassword";
import type { SheetAction } from "../FormSheet";
import type { IssuedCredentials } from "./CredentialsCard";

/** The secondary actions of a staff member's sheet. A new account has none. */
export function useAccountActions(
  staffUser: StaffUser | null,
  onIssued: (credentials: IssuedCredentials) => void,
): SheetAction[] {
  const { user } = useWorkspace();
  const resetPassword = useOperation(resetPasswordOperation);
  const setStaffActive = useOperation(setStaffActiveOperation);
  if (!staffUser) return [];
  const { id: staffId, displayName, loginId } = staffUser;

  const enableAction: SheetAction = {
    label: "Enable account",
    question: `Let ${displayName} sign in again, with the password they had?`,
    run: () => setStaffActive({ staffId, active: true }, `${displayName} can sign in again`),
  };
  const disableAction: SheetAction = {
    label: "Disable account",
    question: `Sign ${displayName} out everywhere and stop them signing in? Their records stay.`,
    isDestructive: true,
    run: () => setStaffActive({ staffId, active: false }, `${displayName} can no longer sign in`),
  };
  const resetAction: SheetAction = {
    label: "Reset password",
    question: `Sign ${displayName} out everywhere and issue a temporary password?`,
    async run() {
      const password = createTemporaryPassword();
      await resetPassword({ staffId, password });
      onIssued({ displayName, loginId, password });
    },
  };

  if (!staffUser.active) return [enableAction];
  return staffId === user.id ? [disableAction] : [resetAction, disableAction];
}
