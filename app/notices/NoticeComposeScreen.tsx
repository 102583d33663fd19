import { useEffect } from "react";
import { MissingNotice } from "../../components/notices/MissingNotice";
import { NoticeComposer } from "../../components/notices/NoticeComposer";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { useComposerStart } from "../../hooks/notices/useComposerStart";
import { getLoadedData } from "../../stores/loadState";
import type { StackScreenProps } from "../navigation/routeTypes";

export function NoticeComposeScreen({ navigation, route }: StackScreenProps<"NoticeCompose">) {
  const { noticeId, followsNoticeId = null } = route.params;
  const { user } = useWorkspace();
  const state = useComposerStart(noticeId, followsNoticeId);
  const notice = getLoadedData(state)?.notice ?? null;
  const isReadOnly = notice !== null && (notice.status === "sent" || notice.createdBy !== user.id);
  const title = (notice?.followsNoticeId ?? followsNoticeId) ? "Follow-up" : "New notice";

  useEffect(() => {
    if (isReadOnly) navigation.replace("NoticeDetail", { noticeId });
  }, [navigation, noticeId, isReadOnly]);

  if (state.status !== "ready" || isReadOnly || user.role !== "admin") {
    return (
      <Screen title={title}>
        <Loaded state={state}>{() => !isReadOnly && <MissingNotice />}</Loaded>
      </Screen>
    );
  }
  return (
    <NoticeComposer
      key={noticeId}
      title={title}
      noticeId={noticeId}
      draft={notice}
      template={state.data.template}
      onDeleted={navigation.goBack}
    />
  );
}
