import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { isNewInVisit } from "../../domain/board/postFeed";
import type { StaffPost } from "../../domain/board/staffPost";
import type { BoardVisit } from "../../hooks/board/useBoardVisit";
import { usePostActions } from "../../hooks/board/usePostActions";
import type { PostFeed } from "../../hooks/board/usePostFeed";
import { useSeenReceipts } from "../../hooks/board/useSeenReceipts";
import { useNow } from "../../hooks/useNow";
import { useQueueItems } from "../../hooks/useQueue";
import { useStaffNames } from "../../hooks/useStaffNames";
import { List } from "../ui/List";
import { Loaded } from "../ui/Loaded";
import { PostCard } from "./PostCard";
import { PostOverlay, type PostOverlayType } from "./PostOverlay";

/** A post is on screen when all of it shows or, since it can be taller than the list, when it fills this share. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 25, minimumViewTime: 100 };

interface PostListProps {
  feed: PostFeed;
  visit: BoardVisit;
  /** The post to scroll to, once it is in the feed. */
  targetPostId: string | undefined;
  onTargetReached(): void;
}

export function PostList({ feed, visit, targetPostId, onTargetReached }: PostListProps) {
  const { posts, pageState, loadOlderPosts } = feed;
  const { user } = useWorkspace();
  const now = useNow();
  const getStaffName = useStaffNames(posts.map((post) => post.authorId));
  const postItems = useQueueItems("staffPost");
  const { acknowledgePost } = usePostActions();
  const list = useRef<FlashListRef<StaffPost>>(null);
  // Indexes rather than posts, because the list reports nothing when a new post takes over a visible index.
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
  const [overlay, setOverlay] = useState<{ type: PostOverlayType; postId: string } | null>(null);
  const overlayPost = posts.find(({ id }) => id === overlay?.postId);
  const targetIndex = posts.findIndex(({ id }) => id === targetPostId);
  const isAtTop = visibleIndexes.length === 0 || visibleIndexes.includes(0);

  useSeenReceipts(visit.isActive ? posts.filter((_, index) => visibleIndexes.includes(index)) : []);

  useEffect(() => {
    if (targetIndex < 0) return;
    void list.current?.scrollToIndex({ index: targetIndex, viewOffset: -SPACING.gutter });
    onTargetReached();
  }, [targetIndex, onTargetReached]);

  return (
    <>
      <List
        ref={list}
        data={posts}
        keyExtractor={({ id }) => id}
        renderItem={({ item: post }) => (
          <PostCard
            post={post}
            authorName={getStaffName(post.authorId)}
            now={now}
            isNew={isNewInVisit(post, user, visit.startedAt)}
            syncStatus={
              postItems.find(({ action }) => action.documentId === post.id)?.sync.status ?? "committed"
            }
            onAcknowledge={acknowledgePost}
            onOpenOverlay={setOverlay}
          />
        )}
        // At the top a new post appears. Further down it must not move what the user is reading.
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleIndexes(viewableItems.map(({ index }) => index))
        }
        onEndReached={loadOlderPosts}
        ListFooterComponent={<Loaded state={pageState}>{() => null}</Loaded>}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {overlay && overlayPost && (
        <PostOverlay type={overlay.type} post={overlayPost} onClose={() => setOverlay(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.gutter, paddingBottom: SPACING.tiny } });
