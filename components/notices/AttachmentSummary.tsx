import Paperclip from "lucide-react-native/icons/paperclip";
import { formatFileSize, type MediaFile } from "../../domain/media/mediaFile";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";

export function AttachmentSummary({ attachments }: { attachments: readonly MediaFile[] }) {
  const [first] = attachments;
  if (!first) return null;
  return (
    <Row>
      <Icon glyph={Paperclip} size={15} color="secondaryText" />
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {attachments.length > 1
          ? `${attachments.length} attachments`
          : `${first.name} · ${formatFileSize(first.size)}`}
      </AppText>
    </Row>
  );
}
