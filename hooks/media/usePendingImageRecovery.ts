import { useEffect } from "react";
import { useSession } from "../../contexts/SessionContext";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import { addPickedFiles } from "../../stores/media/addPickedFiles";
import type { UploadQueue } from "../../stores/media/uploadQueue";
import { presentToast } from "../../stores/toastStore";
import { readPendingImages } from "../../utils/media/pickImages";

async function recoverPendingImages(queue: UploadQueue, facilityId: string): Promise<void> {
  const request = await queue.storage.readPickRequest();
  if (!request) return;
  await queue.storage.removePickRequest();
  const images = await readPendingImages();
  if (images.length === 0) return;
  const refusals = await addPickedFiles(queue, facilityId, request, images);
  presentToast(
    refusals.length > 0
      ? { tone: "danger", message: refusals.join("\n") }
      : { tone: "success", message: `${request.owner.label}: your photo was kept` },
  );
}

/** Android can destroy the app while the camera is open. This uploads that photo for the document it was taken for. */
export function usePendingImageRecovery(): void {
  const queue = useUploadQueue();
  const { facilityId } = useSession().client;
  useEffect(() => {
    recoverPendingImages(queue, facilityId).catch(() =>
      presentToast({ tone: "danger", message: "Your last photo could not be recovered. Add it again." }),
    );
  }, [queue, facilityId]);
}
