import { useState, type ReactNode } from "react";
import { describeError } from "../../lib/firebase/errors";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ErrorBanner } from "./ErrorBanner";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown> | void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runConfirmation() {
    setIsBusy(true);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(describeError(error));
      setIsBusy(false);
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isBusy={isBusy}
            onPress={runConfirmation}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <AppText color="secondaryText">{message}</AppText>
      {children}
      <ErrorBanner message={errorMessage} />
    </Sheet>
  );
}
