import * as v from "valibot";
import { allergiesSchema, childNameSchema, getNameKey, phoneSchema } from "./inputs";
import { filterBySearch } from "./search";

test.each([
  ["  Amara \t Okoye\n", "Amara Okoye"],
  ["Zoe\u0308", "Zoë"],
  ["\uFEFFBen\u00A0Ito\u200B", "Ben Ito"],
  ["=SUM(1,1)", "=SUM(1,1)"],
])("the name %j is stored as %j", (text, expected) => {
  expect(v.parse(childNameSchema, text)).toBe(expected);
});

test.each([
  ["blank", " \u200B ", "Enter the child’s name."],
  ["too long", "a".repeat(81), "Use at most 80 characters."],
])("a name that is %s is refused", (_, text, expected) => {
  expect(() => v.parse(childNameSchema, text)).toThrow(expected);
});

test.each([
  ["020 7946 0123", "020 7946 0123"],
  ["+1 (202) 555-0101", "+1 (202) 555-0101"],
  ["(+44) 20 7946 0123", "(+44) 20 7946 0123"],
  ["202.555.0101 ext. 12", "202.555.0101 ext. 12"],
  ["０９０ー１２３４ー５６７８", "090-1234-5678"],
  ["\u202A+44 20 7946 0123\u202C", "+44 20 7946 0123"],
  ["  ", null],
  [null, null],
])("the phone number %j is stored as %j", (text, expected) => {
  expect(v.parse(phoneSchema, text)).toBe(expected);
});

test.each(["555", "call mum", "020 7946 0123 / 020 7946 0124", "20+79460123"])(
  "the phone number %j is refused",
  (text) => {
    expect(() => v.parse(phoneSchema, text)).toThrow("Enter one phone number");
  },
);

test("a name key ignores letter case, spacing and the style of apostrophe", () => {
  expect(getNameKey(" SEAN  O’Neil")).toBe(getNameKey("Sean O'Neil"));
});

test.each([
  ["zoe", ["Zoë Brandt"]],
  ["ito BEN", ["Ben Ito"]],
  [" ", ["Zoë Brandt", "Ben Ito"]],
  [".*", []],
])("searching for %j finds %j", (query, expected) => {
  expect(filterBySearch(["Zoë Brandt", "Ben Ito"], query, (name) => name)).toEqual(expected);
});

test.each([
  ["None", ""],
  ["n/a", ""],
  ["Nil known", ""],
  ["None that we know of", ""],
  ["No nuts", "No nuts"],
])("the allergies %j are stored as %j", (text, expected) => {
  expect(v.parse(allergiesSchema, text)).toBe(expected);
});
