import { NOTICE_PAGE_SIZE } from "../../domain/notices/notice";
import { recountNoticesOperation } from "../../domain/notices/operations";
import { splitIntoChunks } from "../../domain/splitIntoChunks";
import { callOperation } from "../firebase/callOperation";
import type { FacilityClient } from "../firebase/client";

export async function recountNotices(client: FacilityClient, noticeIds: string[]): Promise<void> {
  for (const pageIds of splitIntoChunks(noticeIds, NOTICE_PAGE_SIZE))
    await callOperation(client, recountNoticesOperation, { noticeIds: pageIds });
}
