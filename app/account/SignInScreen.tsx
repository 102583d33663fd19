import Info from "lucide-react-native/icons/info";
import { StyleSheet } from "react-native";
import { WelcomeLayout } from "../../components/account/WelcomeLayout";
import { AppText } from "../../components/ui/AppText";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Chip } from "../../components/ui/Chip";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { FormTextField } from "../../components/ui/FormTextField";
import { Row } from "../../components/ui/Stack";
import { MESSAGES } from "../../constants/messages";
import { useSignInStore } from "../../contexts/SessionContext";
import { credentialsSchema } from "../../domain/account/credentials";
import { formatCount } from "../../domain/text";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { describeSignInError } from "../../lib/account/auth";
import { rememberLogin, usePreferencesStore } from "../../stores/preferencesStore";
import type { SignedOutState } from "../../stores/signInStore";

const SIGN_OUT_MESSAGES = {
  requested: null,
  expired: MESSAGES.sessionExpired,
  disabled: MESSAGES.accountDisabled,
};

export function SignInScreen({ reason, keptActionCount }: SignedOutState) {
  const { signIn } = useSignInStore();
  const { facilityCode, recentLoginIds } = usePreferencesStore();
  const { form, control, submitForm, submitError, isSubmitting } = useSchemaForm({
    schema: credentialsSchema,
    defaultValues: { facilityCode, loginId: "", password: "" },
    describeSubmitError: describeSignInError,
    async onSubmit(credentials) {
      await signIn(credentials);
      rememberLogin(credentials);
    },
  });

  function chooseLoginId(loginId: string) {
    form.setValue("loginId", loginId, { shouldValidate: true });
    form.setFocus("password");
  }

  return (
    <WelcomeLayout>
      <Card style={styles.card}>
        {keptActionCount > 0 && (
          <Banner
            tone="info"
            icon={Info}
            message={`${formatCount(keptActionCount, "unsynced change")} will stay on this device and sync when you sign in again.`}
          />
        )}
        <FormTextField
          control={control}
          name="facilityCode"
          label="Facility code"
          type="identifier"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("loginId")}
        />
        <FormTextField
          control={control}
          name="loginId"
          label="Login ID"
          type="identifier"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("password")}
        />
        {recentLoginIds.length > 0 && (
          <Row role="group" aria-label="Recent logins" wraps>
            {recentLoginIds.map((loginId) => (
              <Chip key={loginId} label={loginId} onPress={() => chooseLoginId(loginId)} />
            ))}
          </Row>
        )}
        <FormTextField
          control={control}
          name="password"
          label="Password"
          type="password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner message={submitError ?? (reason && SIGN_OUT_MESSAGES[reason])} />
        <Button label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          Your facility issues your account.
        </AppText>
      </Card>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({ card: { padding: 20 }, note: { textAlign: "center" } });
