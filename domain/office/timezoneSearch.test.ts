import { rawTimeZones } from "@vvo/tzdb";
import { IANAZone } from "luxon";
import * as v from "valibot";
import { isValidTimezone } from "../time/zonedTime";
import { facilityInputSchema } from "./facilityInput";
import { searchTimezones } from "./timezoneSearch";

const timezoneSchema = facilityInputSchema.entries.timezone;

afterEach(() => jest.restoreAllMocks());

test.each([
  ["new york", "America/New_York"],
  ["sao paulo", "America/Sao_Paulo"],
  ["Nepal", "Asia/Kathmandu"],
  ["india", "Asia/Kolkata"],
  ["Europe/Berlin", "Europe/Berlin"],
])("searching for %j offers %s first", (query, expected) => {
  expect(searchTimezones(query)[0].timezone).toBe(expected);
});

test("a platform that lacks a zone's current name is offered its older one", () => {
  jest.spyOn(IANAZone, "isValidZone").mockImplementation((zone) => zone !== "Asia/Kolkata");
  expect(searchTimezones("mumbai")[0].timezone).toBe("Asia/Calcutta");
});

test("the server accepts every zone that the search can offer", () => {
  const timezones = rawTimeZones.map(({ name }) => name).filter(isValidTimezone);
  expect(timezones.filter((timezone) => !v.is(timezoneSchema, timezone))).toEqual([]);
});

test.each(["EST", "+05:00", "asia/tokyo", "Mars/Olympus", ""])("the time zone %j is refused", (timezone) => {
  expect(v.is(timezoneSchema, timezone)).toBe(false);
});
