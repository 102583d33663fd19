import { MissingNotice } from "../../components/notices/MissingNotice";
import { NoticeReader } from "../../components/notices/NoticeReader";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { formatTimeInZone } from "../../domain/time/timeText";
import { formatDate, getDateInZone } from "../../domain/time/zonedTime";
import { useNotice } from "../../hooks/notices/useNotices";
import { getLoadedData } from "../../stores/loadState";
import type { StackScreenProps } from "../navigation/routeTypes";
import { useNoticeLinks } from "./useNoticeLinks";

export function NoticeDetailScreen({ route }: StackScreenProps<"NoticeDetail">) {
  const { timezone } = useWorkspace().facility;
  const state = useNotice(route.params.noticeId);
  const links = useNoticeLinks();
  const sentAt = getLoadedData(state)?.sentAt;
  const subtitle = sentAt
    ? `Sent ${formatDate(getDateInZone(sentAt, timezone))}, ${formatTimeInZone(sentAt, timezone)}`
    : undefined;
  return (
    <Screen title="Notice" subtitle={subtitle}>
      <Loaded state={state}>
        {(notice) =>
          notice ? <NoticeReader key={notice.id} notice={notice} links={links} /> : <MissingNotice />
        }
      </Loaded>
    </Screen>
  );
}
