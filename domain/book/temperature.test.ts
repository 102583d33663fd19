import * as v from "valibot";
import { defineTypedTemperature, formatTemperature } from "./temperature";

function getErrorMessage(text, unit) {
  return v.safeParse(defineTypedTemperature(unit), text).issues?.[0].message;
}

test.each([
  ["37,5", 37.5],
  ["37.5", 37.5],
  [" 37.5 °C ", 37.5],
  ["３７．５℃", 37.5],
  ["37", 37],
  ["", null],
  ["  ", null],
])("%j typed at a Celsius facility is stored as %s", (text, expected) => {
  expect(v.parse(defineTypedTemperature("celsius"), text)).toBe(expected);
});

test.each(["375", "3.75", "-37", "warm", "37.5.1"])("%j is refused", (text) => {
  expect(getErrorMessage(text, "celsius")).toBe("Enter a body temperature in °C, such as 36.8.");
});

test.each([
  ["98.6", "celsius", "98.6 looks like °F. Enter a body temperature in °C, such as 36.8."],
  ["37", "fahrenheit", "37 looks like °C. Enter a body temperature in °F, such as 98.2."],
])("%s at a %s facility is refused, naming the unit", (text, unit, expected) => {
  expect(getErrorMessage(text, unit)).toBe(expected);
});

test("Fahrenheit is stored in Celsius", () => {
  expect(v.parse(defineTypedTemperature("fahrenheit"), "98.6")).toBe(37);
});

test("every tenth of a Fahrenheit degree reads back as it was typed", () => {
  for (let tenths = 860; tenths <= 1130; tenths += 1) {
    const text = (tenths / 10).toFixed(1);
    expect(formatTemperature(v.parse(defineTypedTemperature("fahrenheit"), text), "fahrenheit")).toBe(
      `${text} °F`,
    );
  }
});
