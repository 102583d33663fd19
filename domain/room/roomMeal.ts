import type { Meal } from "../book/entryRecord";
import type { TimeOfDay } from "../schemas";

export const MEAL_NAMES = ["Breakfast", "Snack", "Lunch", "Supper"] as const;
export type MealName = (typeof MEAL_NAMES)[number];

const MEAL_ITEM_PATTERN = /^(\w+)\s*(?:[·,:–-]\s*(.+))?$/;
const MAX_RECENT_MENU_COUNT = 12;

export function suggestMealName(time: TimeOfDay): MealName {
  if (time < "09:00") return "Breakfast";
  if (time >= "11:00" && time < "14:00") return "Lunch";
  return time < "17:00" ? "Snack" : "Supper";
}

/** The `item` of a meal row, such as "Lunch · Lentil stew". */
export function formatMealItem(mealName: MealName, menu: string): string {
  return `${mealName} · ${menu}`;
}

/** The reverse of `formatMealItem`. It also reads items typed into one child's entry, such as "lunch, stew". */
export function parseMealItem(item: string): { mealName: MealName | null; menu: string } {
  const [, firstWord = "", menu = item] = MEAL_ITEM_PATTERN.exec(item) ?? [];
  const mealName = MEAL_NAMES.find((name) => name.toLowerCase() === firstWord.toLowerCase());
  return mealName ? { mealName, menu } : { mealName: null, menu: item };
}

export function selectMealsByName(meals: readonly Meal[], mealName: MealName): Meal[] {
  return meals.filter(({ item }) => parseMealItem(item).mealName === mealName);
}

/** Whether another `mealName` would repeat one of `meals`. Only snacks are served more than once a day. */
export function isMealLogged(meals: readonly Meal[], mealName: MealName): boolean {
  return mealName !== "Snack" && selectMealsByName(meals, mealName).length > 0;
}

/** A warning for a meal that two teachers logged before seeing each other's row. Null when there is none. */
export function describeRepeatedMeal(meals: readonly Meal[]): string | null {
  const repeatedName = meals
    .map(({ item }) => parseMealItem(item).mealName)
    .find((mealName, index) => mealName && isMealLogged(meals.slice(0, index), mealName));
  return repeatedName ? `${repeatedName} is logged more than once.` : null;
}

/** The first few distinct `menus`, whatever their case. Pass the newest first. */
export function selectRecentMenus(menus: readonly string[]): string[] {
  const keys = menus.map((menu) => menu.toLowerCase());
  return menus
    .filter((menu, index) => keys.indexOf(menu.toLowerCase()) === index)
    .slice(0, MAX_RECENT_MENU_COUNT);
}
