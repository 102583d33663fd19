import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useUploadQueue } from "../../contexts/UploadQueueContext";
import { MAX_POST_LENGTH } from "../../domain/board/staffPost";
import { formatCount } from "../../domain/text";
import { useDraftUploadOwner, usePostDraftField, useRestoredPostDraft } from "../../hooks/board/usePostDraft";
import { MediaField } from "../media/MediaField";
import { AudienceChips } from "../ui/AudienceChips";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Field } from "../ui/Field";
import { Spinner } from "../ui/Spinner";
import { Column } from "../ui/Stack";
import { TextField } from "../ui/TextField";
import { Toggle } from "../ui/Toggle";

/** Text over the limit is refused rather than cut, so that a paste never loses its end unnoticed. */
function MessageField({ autoFocus }: { autoFocus?: boolean }) {
  const [text, setText] = usePostDraftField("text");
  const { length } = text.trim();
  const excessLength = length - MAX_POST_LENGTH;
  return (
    <TextField
      multiline
      autoFocus={autoFocus}
      label="Message"
      placeholder="What should your colleagues know?"
      value={text}
      onChangeText={setText}
      hint={`${length}/${MAX_POST_LENGTH}`}
      error={excessLength > 0 ? `This is ${formatCount(excessLength, "character")} too long.` : null}
    />
  );
}

function PhotoField() {
  const [imagePath, setImagePath] = usePostDraftField("imagePath");
  const { deleteStoredFile } = useUploadQueue();
  const owner = useDraftUploadOwner();

  function removePhoto(path: string): void {
    setImagePath(null);
    deleteStoredFile(path);
  }

  return (
    <Field label="Photo">
      <MediaField
        owner={owner}
        files={imagePath === null ? [] : [{ path: imagePath }]}
        maxCount={1}
        onRemove={removePhoto}
      />
    </Field>
  );
}

/** The fields of the user's draft post. `PublishButton` sends it. */
export function PostComposer({ autoFocus }: { autoFocus?: boolean }) {
  const isRestored = useRestoredPostDraft();
  const [classIds, setClassIds] = usePostDraftField("classIds");
  const [isHandover, setIsHandover] = usePostDraftField("handover");
  if (!isRestored) return <Spinner />;
  return (
    <Column gap="gutter">
      <MessageField autoFocus={autoFocus} />
      <AudienceChips everyoneLabel="All staff" classIds={classIds} onChange={setClassIds} />
      <ListRow
        title="Handover"
        subtitle="Stays pinned until each person acknowledges it"
        leading={<IconTile glyph={ArrowLeftRight} tone="warning" />}
        trailing={<Toggle label="Handover" value={isHandover} onChange={setIsHandover} />}
      />
      <PhotoField />
    </Column>
  );
}
