import Pencil from "lucide-react-native/icons/pencil";
import { MAX_NOTE_LENGTH } from "../../domain/book/entryRecord";
import { useEntryChanges } from "../../hooks/book/useEntryChanges";
import { useAutosavedText } from "../../hooks/useAutosavedText";
import { AppText } from "../ui/AppText";
import { TextField } from "../ui/TextField";
import { SectionCard, type RecordCardProps } from "./SectionCard";

const TITLE = "Daily note";

function NoteEditor({ row, record }: RecordCardProps) {
  const { enqueueChange } = useEntryChanges();
  const fieldProps = useAutosavedText(record.note, (after, before) =>
    enqueueChange(row, { field: "note", before, after }),
  );
  const { length } = fieldProps.value;
  return (
    <SectionCard
      title={TITLE}
      icon={Pencil}
      isEditable
      isEmpty={length === 0}
      accessory={
        <AppText variant="caption" color="secondaryText">
          {length}/{MAX_NOTE_LENGTH}
        </AppText>
      }
    >
      <TextField
        {...fieldProps}
        label={TITLE}
        hidesLabel
        multiline
        maxLength={MAX_NOTE_LENGTH}
        placeholder="How was their day?"
        error={length >= MAX_NOTE_LENGTH ? `The note is full: it holds ${MAX_NOTE_LENGTH} characters.` : null}
      />
    </SectionCard>
  );
}

export function NoteCard(props: RecordCardProps) {
  if (props.isEditable) return <NoteEditor {...props} />;
  const note = props.record.note.trim();
  return (
    <SectionCard title={TITLE} icon={Pencil} isEditable={false} isEmpty={note === ""}>
      {note !== "" && <AppText selectable>{note}</AppText>}
    </SectionCard>
  );
}
