import { useEffect } from "react";
import { useSession } from "../../contexts/SessionContext";
import type { StaffUser } from "../../domain/office/staff";
import { signOutIfRevoked } from "../../lib/account/password";

/** Ends the session on a device that signed in before the user's password was reset or changed. */
export function useSignInRevocation(user: StaffUser | null): void {
  const { client } = useSession();
  useEffect(() => {
    // Reading an expired token fails offline. The server refuses a revoked sign-in regardless.
    if (user) signOutIfRevoked(client, user).catch(() => undefined);
  }, [client, user]);
}
