import { MINUTE_MS } from "../time/zonedTime";

const REMINDER_INTERVAL_MINUTES = 60;

/** Whole minutes, rounded up, until the next reminder is allowed. Zero when it is allowed at `now`. */
export function getReminderWaitMinutes(lastRemindAt: Date | null, now: Date): number {
  if (!lastRemindAt) return 0;
  // A device's clock can be slightly behind the server's, which wrote `lastRemindAt`.
  const elapsedMinutes = Math.max(0, now.getTime() - lastRemindAt.getTime()) / MINUTE_MS;
  return Math.max(0, Math.ceil(REMINDER_INTERVAL_MINUTES - elapsedMinutes));
}

/** Why no reminder can be sent, or null when one can. */
export function getReminderRefusal(
  waitMinutes: number,
  unreadGuardians: readonly { pushToken: string | null }[],
): string | null {
  if (unreadGuardians.length === 0) return "Nobody is left to remind.";
  if (waitMinutes > 0) return "A reminder was sent less than an hour ago.";
  if (unreadGuardians.every(({ pushToken }) => !pushToken))
    return "None of the unread parents can get a push. Call them instead.";
  return null;
}
