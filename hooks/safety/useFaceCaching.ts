import pLimit from "p-limit";
import { useEffect } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { getActiveChildrenSource } from "../../lib/office/sources";
import type { MediaStore } from "../../services/mediaStore";
import { getLoadedData } from "../../stores/loadState";
import { cacheFace, findCachedFace } from "../../utils/faceCache";
import { useIsOnline } from "../useIsOnline";
import { useLiveDocuments } from "../useLiveDocuments";

/** Leaves a weak connection free for attendance. */
const MAX_CONCURRENT_DOWNLOADS = 2;

async function cacheMissingFace(mediaStore: MediaStore, photoPath: string, signal: AbortSignal) {
  if (signal.aborted || (await findCachedFace(photoPath))) return;
  await cacheFace(photoPath, await mediaStore.getUrl(photoPath), signal);
}

/** Keeps every active child's record and photo on the device. */
export function useFaceCaching(): void {
  const { mediaStore } = useServices();
  const isOnline = useIsOnline();
  const children = getLoadedData(useLiveDocuments(getActiveChildrenSource()));

  useEffect(() => {
    if (!mediaStore || !children || !isOnline) return;
    const controller = new AbortController();
    const limitConcurrency = pLimit(MAX_CONCURRENT_DOWNLOADS);
    const photoPaths = children.flatMap((child) => child.photoPath ?? []);
    // A failed download leaves the child's initials, and is tried again at the next reconnection.
    void Promise.allSettled(
      photoPaths.map((photoPath) =>
        limitConcurrency(cacheMissingFace, mediaStore, photoPath, controller.signal),
      ),
    );
    return () => controller.abort();
  }, [mediaStore, children, isOnline]);
}
