import type { TimeOfDay } from "../schemas";

export const MEAL_NAMES = ["Breakfast", "Snack", "Lunch", "Supper"] as const;
export type MealName = (typeof MEAL_NAMES)[number];

const SEPARATOR = " · ";
const MAX_RECENT_MENU_COUNT = 12;

export function suggestMealName(time: TimeOfDay): MealName {
  if (time < "09:00") return "Breakfast";
  if (time >= "11:00" && time < "14:00") return "Lunch";
  return time < "17:00" ? "Snack" : "Supper";
}

/** The `item` of a meal row, such as "Lunch · Lentil stew". */
export function formatMealItem(mealName: MealName, menu: string): string {
  return `${mealName}${SEPARATOR}${menu}`;
}

/** The reverse of `formatMealItem`. An item typed into one child's entry has no meal name. */
export function parseMealItem(item: string): { mealName: MealName | null; menu: string } {
  const mealName = MEAL_NAMES.find((name) => item.startsWith(name + SEPARATOR)) ?? null;
  return { mealName, menu: mealName ? item.slice(mealName.length + SEPARATOR.length) : item };
}

/** The first few distinct `menus`, whatever their case. Pass the newest first. */
export function selectRecentMenus(menus: readonly string[]): string[] {
  const keys = menus.map((menu) => menu.toLowerCase());
  return menus
    .filter((menu, index) => keys.indexOf(menu.toLowerCase()) === index)
    .slice(0, MAX_RECENT_MENU_COUNT);
}
