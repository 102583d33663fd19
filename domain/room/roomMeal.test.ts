import { formatMealItem, parseMealItem, selectRecentMenus, suggestMealName } from "./roomMeal";

test.each([
  ["08:15", "Breakfast"],
  ["10:00", "Snack"],
  ["11:00", "Lunch"],
  ["15:30", "Snack"],
  ["17:30", "Supper"],
])("at %s the suggested meal is %s", (time, expected) => {
  expect(suggestMealName(time)).toBe(expected);
});

test("a meal item parses back to its name and menu", () => {
  expect(parseMealItem(formatMealItem("Lunch", "Stew · bread"))).toEqual({
    mealName: "Lunch",
    menu: "Stew · bread",
  });
});

test("an item with no meal name is all menu", () => {
  expect(parseMealItem("Bottle, 120 ml")).toEqual({ mealName: null, menu: "Bottle, 120 ml" });
});

test("a menu is offered once, in its newest spelling", () => {
  expect(selectRecentMenus(["Lentil stew", "Pasta", "lentil stew"])).toEqual(["Lentil stew", "Pasta"]);
});
