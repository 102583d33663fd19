import { useSession } from "../../contexts/SessionContext";
import { changePasswordFormSchema, newPasswordFormSchema } from "../../domain/account/password";
import { describeSignInError } from "../../lib/account/auth";
import { changePassword, isWrongPasswordError, replaceIssuedPassword } from "../../lib/account/password";
import { presentToast } from "../../stores/toastStore";
import { useSchemaForm } from "../useSchemaForm";

export function useFirstPasswordForm(loginId: string) {
  const { client } = useSession();
  return useSchemaForm({
    schema: newPasswordFormSchema,
    defaultValues: { password: "", confirmation: "" },
    describeSubmitError: describeSignInError,
    onSubmit: ({ password }) => replaceIssuedPassword(client, loginId, password),
  });
}

export function useChangePasswordForm(loginId: string, onChanged: () => void) {
  const { client } = useSession();
  const schemaForm = useSchemaForm({
    schema: changePasswordFormSchema,
    defaultValues: { currentPassword: "", password: "", confirmation: "" },
    describeSubmitError: describeSignInError,
    async onSubmit(passwords): Promise<void> {
      try {
        await changePassword(client, loginId, passwords);
        presentToast({ message: "Password changed", tone: "success" });
        onChanged();
      } catch (error) {
        if (!isWrongPasswordError(error)) throw error;
        const message = "That is not your current password.";
        schemaForm.form.setError("currentPassword", { message }, { shouldFocus: true });
      }
    },
  });
  return schemaForm;
}
