import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { describeError } from "../../lib/firebase/errors";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/ErrorBanner";
import { Sheet } from "../ui/Sheet";
import { Row } from "../ui/Stack";
import { SubmitButton, type FormSubmission } from "../ui/SubmitButton";

export interface SheetAction {
  label: string;
  /** Asked before `run`. The sheet closes once `run` resolves. */
  question: string;
  isDestructive?: boolean;
  run(): Promise<void> | void;
}

const DISCARD_ACTION: SheetAction = {
  label: "Discard",
  question: "Discard your changes?",
  isDestructive: true,
  run: () => undefined,
};

interface FormSheetProps {
  title: string;
  submitLabel: string;
  submission: FormSubmission;
  actions?: SheetAction[];
  onClose(): void;
  children: ReactNode;
}

/** A form in a sheet. It asks its questions in the footer, because iOS cannot present a second modal beside it. */
export function FormSheet({
  title,
  submitLabel,
  submission,
  actions = [],
  onClose,
  children,
}: FormSheetProps) {
  const [pendingAction, setPendingAction] = useState<SheetAction | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [actionError, setActionError] = useState<string | null>(null);

  async function runAction(action: SheetAction) {
    setIsRunning(true);
    try {
      await action.run();
      onClose();
    } catch (error) {
      setActionError(describeError(error));
      setIsRunning(false);
    }
  }

  function selectAction(action: SheetAction | null) {
    setActionError(null);
    setPendingAction(action);
  }

  const discardsEdits = submission.isDirty && pendingAction !== DISCARD_ACTION;
  const footer = pendingAction ? (
    <>
      <Banner
        tone="warning"
        message={`${pendingAction.question}${discardsEdits ? " Your edits above will not be saved." : ""}`}
      />
      <ErrorBanner message={actionError} />
      <Button
        label={pendingAction.label}
        variant={pendingAction.isDestructive ? "danger" : "primary"}
        isBusy={isRunning}
        onPress={() => runAction(pendingAction)}
      />
      <Button label="Cancel" variant="secondary" onPress={() => selectAction(null)} />
    </>
  ) : (
    <>
      <SubmitButton label={submitLabel} submission={submission} />
      {actions.length > 0 && (
        <Row wraps>
          {actions.map((action) => (
            <Button
              key={action.label}
              label={action.label}
              variant="secondary"
              onPress={() => selectAction(action)}
              style={styles.action}
            />
          ))}
        </Row>
      )}
    </>
  );

  return (
    <Sheet
      title={title}
      footer={footer}
      onClose={submission.isDirty ? () => selectAction(DISCARD_ACTION) : onClose}
    >
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
