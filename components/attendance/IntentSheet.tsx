import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import { useIntentForm, type IntentInput } from "../../hooks/attendance/useIntentForm";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { EditSheet } from "../ui/EditSheet";
import { Row } from "../ui/Stack";
import { TextField, type TextFieldProps } from "../ui/TextField";

export interface IntentForm extends IntentInput {
  title: string;
  field: TextFieldProps;
  suggestions?: string[];
}

interface IntentSheetProps {
  day: AttendanceDay;
  form: IntentForm;
  onClose(): void;
}

/** Asks for one value and records it. Choosing a suggestion saves it. */
export function IntentSheet({ day, form, onClose }: IntentSheetProps) {
  const { text, saveText, fieldProps } = useIntentForm(day, form, onClose);
  return (
    <EditSheet
      title={form.title}
      onClose={onClose}
      isDirty={text !== form.initialText}
      footer={<Button label="Save" onPress={() => saveText(text)} />}
    >
      {form.suggestions && (
        <DoubleTapGuard>
          <Row wraps>
            {form.suggestions.map((suggestion) => (
              <Chip key={suggestion} label={suggestion} onPress={() => saveText(suggestion)} />
            ))}
          </Row>
        </DoubleTapGuard>
      )}
      <TextField {...form.field} {...fieldProps} autoFocus={!form.suggestions} />
    </EditSheet>
  );
}
