import { useSyncExternalStore } from "react";
import { MESSAGES } from "../../constants/messages";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import type { Notice } from "../../domain/notices/notice";
import { remindUnreadOperation } from "../../domain/notices/operations";
import type { Recipient } from "../../domain/notices/readStatus";
import { getReminderRefusal, getReminderWaitMinutes } from "../../domain/notices/reminder";
import { callOperation } from "../../lib/firebase/callOperation";
import { useIsOnline } from "../useIsOnline";
import { subscribeToTicks } from "../useNow";
import { useRequest } from "./useRequest";

export function useReminder(notice: Notice, unreadRecipients: readonly Recipient[]) {
  const { clock } = useServices();
  const { client } = useSession();
  const isOnline = useIsOnline();
  const waitMinutes = useSyncExternalStore(subscribeToTicks, () =>
    getReminderWaitMinutes(notice.lastRemindAt, clock.getNow()),
  );
  const { startRequest, isBusy } = useRequest(() =>
    callOperation(client, remindUnreadOperation, { noticeId: notice.id }),
  );

  function getBlocker(): string | null {
    if (notice.push?.status === "notSetUp") return MESSAGES.pushNotSetUp;
    return (
      getReminderRefusal(waitMinutes, unreadRecipients) ?? (isOnline ? null : MESSAGES.sendNeedsConnection)
    );
  }

  return { sendReminder: startRequest, isBusy, waitMinutes, blocker: getBlocker() };
}
