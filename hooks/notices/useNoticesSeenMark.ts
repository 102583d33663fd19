import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useSession } from "../../contexts/SessionContext";
import { markNoticesSeen } from "../../lib/notices/markNoticesSeen";
import { getSentNoticesSource } from "../../lib/notices/sources";
import { getLoadedData } from "../../stores/loadState";
import { useLiveDocuments } from "../useLiveDocuments";
import { useUnreadNoticeCount } from "./useUnreadNoticeCount";

/** Clears the tab's badge while the calling screen is focused. */
export function useNoticesSeenMark(): void {
  const { client } = useSession();
  const isFocused = useIsFocused();
  const hasUnseenNotices = useUnreadNoticeCount() > 0;
  const newestSentAtMs = getLoadedData(useLiveDocuments(getSentNoticesSource()))?.[0]?.sentAt?.getTime();

  useEffect(() => {
    if (!isFocused || !hasUnseenNotices || newestSentAtMs === undefined) return;
    // After a failure the badge stays, and the next visit writes again.
    markNoticesSeen(client, new Date(newestSentAtMs)).catch(() => undefined);
  }, [client, isFocused, hasUnseenNotices, newestSentAtMs]);
}
