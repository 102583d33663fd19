import Megaphone from "lucide-react-native/icons/megaphone";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { NoticeList } from "../../components/notices/NoticeList";
import { NoticeReader } from "../../components/notices/NoticeReader";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { Column } from "../../components/ui/Stack";
import { LAYOUT } from "../../constants/theme";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { Notice } from "../../domain/notices/notice";
import { useNotices } from "../../hooks/notices/useNotices";
import { useNoticesSeenMark } from "../../hooks/notices/useNoticesSeenMark";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { useIsTablet } from "../../hooks/useIsTablet";
import type { TabScreenProps } from "../navigation/routeTypes";
import { useNoticeLinks } from "./useNoticeLinks";

export function NoticesScreen({ navigation, route }: TabScreenProps<"Notices">) {
  const styles = useStyles();
  const { user, facility } = useWorkspace();
  const isAdmin = user.role === "admin";
  const isTablet = useIsTablet();
  const links = useNoticeLinks();
  const { state, nextPageState, loadMore } = useNotices();
  useNoticesSeenMark();

  function openNotice({ id: noticeId, status, createdBy }: Notice): void {
    if (status === "draft" && createdBy === user.id) navigation.navigate("NoticeCompose", { noticeId });
    else if (isTablet) navigation.setParams({ noticeId });
    else navigation.navigate("NoticeDetail", { noticeId });
  }

  function renderNotices(notices: Notice[]) {
    const selected =
      notices.find(({ id }) => id === route.params?.noticeId) ??
      notices.find(({ status }) => status === "sent");
    const list = (
      <NoticeList
        notices={notices}
        selectedId={isTablet ? selected?.id : undefined}
        nextPageState={nextPageState}
        onPress={openNotice}
        onEndReached={loadMore}
      />
    );
    if (!isTablet) return list;
    return (
      <View style={styles.panes}>
        <View style={styles.listPane}>{list}</View>
        <Column fills>
          {selected ? (
            <NoticeReader key={selected.id} notice={selected} links={links} />
          ) : (
            <EmptyState
              icon={Megaphone}
              title="Nothing sent yet"
              message="Open a draft to finish and send it."
            />
          )}
        </Column>
      </View>
    );
  }

  return (
    <Screen
      title="Notices"
      subtitle={facility.name}
      actions={isAdmin && <Button variant="header" icon={Plus} label="New" onPress={links.openComposer} />}
    >
      <Loaded
        state={state}
        empty={
          <EmptyState
            icon={Megaphone}
            title="No notices yet"
            message={
              isAdmin
                ? "Tap New to write a letter or an emergency notice to parents."
                : "Letters and emergency notices to parents appear here."
            }
          />
        }
      >
        {renderNotices}
      </Loaded>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row" },
  listPane: {
    width: LAYOUT.listPaneWidth,
    maxWidth: "48%",
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
}));
