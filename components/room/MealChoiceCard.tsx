import { memo } from "react";
import type { Meal } from "../../domain/book/entryRecord";
import type { EntryRow } from "../../domain/book/entryRows";
import { formatMeal } from "../../domain/book/entryText";
import { selectMealsByName, type MealName } from "../../domain/room/roomMeal";
import { MEAL_AMOUNT_OPTIONS } from "../book/entryOptions";
import { AllergyBadge } from "../safety/AllergyBadge";
import { RadioGroup } from "../ui/RadioGroup";
import { Toggle } from "../ui/Toggle";
import { RoomChildCard } from "./RoomChildCard";

/** `excluded` adds no row, for a child who was served something else or nothing. */
export type MealChoice = Meal["amount"] | "excluded";

interface MealChoiceCardProps {
  row: EntryRow;
  mealName: MealName;
  choice: MealChoice;
  onChange(row: EntryRow, choice: MealChoice): void;
}

export const MealChoiceCard = memo(function MealChoiceCard({
  row,
  mealName,
  choice,
  onChange,
}: MealChoiceCardProps) {
  const loggedMeal = selectMealsByName(row.record.meals, mealName).at(-1);
  const isExcluded = choice === "excluded";
  const exclusionText = isExcluded ? "Left out of this meal" : null;
  return (
    <RoomChildCard
      addsRow
      row={row}
      badge={<AllergyBadge allergies={row.child?.allergies} />}
      detail={loggedMeal ? `Already has ${formatMeal(loggedMeal)}` : exclusionText}
      control={
        <Toggle
          label={`Include ${row.name}`}
          value={!isExcluded}
          onChange={(isIncluded) => onChange(row, isIncluded ? "all" : "excluded")}
        />
      }
    >
      <RadioGroup
        label={`Amount eaten by ${row.name}`}
        options={MEAL_AMOUNT_OPTIONS}
        value={choice}
        onChange={(amount) => onChange(row, amount)}
      />
    </RoomChildCard>
  );
});
