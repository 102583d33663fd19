import { MESSAGES } from "../../constants/messages";
import type { Tone } from "../../constants/theme";
import type { Notice } from "../../domain/notices/notice";
import { formatCount } from "../../domain/text";

/** Says "sent" and never "delivered", because the gateway reports only that the provider accepted a push. */
export function describePush({ push, reminderCount }: Notice): { message: string; tone: Tone } {
  const noun = reminderCount > 0 ? "Reminder" : "Push";
  if (!push) return { tone: "neutral", message: `${noun} waiting to go out…` };
  if (push.status === "notSetUp")
    return {
      tone: "warning",
      message: `${MESSAGES.pushNotSetUp} Parents see this notice when they open their app.`,
    };

  const { acceptedCount, failedCount, noTokenCount } = push;
  const sentences = [
    failedCount > 0 && `${noun} failed for ${formatCount(failedCount, "parent")}.`,
    acceptedCount > 0 ? `${noun} sent to ${formatCount(acceptedCount, "parent")}.` : "Nobody was alerted.",
    noTokenCount > 0 && `${formatCount(noTokenCount, "parent")} cannot get a push.`,
  ];
  const message = sentences.filter(Boolean).join(" ");
  if (failedCount > 0) return { tone: "danger", message };
  return { tone: acceptedCount > 0 ? "neutral" : "warning", message };
}
