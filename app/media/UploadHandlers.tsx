import { usePostPhotoHandler } from "../../hooks/board/usePostPhotoHandler";
import { useEntryPhotoHandler } from "../../hooks/book/useEntryPhotoHandler";
import { usePendingImageRecovery } from "../../hooks/media/usePendingImageRecovery";
import { useNoticeAttachmentHandler } from "../../hooks/notices/useNoticeAttachmentHandler";

/** Records each finished upload on its document, whichever screen is open. It draws nothing. */
export function UploadHandlers() {
  useEntryPhotoHandler();
  useNoticeAttachmentHandler();
  usePostPhotoHandler();
  usePendingImageRecovery();
  return null;
}
