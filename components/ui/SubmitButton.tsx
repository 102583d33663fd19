import { StyleSheet } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ErrorBanner } from "./ErrorBanner";

/** The part of `useSchemaForm`'s result that does not depend on the form's fields. */
export interface FormSubmission {
  submitForm(): void;
  submitError: string | null;
  isSubmitting: boolean;
  isDirty: boolean;
}

interface SubmitButtonProps {
  label: string;
  submission: FormSubmission;
  /** Disables the button, and says why. */
  blocker?: string | null;
}

/** Submits a form that is not queued, and so needs a connection. */
export function SubmitButton({ label, submission, blocker = null }: SubmitButtonProps) {
  const disabledReason = useIsOnline() ? blocker : "Saving this needs a connection.";
  return (
    <>
      <ErrorBanner message={submission.submitError} />
      {disabledReason !== null && (
        <AppText variant="caption" color="secondaryText" style={styles.reason}>
          {disabledReason}
        </AppText>
      )}
      <Button
        label={label}
        disabled={disabledReason !== null}
        isBusy={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({ reason: { textAlign: "center" } });
