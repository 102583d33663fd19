import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import type { Notice } from "../../domain/notices/notice";
import type { DraftChanges } from "../../domain/notices/noticeDraftAction";
import { useDraftEditor } from "../../hooks/notices/useDraftEditor";
import { useSendCheck } from "../../hooks/notices/useSendCheck";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { NoticeForm } from "./NoticeForm";
import { SendBar } from "./SendBar";
import { SendNoticeSheet } from "./SendNoticeSheet";

interface NoticeComposerProps {
  title: string;
  noticeId: string;
  draft: Notice | null;
  template: DraftChanges;
  onDeleted(): void;
}

export function NoticeComposer({ title, noticeId, draft, template, onDeleted }: NoticeComposerProps) {
  const editor = useDraftEditor(noticeId, draft, template);
  const { errors, isConfirming, requestSend, closeConfirmation } = useSendCheck(editor.content);
  const [isDeleting, setIsDeleting] = useState(false);

  function deleteDraft(): void {
    editor.deleteDraft();
    onDeleted();
  }

  return (
    <Screen
      title={title}
      subtitle="Draft"
      actions={
        draft && (
          <IconButton
            variant="header"
            icon={Trash}
            label="Delete draft"
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={<SendBar noticeId={noticeId} draft={draft} onSend={requestSend} />}
    >
      <NoticeForm editor={editor} errors={errors} />
      {isConfirming && draft && <SendNoticeSheet draft={draft} onClose={closeConfirmation} />}
      {isDeleting && (
        <ConfirmSheet
          isDestructive
          title="Delete this draft?"
          message="Its text and attachments will be gone for good."
          confirmLabel="Delete"
          cancelLabel="Keep draft"
          onConfirm={deleteDraft}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
