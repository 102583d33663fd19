import { useEffect } from "react";
import { useSession } from "../../contexts/SessionContext";
import { recountNoticesOperation } from "../../domain/notices/operations";
import { callOperation } from "../../lib/firebase/callOperation";
import { useIsOnline } from "../useIsOnline";

/** Has the server bring the ratios of notices beyond the newest page up to date with the roster. */
export function useNoticeRecount(noticeIds: readonly string[]): void {
  const { client } = useSession();
  const isOnline = useIsOnline();
  const joinedIds = noticeIds.join(",");

  useEffect(() => {
    if (!isOnline || !joinedIds) return;
    // After a failure the previous counts stay, and reconnecting or reopening asks again.
    callOperation(client, recountNoticesOperation, { noticeIds: joinedIds.split(",") }).catch(
      () => undefined,
    );
  }, [client, isOnline, joinedIds]);
}
