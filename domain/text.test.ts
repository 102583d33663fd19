import { formatCount, getExcerpt, getInitials } from "./text";

test.each([
  ["Amara Okoye", "AO"],
  ["  maria de la cruz ", "MC"],
  ["Noor", "N"],
  ["𠮷田 花子", "𠮷花"],
])("the initials of %s are %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [0, "0 children"],
  [1, "1 child"],
  [2, "2 children"],
])("a count of %i reads %s", (count, expected) => {
  expect(formatCount(count, "child", "children")).toBe(expected);
});

test.each([
  ["Nap\n\nover", "Nap over"],
  ["Bottles🍼🍼🍼", "Bottles🍼…"],
])("the excerpt of %j is %j", (text, expected) => {
  expect(getExcerpt(text, 9)).toBe(expected);
});
