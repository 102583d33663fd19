import Send from "lucide-react-native/icons/send";
import type { Notice } from "../../domain/notices/notice";
import { useDraftStatus } from "../../hooks/notices/useDraftStatus";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Column, Row } from "../ui/Stack";

export function SendBar({
  noticeId,
  draft,
  onSend,
}: {
  noticeId: string;
  draft: Notice | null;
  onSend(): void;
}) {
  const { saveText, sendBlocker } = useDraftStatus(noticeId, draft);
  return (
    <Row gap="medium">
      <Column gap="none" fills>
        <AppText variant="caption" color="secondaryText">
          {saveText}
        </AppText>
        {sendBlocker !== null && (
          <AppText role="status" variant="captionStrong" tone="warning">
            {sendBlocker}
          </AppText>
        )}
      </Column>
      <Button icon={Send} label="Send" disabled={sendBlocker !== null} onPress={onSend} />
    </Row>
  );
}
