import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { MESSAGES } from "../../constants/messages";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { EntryRow } from "../../domain/book/entryRows";
import { findSendBlocker } from "../../domain/book/sendRules";
import { formatTimeInZone } from "../../domain/time/timeText";
import { useEntrySender } from "../../hooks/book/useEntrySender";
import { useUploadBlocker } from "../../hooks/media/useUploads";
import { flushAutosavedText } from "../../hooks/useAutosavedText";
import { useIsOnline } from "../../hooks/useIsOnline";
import { presentToast } from "../../stores/toastStore";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { Row } from "../ui/Stack";

function describeSaveState(
  { entry, unsyncedItems, mergedAdditions }: EntryRow,
  isOnline: boolean,
  timezone: string,
): string {
  if (unsyncedItems.some(({ sync }) => sync.status === "refused")) return "Not saved";
  if (unsyncedItems.length > 0) return isOnline ? "Saving…" : "Saved on this device";
  const savedAt = mergedAdditions.at(-1)?.at ?? entry.updatedAt;
  return savedAt ? `Saved ${formatTimeInZone(savedAt, timezone)}` : "";
}

/** Save draft and Send, for a draft and for the one edit of a sent entry. */
export function DraftFooter({ row, onSaved }: { row: EntryRow; onSaved(): void }) {
  const { timezone } = useWorkspace().facility;
  const isOnline = useIsOnline();
  const sendEntry = useEntrySender();
  const uploadBlocker = useUploadBlocker({ collection: "dailyEntries", id: row.entry.id });
  const [step, setStep] = useState<"editing" | "confirming" | "sending">("editing");
  const isEdit = row.entry.status === "sent";
  const blocker = isOnline ? (uploadBlocker ?? findSendBlocker(row)) : MESSAGES.sendNeedsConnection;
  const hint = [isEdit && "This is the last edit.", blocker].filter(Boolean).join(" ");

  function finishTyping(): void {
    flushAutosavedText();
    Keyboard.dismiss();
  }

  function saveDraft(): void {
    finishTyping();
    presentToast({
      tone: "success",
      message: isEdit ? "Saved for staff. Parents see it once you send the edit." : "Draft saved",
    });
    onSaved();
  }

  async function sendNow(): Promise<void> {
    setStep("sending");
    const failure = await sendEntry(row);
    setStep("editing");
    // The toast names the child, because the user may have moved on to the next one.
    if (failure) presentToast({ tone: "danger", message: `Sending failed for ${row.name}. ${failure}` });
    else presentToast({ tone: "success", message: `${isEdit ? "Edit" : "Entry"} sent for ${row.name}` });
  }

  function startSending(): void {
    finishTyping();
    if (isEdit) setStep("confirming");
    else void sendNow();
  }

  return (
    <>
      {hint !== "" && (
        <AppText variant="captionStrong" color="secondaryText" style={styles.hint}>
          {hint}
        </AppText>
      )}
      <Row wraps style={styles.actions}>
        <AppText variant="caption" color="secondaryText" style={styles.saveState}>
          {describeSaveState(row, isOnline, timezone)}
        </AppText>
        <Button label="Save draft" variant="secondary" onPress={saveDraft} />
        <Button
          label={isEdit ? "Send edit" : "Send"}
          icon={Send}
          disabled={blocker !== null}
          isBusy={step === "sending"}
          onPress={startSending}
        />
      </Row>
      {step === "confirming" && (
        <ConfirmSheet
          title="Send the last edit?"
          message={`An entry can be edited only once. After this, nobody can change today’s entry for ${row.name}.`}
          confirmLabel="Send edit"
          cancelLabel="Keep editing"
          onConfirm={sendNow}
          onClose={() => setStep("editing")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: "right" },
  actions: { justifyContent: "flex-end" },
  saveState: { flexGrow: 1, flexBasis: 56 },
});
