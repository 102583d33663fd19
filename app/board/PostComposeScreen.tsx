import { PostComposer } from "../../components/board/PostComposer";
import { PublishButton } from "../../components/board/PublishButton";
import { Card } from "../../components/ui/Card";
import { Screen } from "../../components/ui/Screen";
import { ScrollContent } from "../../components/ui/ScrollContent";
import type { StackScreenProps } from "../navigation/routeTypes";

export function PostComposeScreen({ navigation }: StackScreenProps<"PostCompose">) {
  const showPost = (postId: string) => navigation.popTo("Tabs", { screen: "Board", params: { postId } });
  return (
    <Screen title="New post" subtitle="Staff board" footer={<PublishButton onPublished={showPost} />}>
      <ScrollContent>
        <Card>
          <PostComposer autoFocus />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
