import Utensils from "lucide-react-native/icons/utensils";
import { useState } from "react";
import { Controller } from "react-hook-form";
import * as v from "valibot";
import { mealSchema, type Meal } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { MEAL_AMOUNT_LABELS } from "../../domain/book/entryText";
import { describeRepeatedMeal } from "../../domain/room/roomMeal";
import { useEntryChanges } from "../../hooks/book/useEntryChanges";
import { useRowFactory } from "../../hooks/book/useRowFactory";
import { AllergyBadge } from "../safety/AllergyBadge";
import { AppText } from "../ui/AppText";
import { Field } from "../ui/Field";
import { FormTextField } from "../ui/FormTextField";
import { RadioGroup } from "../ui/RadioGroup";
import { Select } from "../ui/Select";
import { Row } from "../ui/Stack";
import { ChangeSheet, type RowEdit, type RowSheetProps } from "./ChangeSheet";
import { EntryLine } from "./EntryLine";
import { MEAL_AMOUNT_OPTIONS } from "./entryOptions";
import { SectionCard, type RecordCardProps } from "./SectionCard";

const mealFormSchema = v.pick(mealSchema, ["item", "amount"]);

/** The badge has a line of its own, because a list of allergies can be long. */
function AllergyLine({ row: { child } }: { row: EntryRow }) {
  if (!child?.allergies) return null;
  return (
    <Row>
      <AllergyBadge allergies={child.allergies} />
    </Row>
  );
}

function MealSheet({ before, initial, ...sheetProps }: RowSheetProps<Meal>) {
  return (
    <ChangeSheet
      {...sheetProps}
      subject="Meal"
      schema={mealFormSchema}
      defaultValues={initial}
      refusalField="item"
      buildChange={(values) => ({ field: "meals", before, after: { ...initial, ...values } })}
      removal={before && { field: "meals", before, after: null }}
    >
      {(control, submitForm) => (
        <>
          <AllergyLine row={sheetProps.row} />
          <FormTextField
            control={control}
            name="item"
            label="What was served"
            placeholder="Lunch, lentil stew"
            autoFocus={!before}
            onSubmitEditing={submitForm}
          />
          <Field label="Amount eaten">
            <Controller
              control={control}
              name="amount"
              render={({ field }) => (
                <RadioGroup
                  label="Amount eaten"
                  options={MEAL_AMOUNT_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Field>
        </>
      )}
    </ChangeSheet>
  );
}

export function MealsCard({ row, record, isEditable }: RecordCardProps) {
  const { recordChange } = useEntryChanges();
  const { createMeal } = useRowFactory();
  const [edit, setEdit] = useState<RowEdit<Meal> | null>(null);
  const warning = isEditable ? describeRepeatedMeal(record.meals) : null;
  return (
    <SectionCard
      title="Meals"
      icon={Utensils}
      action={{ label: "Add meal", onPress: () => setEdit({ before: null, initial: createMeal() }) }}
      isEditable={isEditable}
      isEmpty={record.meals.length === 0}
    >
      <AllergyLine row={row} />
      {record.meals.map((meal) => (
        <EntryLine
          key={meal.id}
          text={meal.item}
          detail={MEAL_AMOUNT_LABELS[meal.amount]}
          isEditable={isEditable}
          onEdit={() => setEdit({ before: meal, initial: meal })}
          control={
            <Select
              label={`Amount eaten of ${meal.item}`}
              options={MEAL_AMOUNT_OPTIONS}
              value={meal.amount}
              onChange={(amount) =>
                recordChange(row, { field: "meals", before: meal, after: { ...meal, amount } })
              }
            />
          }
        />
      ))}
      {warning !== null && (
        <AppText variant="captionStrong" tone="warning">
          {warning}
        </AppText>
      )}
      {edit && <MealSheet {...edit} row={row} onClose={() => setEdit(null)} />}
    </SectionCard>
  );
}
