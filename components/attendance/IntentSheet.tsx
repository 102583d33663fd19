import * as v from "valibot";
import type { AttendanceIntent } from "../../domain/attendance/attendanceAction";
import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import { useAttendanceActions } from "../../hooks/attendance/useAttendanceActions";
import { useState } from "react";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { Sheet } from "../ui/Sheet";
import { Row } from "../ui/Stack";
import { TextField, type TextFieldProps } from "../ui/TextField";

export interface IntentForm {
  title: string;
  field: TextFieldProps;
  initialText: string;
  suggestions?: string[];
  schema: v.GenericSchema<string>;
  buildIntent(value: string): AttendanceIntent;
}

/** Asks for one value and records it. A refusal appears beside the field, and the text stays. */
export function IntentSheet({
  day,
  form,
  onClose,
}: {
  day: AttendanceDay;
  form: IntentForm;
  onClose(): void;
}) {
  const { recordIntent } = useAttendanceActions();
  const [text, setText] = useState(form.initialText);
  const [error, setError] = useState<string | null>(null);

  function saveValue(typedText: string) {
    const parsed = v.safeParse(form.schema, typedText);
    if (!parsed.success) return setError(parsed.issues[0].message);
    const outcome = recordIntent(day, form.buildIntent(parsed.output));
    if (outcome.status === "refused") setError(outcome.refusal.message);
    else onClose();
  }

  return (
    <Sheet
      title={form.title}
      onClose={onClose}
      ignoresBackdrop={text !== form.initialText}
      footer={<Button label="Save" onPress={() => saveValue(text)} />}
    >
      {form.suggestions && (
        <Row wraps>
          {form.suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => saveValue(suggestion)} />
          ))}
        </Row>
      )}
      <TextField
        {...form.field}
        autoFocus={!form.suggestions}
        value={text}
        error={error}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={() => saveValue(text)}
      />
    </Sheet>
  );
}
