import { MissingNotice } from "../../components/notices/MissingNotice";
import { ReadStatusBoard } from "../../components/notices/ReadStatusBoard";
import { ReminderButton } from "../../components/notices/ReminderButton";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { Notice } from "../../domain/notices/notice";
import { useNotice } from "../../hooks/notices/useNotices";
import { useReadStatus } from "../../hooks/notices/useReadStatus";
import { getLoadedData } from "../../stores/loadState";
import type { StackScreenProps } from "../navigation/routeTypes";

const TITLE = "Read status";

function SentNoticeStatus({ notice }: { notice: Notice }) {
  const isAdmin = useWorkspace().user.role === "admin";
  const state = useReadStatus(notice);
  const unreadRecipients = getLoadedData(state)?.unreadRecipients;
  return (
    <Screen
      title={TITLE}
      subtitle={notice.title}
      footer={
        isAdmin && unreadRecipients && <ReminderButton notice={notice} unreadRecipients={unreadRecipients} />
      }
    >
      <Loaded state={state}>{(status) => <ReadStatusBoard notice={notice} status={status} />}</Loaded>
    </Screen>
  );
}

export function NoticeReadStatusScreen({ route }: StackScreenProps<"NoticeReadStatus">) {
  const state = useNotice(route.params.noticeId);
  const notice = getLoadedData(state);
  if (notice?.status === "sent") return <SentNoticeStatus notice={notice} />;
  return (
    <Screen title={TITLE}>
      <Loaded state={state}>{() => <MissingNotice />}</Loaded>
    </Screen>
  );
}
