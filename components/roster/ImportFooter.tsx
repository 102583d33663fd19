import { StyleSheet } from "react-native";
import type { RosterImport } from "../../hooks/roster/useRosterImport";
import { useIsOnline } from "../../hooks/useIsOnline";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/ErrorBanner";
import { Row } from "../ui/Stack";

const PENDING_LABELS = { preview: "Reading the file…", confirm: "Importing…" };

interface ImportFooterProps {
  rosterImport: RosterImport;
  label: string;
  onPress(): void;
  /** Why the main button is disabled. */
  disabledReason?: string | false;
}

export function ImportFooter({ rosterImport, label, onPress, disabledReason }: ImportFooterProps) {
  const { review, pendingRequest, errorMessage, chooseFile } = rosterImport;
  const isOnline = useIsOnline();
  const reason = isOnline ? disabledReason : "Importing needs a connection.";
  return (
    <>
      <ErrorBanner message={errorMessage} />
      {!!reason && (
        <AppText variant="caption" color="secondaryText" style={styles.reason}>
          {reason}
        </AppText>
      )}
      <Row wraps>
        {review && (
          <Button
            label="Another file"
            aria-label="Choose another file"
            variant="secondary"
            disabled={!isOnline || pendingRequest !== null}
            onPress={chooseFile}
          />
        )}
        <Button
          label={pendingRequest ? PENDING_LABELS[pendingRequest] : label}
          disabled={!!reason}
          isBusy={pendingRequest !== null}
          onPress={onPress}
          style={styles.mainButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ reason: { textAlign: "center" }, mainButton: { flexGrow: 1 } });
