import { parseFacilityArguments } from "./facilityArguments";

const OPTIONS = {
  project: "plumlet-live",
  code: " Maple-Lane ",
  name: "Maple Lane Daycare",
  timezone: "Europe/London",
  "admin-login": "MARIA",
  "admin-name": "Maria Santos",
};

function parseOptions(overrides, environment = {}) {
  const entries = Object.entries({ ...OPTIONS, ...overrides }).filter(([, value]) => value !== undefined);
  return parseFacilityArguments(
    entries.map(([name, value]) => `--${name}=${value}`),
    environment,
  );
}

test("the code and login ID are normalised as they are at sign-in", () => {
  expect(parseOptions({})).toMatchObject({ code: "maple-lane", "admin-login": "maria" });
});

test("the project defaults to GCLOUD_PROJECT", () => {
  expect(parseOptions({ project: undefined }, { GCLOUD_PROJECT: "other" }).project).toBe("other");
});

test.each([
  [{ name: undefined }, "--name: This option is required."],
  [{ project: undefined }, "--project: This option is required."],
  [{ code: "maple lane" }, "--code: Use letters"],
  [{ timezone: "London" }, "--timezone: Choose a time zone"],
  [{ "temperature-unit": "kelvin" }, "--temperature-unit: Choose celsius or fahrenheit."],
])("%p is refused, naming the option", (overrides, expected) => {
  expect(() => parseOptions(overrides)).toThrow(expected);
});

test("one emulator variable without the other is refused", () => {
  expect(() => parseOptions({}, { FIRESTORE_EMULATOR_HOST: "127.0.0.1:8080" })).toThrow("set both");
});

test("a demo project without the emulator variables is refused", () => {
  expect(() => parseOptions({ project: "demo-plumlet" })).toThrow("set both");
});
