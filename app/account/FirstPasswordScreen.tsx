import KeyRound from "lucide-react-native/icons/key-round";
import { NewPasswordFields } from "../../components/account/NewPasswordFields";
import { WelcomeLayout } from "../../components/account/WelcomeLayout";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { useSignInStore } from "../../contexts/SessionContext";
import type { StaffUser } from "../../domain/office/staff";
import { useFirstPasswordForm } from "../../hooks/account/usePasswordForms";

/** Comes before the navigator while `user` still has an issued password. */
export function FirstPasswordScreen({ user }: { user: StaffUser }) {
  const { signOut } = useSignInStore();
  const passwordForm = useFirstPasswordForm(user.loginId);
  return (
    <WelcomeLayout>
      <Card title="Choose your password" icon={KeyRound}>
        <AppText color="secondaryText">
          Welcome, {user.displayName}. Replace the password you were given with one that only you know.
        </AppText>
        <NewPasswordFields form={passwordForm.form} onSubmit={passwordForm.submitForm} />
        <SubmitButton label="Set password" submission={passwordForm} />
        <Button label="Sign out" variant="text" onPress={() => signOut("requested")} />
      </Card>
    </WelcomeLayout>
  );
}
