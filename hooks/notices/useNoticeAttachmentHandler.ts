import { useUploadHandler } from "../media/useUploads";
import { useDraftQueue } from "./useDraftQueue";

/** Records each finished upload on its draft. Mounted once, so that it works from any screen. */
export function useNoticeAttachmentHandler(): void {
  const enqueueIntent = useDraftQueue();
  useUploadHandler({ collection: "notices" }, (attachment, owner) => {
    enqueueIntent(owner.id, owner.label, { type: "addAttachment", attachment });
  });
}
