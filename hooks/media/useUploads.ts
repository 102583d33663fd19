import { useLayoutEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import {
  describeUploadBlocker,
  matchesOwner,
  type OwnerFilter,
  type Upload,
} from "../../domain/media/upload";
import type { UploadHandler } from "../../stores/media/uploadQueue";
import { useStableCallback } from "../useStableCallback";

const selectUploads = (uploads: Upload[], filter: OwnerFilter) =>
  uploads.filter(({ owner }) => matchesOwner(owner, filter));

/** The unfinished uploads that match `filter`. It re-renders as they progress. */
export function useUploads(filter: OwnerFilter): Upload[] {
  return useStore(
    useUploadQueue().store,
    useShallow(({ uploads }) => selectUploads(uploads, filter)),
  );
}

/** Why the document cannot be sent yet, or null once all of its uploads have finished. */
export function useUploadBlocker(filter: OwnerFilter): string | null {
  return useStore(useUploadQueue().store, ({ uploads }) =>
    describeUploadBlocker(selectUploads(uploads, filter)),
  );
}

/** Calls `onUploaded` for each finished upload that matches the filter, including those that finished before mount. */
export function useUploadHandler({ collection, id }: OwnerFilter, onUploaded: UploadHandler): void {
  const queue = useUploadQueue();
  const handler = useStableCallback(onUploaded);
  // A layout effect changes the filter in the same commit as the callback, so no file reaches the next owner.
  useLayoutEffect(() => queue.addHandler({ collection, id }, handler), [queue, collection, id, handler]);
}
