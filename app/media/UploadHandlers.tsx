import { usePendingImageRecovery } from "../../hooks/media/usePendingImageRecovery";

/** Records each finished upload on its document, whichever screen is open. It draws nothing. */
export function UploadHandlers() {
  usePendingImageRecovery();
  return null;
}
