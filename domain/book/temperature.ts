import * as v from "valibot";
import type { Facility } from "../office/facility";

export type TemperatureUnit = Facility["temperatureUnit"];

export const TEMPERATURE_SYMBOLS: Record<TemperatureUnit, string> = { celsius: "°C", fahrenheit: "°F" };

const NORMAL_CELSIUS = 36.8;
const TYPED_TEMPERATURE_PATTERN = /^(\d+(?:[.,]\d*)?)\s*[°o]?\s*[cf]?$/;

/** A body temperature, as it is stored. */
export const celsiusSchema = v.pipe(v.number(), v.minValue(30), v.maxValue(45));

/** Two decimals of °C are enough for any tenth of a °F to read back as it was typed. */
function convertToCelsius(degrees: number, unit: TemperatureUnit): number {
  return Math.round((unit === "celsius" ? degrees : (degrees - 32) / 1.8) * 100) / 100;
}

/** "36.8", in `unit`. */
export function formatDegrees(celsius: number, unit: TemperatureUnit): string {
  const degrees = unit === "celsius" ? celsius : celsius * 1.8 + 32;
  return (Math.round(degrees * 10) / 10).toFixed(1);
}

/** "36.8 °C" or "98.2 °F". */
export function formatTemperature(celsius: number, unit: TemperatureUnit): string {
  return `${formatDegrees(celsius, unit)} ${TEMPERATURE_SYMBOLS[unit]}`;
}

function describeInvalidDegrees(degrees: number, unit: TemperatureUnit): string {
  const otherUnit = unit === "celsius" ? "fahrenheit" : "celsius";
  const request = `Enter a body temperature in ${TEMPERATURE_SYMBOLS[unit]}, such as ${formatDegrees(NORMAL_CELSIUS, unit)}.`;
  return v.is(celsiusSchema, convertToCelsius(degrees, otherUnit))
    ? `${degrees} looks like ${TEMPERATURE_SYMBOLS[otherUnit]}. ${request}`
    : request;
}

/** Parses text typed in `unit` to °C. Blank text parses to null. */
export function defineTypedTemperature(unit: TemperatureUnit) {
  return v.pipe(
    v.string(),
    v.normalize("NFKC"),
    v.trim(),
    v.toLowerCase(),
    v.rawTransform(({ dataset: { value: text }, addIssue, NEVER }) => {
      if (text === "") return null;
      const degrees = Number(TYPED_TEMPERATURE_PATTERN.exec(text)?.[1]?.replace(",", "."));
      const celsius = convertToCelsius(degrees, unit);
      if (v.is(celsiusSchema, celsius)) return celsius;
      addIssue({ message: describeInvalidDegrees(degrees, unit) });
      return NEVER;
    }),
  );
}
