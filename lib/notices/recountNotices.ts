import { NOTICE_PAGE_SIZE } from "../../domain/notices/notice";
import { recountNoticesOperation } from "../../domain/notices/operations";
import { callOperation } from "../firebase/callOperation";
import type { FacilityClient } from "../firebase/client";

export async function recountNotices(client: FacilityClient, noticeIds: string[]): Promise<void> {
  for (let offset = 0; offset < noticeIds.length; offset += NOTICE_PAGE_SIZE) {
    await callOperation(client, recountNoticesOperation, {
      noticeIds: noticeIds.slice(offset, offset + NOTICE_PAGE_SIZE),
    });
  }
}
