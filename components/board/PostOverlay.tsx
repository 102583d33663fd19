import { useUploadQueue } from "../../contexts/UploadQueueContext";
import type { StaffPost } from "../../domain/board/staffPost";
import { usePostActions } from "../../hooks/board/usePostActions";
import { getPostUploadFilter } from "../../stores/board/watchPostPhotos";
import { ImageViewer } from "../media/ImageViewer";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { PostReadersSheet } from "./PostReadersSheet";

export type PostOverlayType = "readers" | "image" | "photoRemoval" | "deletion";

interface PostOverlayProps {
  type: PostOverlayType;
  post: StaffPost;
  onClose(): void;
}

/** What a post's buttons open. It is mounted outside the list, whose cells are recycled. */
export function PostOverlay({ type, post, onClose }: PostOverlayProps) {
  const { deletePost } = usePostActions();
  const { cancelUploads } = useUploadQueue();
  switch (type) {
    case "readers":
      return <PostReadersSheet post={post} onClose={onClose} />;
    case "image":
      return (
        post.imagePath !== null && (
          <ImageViewer paths={[post.imagePath]} initialPath={post.imagePath} onClose={onClose} />
        )
      );
    case "photoRemoval":
      return (
        <ConfirmSheet
          title="Post without the photo?"
          message="The photo is removed, and your message no longer waits for it."
          confirmLabel="Remove photo"
          onConfirm={() => cancelUploads(getPostUploadFilter(post.id))}
          onClose={onClose}
        />
      );
    case "deletion":
      return (
        <ConfirmSheet
          isDestructive
          title="Delete this post?"
          message="It disappears from everyone’s board. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => deletePost(post)}
          onClose={onClose}
        />
      );
  }
}
