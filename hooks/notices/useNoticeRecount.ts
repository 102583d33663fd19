import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useSession } from "../../contexts/SessionContext";
import { recountNotices } from "../../lib/notices/recountNotices";
import { useIsOnline } from "../useIsOnline";

/** Has the server bring the ratios of notices beyond the newest page up to date with the roster. */
export function useNoticeRecount(noticeIds: readonly string[]): void {
  const { client } = useSession();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const joinedIds = noticeIds.join(",");

  useEffect(() => {
    if (!isOnline || !isFocused || !joinedIds) return;
    // After a failure the previous counts stay, and reconnecting or returning to the screen asks again.
    recountNotices(client, joinedIds.split(",")).catch(() => undefined);
  }, [client, isOnline, isFocused, joinedIds]);
}
