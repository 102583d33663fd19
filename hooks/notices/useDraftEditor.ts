import { useEffect } from "react";
import { useSession } from "../../contexts/SessionContext";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import type { UploadOwner } from "../../domain/media/upload";
import { getDisplayTitle } from "../../domain/notices/describeNotice";
import type { Notice, NoticeContent } from "../../domain/notices/notice";
import type { DraftChanges, DraftIntent } from "../../domain/notices/noticeDraftAction";
import { BLANK_CONTENT } from "../../domain/notices/noticeTemplate";
import { waitForLane } from "../../stores/waitForLane";
import { useUploadBlocker } from "../media/useUploads";
import { flushAutosavedText } from "../useAutosavedText";
import { useStableCallback } from "../useStableCallback";
import { useDraftQueue } from "./useDraftQueue";

/** `draft` is null until the first change creates it from `template`, so opening the composer stores nothing. */
export function useDraftEditor(noticeId: string, draft: Notice | null, template: DraftChanges) {
  const session = useSession();
  const uploadQueue = useUploadQueue();
  const enqueueIntent = useDraftQueue();
  const content: NoticeContent = draft ?? { ...BLANK_CONTENT, ...template };
  const uploadOwner: UploadOwner = { collection: "notices", id: noticeId, label: getDisplayTitle(content) };

  const editDraft = useStableCallback((changes: DraftChanges) =>
    enqueueIntent(noticeId, getDisplayTitle({ ...content, ...changes }), {
      type: "edit",
      changes: draft ? changes : { ...template, ...changes },
    }),
  );

  // An upload can outlast this screen, and only a draft leads back to it.
  const hasUploads = useUploadBlocker(uploadOwner) !== null;
  const needsDraft = hasUploads && !draft;
  useEffect(() => {
    if (needsDraft) editDraft({});
  }, [needsDraft, editDraft]);

  // Files go only once the server has accepted the change: the notice may have been sent from another device.
  async function removeWithFiles(intent: DraftIntent, paths: string[]): Promise<void> {
    const action = enqueueIntent(noticeId, uploadOwner.label, intent);
    if ((await waitForLane(session, action)) === "drained") paths.forEach(uploadQueue.deleteStoredFile);
  }

  function deleteDraft(): void {
    // Text that was saved after the deletion would create the draft again.
    flushAutosavedText();
    uploadQueue.cancelUploads(uploadOwner);
    const paths = content.attachments.map(({ path }) => path);
    void removeWithFiles({ type: "delete" }, paths);
  }

  return {
    content,
    uploadOwner,
    editDraft,
    deleteDraft,
    removeAttachment: (path: string) => void removeWithFiles({ type: "removeAttachment", path }, [path]),
  };
}

export type DraftEditor = ReturnType<typeof useDraftEditor>;
