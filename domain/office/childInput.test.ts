import * as v from "valibot";
import { buildChild, buildGuardian } from "../../test/builders/office";
import { buildChildValues, pickChangedValues } from "./childForm";
import { childInputSchema, findChildDateProblem } from "./childInput";

const TODAY = "2027-01-07";

function parseTimes(expectedIn, expectedOut) {
  return v.parse(childInputSchema.entries.schedule, [{ weekday: 1, expectedIn, expectedOut }])[0];
}

test("typed schedule times are normalised", () => {
  expect(parseTimes("830", "5 pm")).toEqual({ weekday: 1, expectedIn: "08:30", expectedOut: "17:00" });
});

test("blank schedule times are stored as null", () => {
  expect(parseTimes("", " ")).toEqual({ weekday: 1, expectedIn: null, expectedOut: null });
});

test("a pick-up at 5:00 after an arrival at 8:30 is refused with a hint about the 24-hour clock", () => {
  expect(() => parseTimes("8:30", "5:00")).toThrow("24-hour clock");
});

test("a schedule time that cannot be read is refused", () => {
  expect(() => parseTimes("soon", "")).toThrow("Enter a time");
});

test.each([
  [{ birthDate: "2027-01-08" }, "birthDate"],
  [{ birthDate: "0023-04-15" }, "birthDate"],
  [{ birthDate: "2023-04-15", startDate: "2023-01-01" }, "startDate"],
  [{ startDate: "2027-02-01", leaveDate: "2027-01-31" }, "leaveDate"],
  [{ birthDate: TODAY, startDate: TODAY, leaveDate: TODAY }, undefined],
])("the dates %j have a problem in %s", (dates, expected) => {
  expect(findChildDateProblem(dates, TODAY)?.field).toBe(expected);
});

test("an unedited form parses back to the stored child", () => {
  const child = buildChild({ collectors: [{ name: "Nana", relation: "", phone: null }] });
  const input = v.parse(childInputSchema, buildChildValues(child, []));
  expect({ ...child, guardians: [] }).toMatchObject(input);
});

test("no form is built while one of the child's guardians is missing", () => {
  expect(buildChildValues(buildChild({ guardianIds: ["ada", "bo"] }), [buildGuardian()])).toBeNull();
});

test("only edited fields are picked for saving", () => {
  const values = buildChildValues(buildChild(), []);
  expect(pickChangedValues(values, { ...structuredClone(values), allergies: "egg" })).toEqual({
    allergies: "egg",
  });
});
