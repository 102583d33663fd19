import Moon from "lucide-react-native/icons/moon";
import { useState } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { Nap } from "../../domain/book/entryRecord";
import { formatNap, formatNapDuration } from "../../domain/book/entryText";
import { napFormSchema } from "../../domain/book/napForm";
import { useRowFactory } from "../../hooks/book/useRowFactory";
import { useStaffNames } from "../../hooks/useStaffNames";
import { NapButton } from "../sleep/NapButton";
import { FormTextField } from "../ui/FormTextField";
import { ChangeSheet, type RowEdit, type RowSheetProps } from "./ChangeSheet";
import { EntryLine } from "./EntryLine";
import { SectionCard, type RecordCardProps } from "./SectionCard";

function NapSheet({ before, initial, ...sheetProps }: RowSheetProps<Nap>) {
  return (
    <ChangeSheet
      {...sheetProps}
      subject="Nap"
      schema={napFormSchema}
      defaultValues={{ start: initial.start, end: initial.end ?? "" }}
      refusalField="end"
      buildChange={(values) => ({ field: "naps", before, after: { ...initial, ...values } })}
      removal={before && { field: "naps", before, after: null }}
    >
      {(control, submitForm) => (
        <>
          <FormTextField
            control={control}
            name="start"
            label="Start"
            type="time"
            onSubmitEditing={submitForm}
          />
          <FormTextField
            control={control}
            name="end"
            label="End"
            type="time"
            hint="Leave this empty while they sleep."
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </ChangeSheet>
  );
}

export function NapsCard({ row, record, isEditable }: RecordCardProps) {
  const { timezone } = useWorkspace().facility;
  const getStaffName = useStaffNames(record.naps.map((nap) => nap.by));
  const { createNap } = useRowFactory();
  const [edit, setEdit] = useState<RowEdit<Nap> | null>(null);
  return (
    <SectionCard
      title="Sleep"
      icon={Moon}
      action={{
        label: "Add nap",
        onPress: () => setEdit({ before: null, initial: createNap(row.day.classId) }),
      }}
      isEditable={isEditable}
      isEmpty={record.naps.length === 0}
    >
      {record.naps.map((nap) => (
        <EntryLine
          key={nap.id}
          text={formatNap(nap)}
          detail={[formatNapDuration(nap, row.day.date, timezone), getStaffName(nap.by)]
            .filter(Boolean)
            .join(" · ")}
          isEditable={isEditable}
          onEdit={() => setEdit({ before: nap, initial: nap })}
          control={nap.end === null && <NapButton row={row} />}
        />
      ))}
      {edit && <NapSheet {...edit} row={row} onClose={() => setEdit(null)} />}
    </SectionCard>
  );
}
