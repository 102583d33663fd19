import { StyleSheet } from "react-native";
import { formatReadRatio } from "../../domain/notices/describeNotice";
import type { Notice } from "../../domain/notices/notice";
import { AppText } from "../ui/AppText";
import { ProgressBar } from "../ui/ProgressBar";
import { Row } from "../ui/Stack";
import { CATEGORY_STYLES } from "./categoryStyles";

export function ReadRatio({ notice }: { notice: Notice }) {
  const { readCount, audienceCount, category } = notice;
  return (
    <Row gap="medium">
      <ProgressBar
        label="Parents who have read it"
        fraction={audienceCount > 0 ? readCount / audienceCount : 0}
        tone={CATEGORY_STYLES[category].tone}
        style={styles.bar}
      />
      <AppText variant="captionStrong">{formatReadRatio(notice)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1 } });
