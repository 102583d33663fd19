import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Eye from "lucide-react-native/icons/eye";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageSquare from "lucide-react-native/icons/message-square";
import Pin from "lucide-react-native/icons/pin";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { memo } from "react";
import { LAYOUT, SPACING } from "../../constants/theme";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import { awaitsAcknowledgement, type StaffPost } from "../../domain/board/staffPost";
import { describeAudience } from "../../domain/notices/audience";
import type { ClassRoom } from "../../domain/office/classRoom";
import type { SyncState } from "../../domain/queue/queueItem";
import { formatAge } from "../../domain/time/timeText";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";
import { StripCard } from "../ui/StripCard";
import { PostImage } from "./PostImage";
import type { PostOverlayType } from "./PostOverlay";
import { PostUpload } from "./PostUpload";

function getStripProps({ handover, classIds }: StaffPost, classes: ClassRoom[]) {
  const audience = classIds.length === 0 ? "All staff" : describeAudience(classIds, classes);
  if (handover) return { tone: "warning", icon: ArrowLeftRight, label: `Handover · ${audience}` } as const;
  return { tone: "brand", icon: classIds.length === 0 ? Megaphone : MessageSquare, label: audience } as const;
}

interface PostCardProps {
  post: StaffPost;
  authorName: string;
  now: Date;
  isNew: boolean;
  syncStatus: SyncState["status"];
  onAcknowledge(post: StaffPost): void;
  onOpenOverlay(overlay: { type: PostOverlayType; postId: string }): void;
}

export const PostCard = memo(function PostCard({
  post,
  authorName,
  now,
  isNew,
  syncStatus,
  onAcknowledge,
  onOpenOverlay,
}: PostCardProps) {
  const styles = useStyles();
  const { user, facility, classes } = useWorkspace();
  const isPinned = awaitsAcknowledgement(post, user);
  const openOverlay = (type: PostOverlayType) => onOpenOverlay({ type, postId: post.id });

  return (
    <StripCard
      {...getStripProps(post, classes)}
      role="article"
      aria-label={`Post by ${authorName}`}
      age={formatAge(post.createdAt, now, facility.timezone)}
      style={[styles.card, syncStatus !== "committed" && styles.unsynced]}
    >
      <Row wraps>
        <Avatar name={authorName} size={38} />
        <AppText variant="name" style={styles.author}>
          {authorName}
        </AppText>
        {isNew && <Badge tone="brand" label="New" />}
        {isPinned && <Badge tone="warning" icon={Pin} label="Pinned" />}
      </Row>
      <AppText selectable>{post.text}</AppText>
      {syncStatus === "held" ? (
        <PostUpload postId={post.id} onRemove={() => openOverlay("photoRemoval")} />
      ) : (
        post.imagePath !== null && <PostImage path={post.imagePath} onPress={() => openOverlay("image")} />
      )}
      <Row wraps style={styles.footer}>
        {syncStatus === "held" && <Badge icon={RefreshCw} label="Waiting for its photo" />}
        {syncStatus === "pending" && <Badge icon={RefreshCw} label="Waiting to sync" />}
        {syncStatus === "refused" && <Badge tone="danger" icon={CircleAlert} label="Not posted" />}
        {syncStatus === "committed" && (
          <Button
            variant="text"
            icon={Eye}
            label={`Seen by ${Object.keys(post.seenBy).length}`}
            onPress={() => openOverlay("readers")}
            style={styles.seenButton}
          />
        )}
        {isPinned && <Button label="Acknowledge" icon={Check} onPress={() => onAcknowledge(post)} />}
        {post.acknowledgedBy[user.id] && <Badge tone="success" icon={Check} label="Acknowledged" />}
        {post.authorId === user.id && (
          <IconButton icon={Trash} label="Delete post" onPress={() => openOverlay("deletion")} />
        )}
      </Row>
    </StripCard>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { width: "100%", maxWidth: LAYOUT.readableWidth, alignSelf: "center", marginBottom: SPACING.medium },
  unsynced: { borderWidth: 2, borderStyle: "dashed", borderColor: colors.strongBorder },
  author: { flexGrow: 1 },
  footer: {
    justifyContent: "space-between",
    alignContent: "center",
    minHeight: LAYOUT.controlHeight,
    marginBottom: -SPACING.tiny,
  },
  seenButton: { marginLeft: -SPACING.small },
}));
