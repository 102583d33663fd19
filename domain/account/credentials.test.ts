import * as v from "valibot";
import { credentialsSchema, getLoginEmail } from "./credentials";

test("spaces and capitals in the facility code and login ID give the same address", () => {
  const { facilityCode, loginId } = v.parse(credentialsSchema, {
    facilityCode: " Maple-Lane ",
    loginId: "NOOR ",
    password: "x",
  });
  expect(getLoginEmail(facilityCode, loginId)).toBe("noor@maple-lane.invalid");
});

test("the password is kept exactly as typed", () => {
  expect(v.parse(credentialsSchema, { facilityCode: "a", loginId: "b", password: " Pass " }).password).toBe(
    " Pass ",
  );
});
