import { useState } from "react";
import * as v from "valibot";
import { DiscardGuard } from "../../components/ui/DiscardGuard";
import { MealChoiceCard, type MealChoice } from "../../components/room/MealChoiceCard";
import { MealMenuCard } from "../../components/room/MealMenuCard";
import { RoomList } from "../../components/room/RoomList";
import { RoundButton } from "../../components/room/RoundButton";
import { Banner } from "../../components/ui/Banner";
import { Screen } from "../../components/ui/Screen";
import type { EntryRow } from "../../domain/book/entryRows";
import { formatMealItem, isMealLogged, suggestMealName } from "../../domain/room/roomMeal";
import { defineText } from "../../domain/schemas";
import { formatCount } from "../../domain/text";
import { useChangeBatch, type RowChange } from "../../hooks/book/useChangeBatch";
import { useRowFactory } from "../../hooks/book/useRowFactory";
import { useChildChoices } from "../../hooks/room/useChildChoices";
import { usePresentRows } from "../../hooks/room/usePresentRows";
import { useRecentMenus } from "../../hooks/room/useRecentMenus";
import { useRoom } from "../../hooks/room/useRoom";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { StackScreenProps } from "../navigation/routeTypes";

// The limit leaves room in a meal's `item` for the meal's name.
const menuFormSchema = v.object({ menu: defineText(180, "Say what was served.") });

export function RoomMealScreen({ route }: StackScreenProps<"RoomMeal">) {
  const { classId } = route.params;
  const { className, isFinished, finishRound } = useRoom(classId);
  const { rowsState, rows, presentText } = usePresentRows(classId);
  const { recentMenus, rememberMenu } = useRecentMenus(classId);
  const { createMeal, getCurrentTime } = useRowFactory();
  const recordBatch = useChangeBatch();
  const amounts = useChildChoices<MealChoice>();
  const [mealName, setMealName] = useState(() => suggestMealName(getCurrentTime()));
  const { form, control, submitForm, isDirty } = useSchemaForm({
    schema: menuFormSchema,
    defaultValues: { menu: "" },
    onSubmit: saveMeal,
  });
  // While the screen closes, the meal that it has just saved must not read as a repeat.
  const loggedRows = isFinished ? [] : rows.filter(({ record }) => isMealLogged(record.meals, mealName));
  const getAmount = (row: EntryRow) =>
    amounts.getChoice(row) ?? (loggedRows.includes(row) ? "excluded" : "all");

  function saveMeal({ menu }: { menu: string }): void {
    const item = formatMealItem(mealName, menu);
    const batch = rows.flatMap((row): RowChange[] => {
      const amount = getAmount(row);
      return amount === "excluded"
        ? []
        : [{ row, change: { field: "meals", before: null, after: { ...createMeal(), item, amount } } }];
    });
    recordBatch(`${mealName} saved`, batch);
    rememberMenu(menu);
    finishRound();
  }

  return (
    <Screen
      title={`${mealName} for ${className}`}
      subtitle={presentText}
      footer={
        rows.length > 0 && (
          <RoundButton
            verb="Save"
            childCount={rows.filter((row) => getAmount(row) !== "excluded").length}
            emptyLabel="Include at least one child"
            isBusy={isFinished}
            onPress={submitForm}
          />
        )
      }
    >
      {loggedRows.length > 0 && (
        <Banner
          isInset
          tone="warning"
          message={`${mealName} is already logged for ${formatCount(loggedRows.length, "child", "children")}. Switch a child on to log it again.`}
        />
      )}
      <RoomList
        state={rowsState}
        header={
          <MealMenuCard
            control={control}
            mealName={mealName}
            recentMenus={recentMenus}
            onSelectMealName={setMealName}
            onSelectMenu={(menu) => form.setValue("menu", menu, { shouldDirty: true, shouldValidate: true })}
          />
        }
      >
        {(row) => (
          <MealChoiceCard
            row={row}
            mealName={mealName}
            choice={getAmount(row)}
            onChange={amounts.setChoice}
          />
        )}
      </RoomList>
      <DiscardGuard isActive={(isDirty || amounts.hasChoices) && !isFinished} />
    </Screen>
  );
}
