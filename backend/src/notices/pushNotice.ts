import type { Transaction } from "firebase-admin/firestore";
import * as v from "valibot";
import type { Notice } from "../../../domain/notices/notice";
import type { PushResult } from "../../../domain/pushResult";
import { getExcerpt } from "../../../domain/text";
import type { PushPayload, PushSender } from "../../../services/pushGateway";
import { getCollection } from "../firestore";
import { deliverPush } from "../push/deliverPush";
import { getNoticeReference, parseSentNotice, readUnreadGuardians } from "./noticeQueries";
import { updateOptimistically } from "./updateOptimistically";

/** Providers limit a payload to about 4 KB. */
const PREVIEW_LENGTH = 240;

/** `reminderCount` is 0 for the push that announces the notice. */
export const noticePushSchema = v.object({ noticeId: v.string(), reminderCount: v.number() });
type NoticePush = v.InferOutput<typeof noticePushSchema>;

/** Creates the document whose trigger pushes. A trigger on the notice would also run for every save and every read. */
export function requestNoticePush(transaction: Transaction, facilityId: string, push: NoticePush): void {
  transaction.create(
    getCollection(facilityId, "noticePushes").doc(`${push.noticeId}_${push.reminderCount}`),
    push,
  );
}

function buildPayload({ id, facilityId, title, body, category, reminderCount }: Notice): PushPayload {
  const labels = [reminderCount > 0 && "Reminder", category === "emergency" && "Emergency", title];
  return {
    title: labels.filter(Boolean).join(": "),
    body: getExcerpt(body, PREVIEW_LENGTH),
    facilityId,
    subject: { type: "notice", id },
  };
}

/** Delivers the notice's latest push to the guardians who have not read it, and stores the result. Idempotent. */
export async function pushNotice(gateway: PushSender | null, notice: Notice): Promise<PushResult> {
  const push = await deliverPush(gateway, {
    payload: buildPayload(notice),
    revision: notice.reminderCount,
    priority: notice.category === "emergency" ? "high" : "normal",
    recipients: await readUnreadGuardians(notice),
  });
  await updateOptimistically(getNoticeReference(notice.facilityId, notice.id), (snapshot) => {
    const stored = parseSentNotice(snapshot);
    const isOutdated = stored.reminderCount !== notice.reminderCount || stored.push?.status === "finished";
    return isOutdated ? null : { push };
  });
  return push;
}
