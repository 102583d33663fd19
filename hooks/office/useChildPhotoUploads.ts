import { useRef } from "react";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import type { UploadOwner } from "../../domain/media/upload";
import { useUploadBlocker, useUploadHandler } from "../media/useUploads";

export function getPhotoOwner(childId: string): UploadOwner {
  return { collection: "children", id: childId, label: "a child’s profile" };
}

/** Tracks the photos uploaded while a child's form is open, so that those never saved can be deleted. */
export function useChildPhotoUploads(childId: string, onUploaded: (path: string) => void) {
  const queue = useUploadQueue();
  const owner = getPhotoOwner(childId);
  const uploadedPaths = useRef(new Set<string>());

  useUploadHandler(owner, ({ path }) => {
    uploadedPaths.current.add(path);
    onUploaded(path);
  });

  function deleteUnusedPhotos(usedPath: string | null, replacedPath: string | null = null): void {
    queue.cancelUploads(owner);
    for (const path of [...uploadedPaths.current, replacedPath]) {
      if (path !== null && path !== usedPath) queue.deleteStoredFile(path);
    }
  }

  return { uploadBlocker: useUploadBlocker(owner), deleteUnusedPhotos };
}
