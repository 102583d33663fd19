import { buildMeal } from "../../test/builders/book";
import {
  describeRepeatedMeal,
  formatMealItem,
  isMealLogged,
  parseMealItem,
  selectRecentMenus,
  suggestMealName,
} from "./roomMeal";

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

const buildMeals = (...items) => items.map((item) => buildMeal({ item }));

test.each([
  ["Lunch · Pasta", true],
  ["lunch, pasta", true],
  ["Lunch", true],
  ["Lunchbox apple", false],
  ["Breakfast · Toast", false],
])("after %j, lunch being logged is %s", (item, expected) => {
  expect(isMealLogged(buildMeals(item), "Lunch")).toBe(expected);
});

test.each([
  [["Lunch · Pasta", "Lunch · Stew"], "Lunch is logged more than once."],
  [["Snack · Apple", "Lunch · Pasta", "Snack · Pear"], null],
  [["Bottle", "Bottle"], null],
])("the warning for %j is %j", (items, expected) => {
  expect(describeRepeatedMeal(buildMeals(...items))).toBe(expected);
});
