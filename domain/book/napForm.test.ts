import * as v from "valibot";
import { napFormSchema } from "./napForm";

const parseStart = (start) => v.parse(napFormSchema, { start, end: " " });

test.each([
  ["830", "08:30"],
  ["1:15 pm", "13:15"],
  ["1:15 am", "01:15"],
  ["01:15", "01:15"],
])("a nap typed as starting at %j starts at %s", (text, expected) => {
  expect(parseStart(text)).toEqual({ start: expected, end: null });
});

test.each(["1", "115", "5:30"])("a start of %j is refused as ambiguous", (text) => {
  expect(() => parseStart(text)).toThrow("Add am or pm");
});
