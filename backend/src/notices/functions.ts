import { onDocumentCreated, onDocumentWritten } from "firebase-functions/firestore";
import * as v from "valibot";
import {
  recountNoticesOperation,
  remindUnreadOperation,
  retryNoticePushOperation,
  sendNoticeOperation,
} from "../../../domain/notices/operations";
import type { BackendServices } from "../backendServices";
import { createEndpoint, defineHandler } from "../endpoint";
import { requestRedeliveryOnFailure } from "../push/requestRedelivery";
import { getNoticeReference, parseSentNotice } from "./noticeQueries";
import { noticePushSchema, pushNotice } from "./pushNotice";
import { recountNewestNotices, recountNotices, updateReadRatio } from "./readRatio";
import { remindUnread } from "./remindUnread";
import { sendNotice } from "./sendNotice";

export function createNoticeFunctions({ pushGateway }: BackendServices) {
  return {
    notices: createEndpoint([
      defineHandler(sendNoticeOperation, "admin", sendNotice),
      defineHandler(remindUnreadOperation, "admin", remindUnread),
      defineHandler(retryNoticePushOperation, "admin", async ({ noticeId }, { facilityId }) => {
        await pushNotice(pushGateway, parseSentNotice(await getNoticeReference(facilityId, noticeId).get()));
        return null;
      }),
      defineHandler(recountNoticesOperation, "staff", async ({ noticeIds }, { facilityId }) => {
        await recountNotices(facilityId, noticeIds);
        return null;
      }),
    ]),

    onNoticePushRequested: onDocumentCreated(
      { document: "facilities/{facilityId}/noticePushes/{pushId}", retry: true },
      async (event) => {
        const { facilityId } = event.params;
        const { noticeId, reminderCount } = v.parse(noticePushSchema, event.data?.data());
        const notice = parseSentNotice(await getNoticeReference(facilityId, noticeId).get());
        // A later reminder reaches everyone whom this push would.
        if (notice.reminderCount !== reminderCount) return;
        const result = await pushNotice(pushGateway, notice);
        // Covers a roster change whose own recount ran while the notice was still a draft.
        await recountNotices(facilityId, [noticeId]);
        requestRedeliveryOnFailure(result, event);
      },
    ),

    onNoticeRead: onDocumentCreated(
      { document: "facilities/{facilityId}/noticeReads/{readId}", retry: true },
      ({ params, data }) => updateReadRatio(params.facilityId, String(data?.get("noticeId"))),
    ),

    onRosterChanged: onDocumentWritten(
      { document: "facilities/{facilityId}/markers/roster", retry: true },
      ({ params }) => recountNewestNotices(params.facilityId),
    ),
  };
}
