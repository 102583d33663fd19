import Baby from "lucide-react-native/icons/baby";
import { useState } from "react";
import { Controller } from "react-hook-form";
import * as v from "valibot";
import { toiletSchema, type Toilet } from "../../domain/book/entryRecord";
import { formatToilet } from "../../domain/book/entryText";
import { formatTime, typedTimeSchema } from "../../domain/time/timeText";
import { useRowFactory } from "../../hooks/book/useRowFactory";
import { useStaffNames } from "../../hooks/useStaffNames";
import { Field } from "../ui/Field";
import { FormTextField } from "../ui/FormTextField";
import { Select } from "../ui/Select";
import { ChangeSheet, type RowEdit, type RowSheetProps } from "./ChangeSheet";
import { EntryLine } from "./EntryLine";
import { TOILET_TYPE_OPTIONS } from "./entryOptions";
import { SectionCard, type RecordCardProps } from "./SectionCard";

const toiletFormSchema = v.object({ ...v.pick(toiletSchema, ["type", "note"]).entries, at: typedTimeSchema });

function ToiletSheet({ before, initial, ...sheetProps }: RowSheetProps<Toilet>) {
  return (
    <ChangeSheet
      {...sheetProps}
      subject="Toileting"
      schema={toiletFormSchema}
      defaultValues={{ ...initial, at: formatTime(initial.at) }}
      refusalField="at"
      buildChange={(values) => ({ field: "toilets", before, after: { ...initial, ...values } })}
      removal={before && { field: "toilets", before, after: null }}
    >
      {(control, submitForm) => (
        <>
          <FormTextField control={control} name="at" label="Time" type="time" onSubmitEditing={submitForm} />
          <Field label="Type">
            <Controller
              control={control}
              name="type"
              render={({ field }) => (
                <Select
                  label="Type"
                  options={TOILET_TYPE_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Field>
          <FormTextField
            control={control}
            name="note"
            label="Note"
            placeholder="Optional"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </ChangeSheet>
  );
}

export function ToiletsCard({ row, record, isEditable }: RecordCardProps) {
  const getStaffName = useStaffNames(record.toilets.map((toilet) => toilet.by));
  const { createToilet } = useRowFactory();
  const [edit, setEdit] = useState<RowEdit<Toilet> | null>(null);
  return (
    <SectionCard
      title="Toileting"
      icon={Baby}
      action={{
        label: "Add toileting",
        onPress: () => setEdit({ before: null, initial: createToilet() }),
      }}
      isEditable={isEditable}
      isEmpty={record.toilets.length === 0}
    >
      {record.toilets.map((toilet) => (
        <EntryLine
          key={toilet.id}
          text={formatToilet(toilet)}
          detail={getStaffName(toilet.by)}
          isEditable={isEditable}
          onEdit={() => setEdit({ before: toilet, initial: toilet })}
        />
      ))}
      {edit && <ToiletSheet {...edit} row={row} onClose={() => setEdit(null)} />}
    </SectionCard>
  );
}
