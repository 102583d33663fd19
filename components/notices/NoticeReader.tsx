import CornerUpLeft from "lucide-react-native/icons/corner-up-left";
import Reply from "lucide-react-native/icons/reply";
import Users from "lucide-react-native/icons/users";
import { StyleSheet } from "react-native";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { getDisplayTitle } from "../../domain/notices/describeNotice";
import type { Notice } from "../../domain/notices/notice";
import { useStaffNames } from "../../hooks/useStaffNames";
import { MediaGallery } from "../media/MediaGallery";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ScrollContent } from "../ui/ScrollContent";
import { Row } from "../ui/Stack";
import { NoticeFrame } from "./NoticeFrame";
import { PushStatus } from "./PushStatus";
import { ReadRatio } from "./ReadRatio";

export interface NoticeLinks {
  openNotice(noticeId: string): void;
  openReadStatus(noticeId: string): void;
  /** Starts a new notice, which follows `followsNoticeId` if that is given. */
  openComposer(followsNoticeId?: string): void;
}

export function NoticeReader({ notice, links }: { notice: Notice; links: NoticeLinks }) {
  const isAdmin = useWorkspace().user.role === "admin";
  const authorName = useStaffNames([notice.createdBy])(notice.createdBy);
  const { id, body, attachments, followsNoticeId } = notice;
  return (
    <ScrollContent>
      <NoticeFrame notice={notice}>
        <AppText variant="title" role="heading" aria-level={2} selectable>
          {getDisplayTitle(notice)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          From {authorName}
        </AppText>
        <AppText selectable>{body}</AppText>
        {attachments.length > 0 && <MediaGallery files={attachments} />}
        {followsNoticeId !== null && (
          <Row>
            <Button
              variant="text"
              icon={CornerUpLeft}
              label="See the earlier notice"
              onPress={() => links.openNotice(followsNoticeId)}
            />
          </Row>
        )}
      </NoticeFrame>

      {notice.status === "sent" ? (
        <Card title="Parents" icon={Users}>
          <ReadRatio notice={notice} />
          <PushStatus notice={notice} />
          <Row wraps>
            {isAdmin && (
              <Button
                variant="secondary"
                icon={Reply}
                label="Follow up"
                onPress={() => links.openComposer(id)}
                style={styles.action}
              />
            )}
            <Button label="Read status" onPress={() => links.openReadStatus(id)} style={styles.action} />
          </Row>
        </Card>
      ) : (
        <Banner tone="neutral" message={`Not sent yet. Only ${authorName} can change or send this draft.`} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
