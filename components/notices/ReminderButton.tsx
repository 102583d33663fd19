import BellRing from "lucide-react-native/icons/bell-ring";
import { StyleSheet } from "react-native";
import type { Notice } from "../../domain/notices/notice";
import type { Recipient } from "../../domain/notices/readStatus";
import { useReminder } from "../../hooks/notices/useReminder";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";

export function ReminderButton({
  notice,
  unreadRecipients,
}: {
  notice: Notice;
  unreadRecipients: Recipient[];
}) {
  const { sendReminder, isBusy, waitMinutes, blocker } = useReminder(notice, unreadRecipients);
  const isCountingDown = waitMinutes > 0 && unreadRecipients.length > 0;
  return (
    <>
      <Button
        icon={BellRing}
        label={isCountingDown ? `Remind unread in ${waitMinutes} min` : "Remind unread"}
        disabled={blocker !== null}
        isBusy={isBusy}
        onPress={sendReminder}
      />
      <AppText variant="caption" color="secondaryText" style={styles.hint}>
        {blocker ?? "Pushes it again, at most once an hour."}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: "center" } });
