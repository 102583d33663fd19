import { getFirestore } from "firebase-admin/firestore";
import { getReminderRefusal, getReminderWaitMinutes } from "../../../domain/notices/reminder";
import type { OperationContext } from "../endpoint";
import { createRefusal } from "../refusals";
import { getNoticeReference, parseSentNotice, readUnreadGuardians } from "./noticeQueries";
import { requestNoticePush } from "./pushNotice";

export async function remindUnread(
  { noticeId }: { noticeId: string },
  { facilityId, now }: OperationContext,
): Promise<null> {
  const reference = getNoticeReference(facilityId, noticeId);
  const unreadGuardians = await readUnreadGuardians(parseSentNotice(await reference.get()));

  await getFirestore().runTransaction(async (transaction) => {
    const notice = parseSentNotice(await transaction.get(reference));
    const refusal = getReminderRefusal(getReminderWaitMinutes(notice.lastRemindAt, now), unreadGuardians);
    if (refusal) throw createRefusal(refusal);

    const reminderCount = notice.reminderCount + 1;
    transaction.update(reference, { lastRemindAt: now, reminderCount, push: null });
    requestNoticePush(transaction, facilityId, { noticeId, reminderCount });
  });
  return null;
}
