import { NewPasswordFields } from "../../components/account/NewPasswordFields";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { Card } from "../../components/ui/Card";
import { FormTextField } from "../../components/ui/FormTextField";
import { Screen } from "../../components/ui/Screen";
import { ScrollContent } from "../../components/ui/ScrollContent";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { useChangePasswordForm } from "../../hooks/account/usePasswordForms";
import type { StackScreenProps } from "../navigation/routeTypes";

export function ChangePasswordScreen({ navigation }: StackScreenProps<"ChangePassword">) {
  const { user } = useWorkspace();
  const passwordForm = useChangePasswordForm(user.loginId, navigation.goBack);
  const { form, control, submitForm } = passwordForm;
  return (
    <Screen
      title="Change password"
      subtitle={user.displayName}
      footer={<SubmitButton label="Save password" submission={passwordForm} />}
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={control}
            name="currentPassword"
            label="Current password"
            type="password"
            autoComplete="current-password"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("password")}
          />
          <NewPasswordFields form={form} onSubmit={submitForm} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
