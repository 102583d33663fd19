import Pencil from "lucide-react-native/icons/pencil";
import Thermometer from "lucide-react-native/icons/thermometer";
import { useState } from "react";
import * as v from "valibot";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import {
  defineTypedTemperature,
  formatDegrees,
  formatTemperature,
  TEMPERATURE_SYMBOLS,
} from "../../domain/book/temperature";
import { AppText } from "../ui/AppText";
import { FormTextField } from "../ui/FormTextField";
import { ChangeSheet } from "./ChangeSheet";
import { SectionCard, type RecordCardProps } from "./SectionCard";

export function TemperatureCard({ row, record: { temperature }, isEditable }: RecordCardProps) {
  const unit = useWorkspace().facility.temperatureUnit;
  const [edit, setEdit] = useState<{ before: number | null } | null>(null);
  const openSheet = () => setEdit({ before: temperature });
  const text = temperature === null ? null : formatTemperature(temperature, unit);
  const button =
    text === null ? { label: "Add temperature" } : { label: `Change ${text}`, text, icon: Pencil };
  return (
    <SectionCard
      title="Temperature"
      icon={Thermometer}
      action={{ ...button, onPress: openSheet }}
      accessory={!isEditable && text !== null && <AppText variant="strong">{text}</AppText>}
      isEditable={isEditable}
      isEmpty={temperature === null}
    >
      {edit && (
        <ChangeSheet
          subject="Temperature"
          row={row}
          schema={v.object({ degrees: defineTypedTemperature(unit) })}
          defaultValues={{ degrees: edit.before === null ? "" : formatDegrees(edit.before, unit) }}
          refusalField="degrees"
          buildChange={({ degrees }) => ({ field: "temperature", before: edit.before, after: degrees })}
          removal={edit.before === null ? null : { field: "temperature", before: edit.before, after: null }}
          onClose={() => setEdit(null)}
        >
          {(control, submitForm) => (
            <FormTextField
              control={control}
              name="degrees"
              label={`Temperature in ${TEMPERATURE_SYMBOLS[unit]}`}
              type="decimal"
              autoFocus
              onSubmitEditing={submitForm}
            />
          )}
        </ChangeSheet>
      )}
    </SectionCard>
  );
}
