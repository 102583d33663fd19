import type { MediaStore } from "../../services/mediaStore";
import type { UploadStorage } from "./uploadStorage";

/** Deletes stored files. A deletion is kept on the device until it succeeds, so a photo removed offline does not linger. */
export function createFileDeleter(storage: UploadStorage, mediaStore: MediaStore | null) {
  async function runDeletion(path: string): Promise<void> {
    await mediaStore?.remove(path);
    await storage.removeDeletion(path);
  }

  return {
    /** Call it once no document refers to `path`. */
    deleteStoredFile(path: string): void {
      void Promise.allSettled([storage.writeDeletion(path), runDeletion(path)]);
    },

    async retryDeletions(): Promise<void> {
      await Promise.allSettled((await storage.readDeletions()).map(runDeletion));
    },
  };
}
