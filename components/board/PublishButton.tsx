import Send from "lucide-react-native/icons/send";
import { StyleSheet } from "react-native";
import { usePostPublisher } from "../../hooks/board/usePostPublisher";
import { useIsOnline } from "../../hooks/useIsOnline";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";

export function PublishButton({ onPublished }: { onPublished(postId: string): void }) {
  const { publishDraft, blocker } = usePostPublisher(onPublished);
  const hint = useIsOnline() ? "Draft kept on this device" : "Colleagues get it when you are back online.";
  return (
    <Row>
      <AppText variant="caption" color="secondaryText" style={styles.hint}>
        {blocker ?? hint}
      </AppText>
      <Button label="Post" icon={Send} disabled={blocker !== null} onPress={publishDraft} />
    </Row>
  );
}

const styles = StyleSheet.create({ hint: { flex: 1 } });
