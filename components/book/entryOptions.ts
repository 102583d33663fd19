import { mealSchema, toiletSchema } from "../../domain/book/entryRecord";
import { MEAL_AMOUNT_LABELS, TOILET_TYPE_LABELS } from "../../domain/book/entryText";

export const MEAL_AMOUNT_OPTIONS = mealSchema.entries.amount.options.map((value) => ({
  value,
  label: MEAL_AMOUNT_LABELS[value],
}));

export const TOILET_TYPE_OPTIONS = toiletSchema.entries.type.options.map((value) => ({
  value,
  label: TOILET_TYPE_LABELS[value],
}));
