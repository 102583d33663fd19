import * as v from "valibot";
import { defineOperation } from "../operation";
import { idSchema } from "../schemas";
import { NOTICE_PAGE_SIZE, noticeContentSchema } from "./notice";

const noticeTargetSchema = v.object({ noticeId: idSchema });

/** Sends the stored draft, provided that it holds exactly the `content` that its author confirmed. */
export const sendNoticeOperation = defineOperation(
  "notices",
  "sendNotice",
  v.object({ noticeId: idSchema, content: noticeContentSchema }),
  v.null(),
);

export const remindUnreadOperation = defineOperation("notices", "remindUnread", noticeTargetSchema, v.null());

/** Repeats the latest push for the guardians whom it failed to reach. */
export const retryNoticePushOperation = defineOperation("notices", "retryPush", noticeTargetSchema, v.null());

/** Recounts those of the notices whose ratio predates the latest roster change. */
export const recountNoticesOperation = defineOperation(
  "notices",
  "recountNotices",
  v.object({ noticeIds: v.pipe(v.array(idSchema), v.minLength(1), v.maxLength(NOTICE_PAGE_SIZE)) }),
  v.null(),
);
