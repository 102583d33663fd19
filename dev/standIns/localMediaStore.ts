import { File, Paths } from "expo-file-system";
import type { MediaStore } from "../../services/mediaStore";
import { createHttpMediaStore } from "./httpMediaStore";

/** Keeps files in the app's document directory. The demo's seeded files come from the development machine. */
export function createLocalMediaStore(host?: string): MediaStore {
  const seededFiles = createHttpMediaStore(host);
  const getFile = (path: string) => new File(Paths.document, "media", path);

  async function removeFile(path: string): Promise<void> {
    const file = getFile(path);
    if (file.exists) file.delete();
  }

  return {
    async upload(localUri, path, onProgress) {
      onProgress(0);
      await removeFile(path);
      getFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(localUri).copy(getFile(path));
      onProgress(1);
    },
    getUrl: async (path) => (getFile(path).exists ? getFile(path).uri : seededFiles.getUrl(path)),
    remove: removeFile,
  };
}
