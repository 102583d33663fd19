import { useUploads } from "../../hooks/media/useUploads";
import { getPostUploadFilter } from "../../stores/board/watchPostPhotos";
import { UploadItem } from "../media/UploadItem";

/** The photo that a held post is waiting for. */
export function PostUpload({ postId, onRemove }: { postId: string; onRemove(): void }) {
  const [upload] = useUploads(getPostUploadFilter(postId));
  return upload && <UploadItem upload={upload} onRemove={onRemove} />;
}
