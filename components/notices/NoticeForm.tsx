import Paperclip from "lucide-react-native/icons/paperclip";
import { useEffect, useRef } from "react";
import type { TextInput } from "react-native";
import { formatFileSize, MAX_FILE_BYTES } from "../../domain/media/mediaFile";
import { CATEGORY_LABELS } from "../../domain/notices/describeNotice";
import { NOTICE_LIMITS, noticeContentSchema } from "../../domain/notices/notice";
import type { DraftEditor } from "../../hooks/notices/useDraftEditor";
import type { TextErrors } from "../../hooks/notices/useSendCheck";
import { MediaField } from "../media/MediaField";
import { AppText } from "../ui/AppText";
import { AudienceChips } from "../ui/AudienceChips";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { CardColumns } from "../ui/CardColumns";
import { Field } from "../ui/Field";
import { RadioGroup } from "../ui/RadioGroup";
import { CATEGORY_STYLES } from "./categoryStyles";
import { DraftTextField } from "./DraftTextField";

const CATEGORY_OPTIONS = noticeContentSchema.entries.category.options.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

export function NoticeForm({ editor, errors }: { editor: DraftEditor; errors: TextErrors }) {
  const { content, editDraft } = editor;
  const titleInput = useRef<TextInput>(null);
  const bodyInput = useRef<TextInput>(null);

  // Focus scrolls the first error into view. It must not move again while the user corrects that field.
  const hasFocusedError = useRef(false);
  useEffect(() => {
    const hasError = Boolean(errors.title ?? errors.body);
    if (hasError && !hasFocusedError.current) (errors.title ? titleInput : bodyInput).current?.focus();
    hasFocusedError.current = hasError;
  }, [errors.title, errors.body]);

  const messageCard = (
    <Card>
      <Field label="Category">
        <RadioGroup
          label="Category"
          options={CATEGORY_OPTIONS}
          value={content.category}
          onChange={(category) => editDraft({ category })}
        />
      </Field>
      {content.category === "emergency" && (
        <Banner {...CATEGORY_STYLES.emergency} message="An emergency notice is pushed at high priority." />
      )}
      <DraftTextField
        ref={titleInput}
        label="Title"
        savedText={content.title}
        maxLength={NOTICE_LIMITS.titleLength}
        error={errors.title}
        returnKeyType="next"
        onSubmitEditing={() => bodyInput.current?.focus()}
        onSave={(title) => editDraft({ title })}
      />
      <DraftTextField
        ref={bodyInput}
        multiline
        label="Body"
        savedText={content.body}
        maxLength={NOTICE_LIMITS.bodyLength}
        error={errors.body}
        onSave={(body) => editDraft({ body })}
      />
    </Card>
  );

  const optionCards = (
    <>
      <Card>
        <AudienceChips
          everyoneLabel="All parents"
          classIds={content.audienceClassIds}
          onChange={(audienceClassIds) => editDraft({ audienceClassIds })}
        />
      </Card>
      <Card
        title="Attachments"
        icon={Paperclip}
        accessory={
          <AppText variant="caption" color="secondaryText">
            {content.attachments.length} of {NOTICE_LIMITS.attachmentCount}
          </AppText>
        }
      >
        <MediaField
          acceptsPdf
          owner={editor.uploadOwner}
          files={content.attachments}
          maxCount={NOTICE_LIMITS.attachmentCount}
          onRemove={editor.removeAttachment}
        />
        <AppText variant="caption" color="secondaryText">
          PDF, JPEG or PNG, up to {formatFileSize(MAX_FILE_BYTES)} each.
        </AppText>
      </Card>
    </>
  );

  return <CardColumns first={messageCard} second={optionCards} />;
}
