import { useEffect } from "react";
import { useSession } from "../../contexts/SessionContext";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import { watchPostPhotos } from "../../stores/board/watchPostPhotos";

/** Mounted once, so that a post that waits for its photo goes out from any screen. */
export function usePostPhotoHandler(): void {
  const { queue, client } = useSession();
  const uploadQueue = useUploadQueue();
  useEffect(() => watchPostPhotos(queue, uploadQueue, client.uid), [queue, uploadQueue, client.uid]);
}
