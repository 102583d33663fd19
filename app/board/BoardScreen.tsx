import MessagesSquare from "lucide-react-native/icons/messages-square";
import Plus from "lucide-react-native/icons/plus";
import { useCallback } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ComposerPane } from "../../components/board/ComposerPane";
import { PostList } from "../../components/board/PostList";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { Column } from "../../components/ui/Stack";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { useBoardVisit } from "../../hooks/board/useBoardVisit";
import { usePostFeed } from "../../hooks/board/usePostFeed";
import type { TabScreenProps } from "../navigation/routeTypes";

/** A tablet held upright is too narrow for both the feed and the composer. */
const COMPOSER_PANE_MIN_WINDOW_WIDTH = 1000;

export function BoardScreen({ navigation, route }: TabScreenProps<"Board">) {
  const { facility } = useWorkspace();
  const hasComposerPane = useWindowDimensions().width >= COMPOSER_PANE_MIN_WINDOW_WIDTH;
  const visit = useBoardVisit();
  const feed = usePostFeed(visit.startedAt);
  const setTargetPostId = useCallback((postId?: string) => navigation.setParams({ postId }), [navigation]);

  return (
    <Screen
      title="Staff board"
      subtitle={facility.name}
      actions={
        !hasComposerPane && (
          <Button
            variant="header"
            icon={Plus}
            label="New post"
            onPress={() => navigation.navigate("PostCompose")}
          />
        )
      }
    >
      <View style={styles.panes}>
        <Column gap="none" fills>
          {feed.posts.length > 0 ? (
            <PostList
              feed={feed}
              visit={visit}
              targetPostId={route.params?.postId}
              onTargetReached={setTargetPostId}
            />
          ) : (
            <Loaded state={feed.pageState}>
              {() => (
                <EmptyState
                  icon={MessagesSquare}
                  title="No posts yet"
                  message="Share an announcement, or hand over to the next shift."
                />
              )}
            </Loaded>
          )}
        </Column>
        {hasComposerPane && (
          <View>
            <ComposerPane onPublished={setTargetPostId} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: "row" } });
