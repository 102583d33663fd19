import { MESSAGES } from "../../constants/messages";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { Notice } from "../../domain/notices/notice";
import { formatTimeInZone } from "../../domain/time/timeText";
import { useUploadBlocker } from "../media/useUploads";
import { useIsOnline } from "../useIsOnline";
import { useQueueItems } from "../useQueue";

export function useDraftStatus(noticeId: string, draft: Notice | null) {
  const { timezone } = useWorkspace().facility;
  const isOnline = useIsOnline();
  const uploadBlocker = useUploadBlocker({ collection: "notices", id: noticeId });
  const syncStatuses = useQueueItems("noticeDraft")
    .filter(({ action }) => action.documentId === noticeId)
    .map(({ sync }) => sync.status);

  function getSaveText(): string {
    if (!draft) return "Saves as you type";
    if (syncStatuses.includes("refused")) return "Not saved";
    if (syncStatuses.includes("pending")) return isOnline ? "Saving…" : "Saved on this device";
    return `Saved ${formatTimeInZone(draft.updatedAt, timezone)}`;
  }

  function getSendBlocker(): string | null {
    if (!isOnline) return MESSAGES.sendNeedsConnection;
    return syncStatuses.includes("refused") ? "Retry or discard the unsaved change first." : uploadBlocker;
  }

  return { saveText: getSaveText(), sendBlocker: getSendBlocker() };
}
