import { IANAZone } from "luxon";
import { getDateInZone, getDayEndInZone, getInstantInZone, getTimeInZone } from "./zonedTime";

afterEach(() => jest.restoreAllMocks());

test("an instant is filed under the facility's date and time", () => {
  const instant = new Date("2027-01-08T01:30:00Z");
  expect(getDateInZone(instant, "America/Los_Angeles")).toBe("2027-01-07");
  expect(getTimeInZone(instant, "America/Los_Angeles")).toBe("17:30");
});

test.each([
  ["Europe/Kyiv", "03:30"],
  ["Asia/Kolkata", "07:00"],
])("%s works on a device that knows only its former name", (timezone, expected) => {
  jest.spyOn(IANAZone, "isValidZone").mockImplementation((name) => name !== timezone);
  expect(getTimeInZone(new Date("2027-01-08T01:30:00Z"), timezone)).toBe(expected);
});

test("a time that occurs twice resolves to its first occurrence", () => {
  expect(getInstantInZone("2026-11-01", "01:30", "America/Chicago")).toEqual(
    new Date("2026-11-01T06:30:00Z"),
  );
});

test.each([
  ["2027-09-04", "America/Santiago", "2027-09-05T04:00:00Z"],
  ["2027-01-08", "Asia/Kathmandu", "2027-01-08T18:15:00Z"],
])("%s in %s ends at %s", (date, timezone, expected) => {
  expect(getDayEndInZone(date, timezone)).toEqual(new Date(expected));
});

test("the system zone gives the device's own date", () => {
  expect(getDateInZone(new Date(2027, 1, 15, 23, 30), "system")).toBe("2027-02-15");
});
