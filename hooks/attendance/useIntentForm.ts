import { useState } from "react";
import * as v from "valibot";
import type { AttendanceIntent } from "../../domain/attendance/attendanceAction";
import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import { useAttendanceActions } from "./useAttendanceActions";

export interface IntentInput {
  initialText: string;
  schema: v.GenericSchema<string>;
  buildIntent(value: string): AttendanceIntent;
}

/** One typed value that becomes an action on `day`. A refusal is returned as `error`, and the text stays. */
export function useIntentForm(day: AttendanceDay, input: IntentInput, onSaved: () => void) {
  const { recordIntent } = useAttendanceActions();
  const [text, setText] = useState(input.initialText);
  const [error, setError] = useState<string | null>(null);

  function saveText(typedText: string): void {
    const parsed = v.safeParse(input.schema, typedText);
    if (!parsed.success) return setError(parsed.issues[0].message);
    const outcome = recordIntent(day, input.buildIntent(parsed.output));
    if (outcome.status === "refused") setError(outcome.refusal.message);
    else onSaved();
  }

  return {
    text,
    saveText,
    fieldProps: {
      value: text,
      error,
      enterKeyHint: "done" as const,
      onChangeText(typedText: string) {
        setText(typedText);
        setError(null);
      },
      onSubmitEditing: () => saveText(text),
    },
  };
}
