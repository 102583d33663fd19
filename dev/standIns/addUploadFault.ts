import type { MediaStore } from "../../services/mediaStore";
import type { KeyValueStorage } from "../../utils/storage";
import { FAULT_KEYS } from "./faults";

export function addUploadFault(mediaStore: MediaStore, storage: KeyValueStorage): MediaStore {
  return {
    ...mediaStore,
    async upload(localUri, path, onProgress) {
      if ((await storage.getItem(FAULT_KEYS.uploadFails)) === "true")
        throw new Error(`Simulated upload failure for path=${path}.`);
      await mediaStore.upload(localUri, path, onProgress);
    },
  };
}
