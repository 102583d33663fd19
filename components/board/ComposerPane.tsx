import { StyleSheet } from "react-native";
import SquarePen from "lucide-react-native/icons/square-pen";
import { LAYOUT, SPACING } from "../../constants/theme";
import { Card } from "../ui/Card";
import { FormScrollView } from "../ui/FormScrollView";
import { PostComposer } from "./PostComposer";
import { PublishButton } from "./PublishButton";

/** The composer beside the feed, on a wide window. */
export function ComposerPane({ onPublished }: { onPublished(postId: string): void }) {
  return (
    <Card title="New post" icon={SquarePen} style={styles.pane}>
      <FormScrollView>
        <PostComposer />
      </FormScrollView>
      <PublishButton onPublished={onPublished} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: {
    flexShrink: 1,
    width: LAYOUT.listPaneWidth,
    marginVertical: SPACING.gutter,
    marginRight: SPACING.gutter,
  },
});
