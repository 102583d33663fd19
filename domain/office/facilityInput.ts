import * as v from "valibot";
import { defineIdentifier } from "../account/credentials";
import { isValidTimezone } from "../time/zonedTime";
import { facilitySchema } from "./facility";
import { classNameSchema, defineName } from "./inputs";

/** Intl also accepts offsets and abbreviations, which Hermes rejects and which ignore daylight saving. */
const TIMEZONE_NAME_PATTERN = /^(UTC|[A-Z][a-z]+(\/[A-Z][\w+-]*)+)$/;

/** The code is a DNS label, because it becomes the domain of every login address. */
export const facilityCodeSchema = v.pipe(
  defineIdentifier("Enter a facility code."),
  v.maxLength(40, "Use at most 40 characters."),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "Use letters a to z, digits and single hyphens, such as maple-lane."),
);

export const facilityInputSchema = v.object({
  name: defineName("Enter the facility’s name."),
  timezone: v.pipe(
    v.string(),
    v.check(
      (timezone) => TIMEZONE_NAME_PATTERN.test(timezone) && isValidTimezone(timezone),
      "Choose a time zone such as Europe/London.",
    ),
  ),
  temperatureUnit: v.picklist(
    facilitySchema.entries.temperatureUnit.options,
    "Choose celsius or fahrenheit.",
  ),
});
export type FacilityInput = v.InferOutput<typeof facilityInputSchema>;

export const SLEEP_CHECK_INTERVALS_MINUTES = [5, 10, 15, 20, 30];

export const classInputSchema = v.object({
  name: classNameSchema,
  sleepCheckMinutes: v.nullable(v.picklist(SLEEP_CHECK_INTERVALS_MINUTES, "Choose one of the intervals.")),
});
