import { useEffect, useRef } from "react";
import { useSession } from "../../contexts/SessionContext";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import { fetchEntryPhotoPaths } from "../../lib/book/fetchEntryPhotoPaths";
import { useUploadHandler } from "../media/useUploads";
import { useQueueItems } from "../useQueue";
import { useEntryChanges } from "./useEntryChanges";

/** Deletes a removed photo's file only if the stored entry has let go of it: a removal can arrive after Send. */
function useRemovedPhotoCleanup(): void {
  const { client } = useSession();
  const uploadQueue = useUploadQueue();
  const queueItems = useQueueItems("dailyEntry");
  const handledActionIds = useRef(new Set<string>());

  useEffect(() => {
    for (const { action, sync } of queueItems) {
      const change = action.intent.type === "change" ? action.intent.change : null;
      const removedPath = change?.field === "photoPaths" ? change.before : null;
      if (!removedPath || sync.status !== "committed" || handledActionIds.current.has(action.id)) continue;
      handledActionIds.current.add(action.id);
      fetchEntryPhotoPaths(client, action.documentId).then(
        (paths) => paths.includes(removedPath) || uploadQueue.deleteStoredFile(removedPath),
        // An unreferenced file is shown to nobody, so a failed check only costs storage.
        () => undefined,
      );
    }
  }, [client, uploadQueue, queueItems]);
}

/** Adds each uploaded photo to its entry, and deletes removed ones. Mount it once, above the screens. */
export function useEntryPhotoHandler(): void {
  const { enqueueChange } = useEntryChanges();
  useRemovedPhotoCleanup();
  useUploadHandler({ collection: "dailyEntries" }, ({ path }, { id, classId, label }) => {
    const [childId, date] = id.split("_");
    if (!childId || !date || !classId)
      throw new Error(`Upload owner id=${id} lacks a child, a date or a classId.`);
    enqueueChange(
      { name: label, day: { childId, classId, date } },
      { field: "photoPaths", before: null, after: path },
    );
  });
}
