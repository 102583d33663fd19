import { isDeepStrictEqual } from "node:util";
import { getFirestore } from "firebase-admin/firestore";
import * as v from "valibot";
import { EMPTY_AUDIENCE_MESSAGE } from "../../../domain/notices/audience";
import {
  noticeContentSchema,
  noticeSchema,
  sendableTextSchema,
  type NoticeContent,
} from "../../../domain/notices/notice";
import type { OperationContext } from "../endpoint";
import { parseDocument } from "../firestore";
import { createAccessError, createRefusal } from "../refusals";
import { getNoticeReference, readRoster } from "./noticeQueries";
import { requestNoticePush } from "./pushNotice";
import { countRoster } from "./readRatio";

export async function sendNotice(
  { noticeId, content }: { noticeId: string; content: NoticeContent },
  { facilityId, caller }: OperationContext,
): Promise<null> {
  const reference = getNoticeReference(facilityId, noticeId);
  const roster = await readRoster(facilityId);

  await getFirestore().runTransaction(async (transaction) => {
    const notice = parseDocument(noticeSchema, await transaction.get(reference));
    if (!notice) throw createRefusal("This draft has been deleted.");
    if (notice.createdBy !== caller.id)
      throw createAccessError(`uid=${caller.id} is not the author of noticeId=${noticeId}.`);
    // A repeat after a lost reply.
    if (notice.status === "sent") return;
    if (!isDeepStrictEqual(v.parse(noticeContentSchema, notice), content))
      throw createRefusal("The saved draft differs from the one on this screen. Check it, then send again.");

    const text = v.safeParse(sendableTextSchema, notice);
    if (!text.success) throw createRefusal(text.issues[0].message);
    const counts = countRoster(notice, roster, new Set());
    if (counts.audienceCount === 0) throw createRefusal(EMPTY_AUDIENCE_MESSAGE);

    transaction.update(reference, { ...text.output, ...counts, status: "sent", sentAt: new Date() });
    requestNoticePush(transaction, facilityId, { noticeId, reminderCount: 0 });
  });
  return null;
}
