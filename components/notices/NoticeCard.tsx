import BellOff from "lucide-react-native/icons/bell-off";
import { memo } from "react";
import { RADIUS } from "../../constants/theme";
import { getDisplayTitle } from "../../domain/notices/describeNotice";
import type { Notice } from "../../domain/notices/notice";
import { getExcerpt } from "../../domain/text";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { AttachmentSummary } from "./AttachmentSummary";
import { NoticeFrame } from "./NoticeFrame";
import { ReadRatio } from "./ReadRatio";

export const SELECTION_RING_WIDTH = 2;

/** More than two lines hold. A screen reader would otherwise read a whole letter as the card's name. */
const PREVIEW_LENGTH = 240;

function Preview({ notice }: { notice: Notice }) {
  const text = getExcerpt(notice.body.trim(), PREVIEW_LENGTH);
  return (
    <>
      {text !== "" && (
        <AppText color="secondaryText" numberOfLines={notice.status === "sent" ? 2 : 1}>
          {text}
        </AppText>
      )}
      <AttachmentSummary attachments={notice.attachments} />
    </>
  );
}

interface NoticeCardProps {
  notice: Notice;
  isSelected: boolean;
  onPress(notice: Notice): void;
}

export const NoticeCard = memo(function NoticeCard({ notice, isSelected, onPress }: NoticeCardProps) {
  const styles = useStyles();
  const title = (
    <AppText variant="heading" numberOfLines={2}>
      {getDisplayTitle(notice)}
    </AppText>
  );
  return (
    <Touchable onPress={() => onPress(notice)} style={[styles.ring, isSelected && styles.selectedRing]}>
      {notice.status === "sent" ? (
        <NoticeFrame notice={notice}>
          {title}
          <Preview notice={notice} />
          <ReadRatio notice={notice} />
          {notice.push?.status === "failed" && (
            <Row>
              <Badge tone="danger" icon={BellOff} label="Push failed" />
            </Row>
          )}
        </NoticeFrame>
      ) : (
        <Column gap="tiny" style={styles.draft}>
          <Row>
            <Column fills>{title}</Column>
            <Badge label="Draft" />
          </Row>
          <Preview notice={notice} />
        </Column>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    marginVertical: 4,
    borderWidth: SELECTION_RING_WIDTH,
    borderColor: colors.transparent,
    borderRadius: RADIUS.card + SELECTION_RING_WIDTH,
  },
  selectedRing: { borderColor: colors.primary },
  draft: {
    padding: 12,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.strongBorder,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));
