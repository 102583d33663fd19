import { randomBytes } from "node:crypto";
import * as v from "valibot";
import { changePasswordFormSchema, generateTemporaryPassword, passwordSchema } from "./password";

test.each([
  ["is too short", { password: "short", confirmation: "short" }, "password"],
  ["is only spaces", { password: " ".repeat(9), confirmation: " ".repeat(9) }, "password"],
  ["equals the current one", { password: "old password", confirmation: "old password" }, "password"],
  ["is mistyped the second time", { password: "new password", confirmation: "new pasword" }, "confirmation"],
])("a new password that %s is refused beside its field", (_, fields, expected) => {
  const { issues } = v.safeParse(changePasswordFormSchema, { currentPassword: "old password", ...fields });
  expect(issues.map(v.getDotPath)).toEqual([expected]);
});

test("a password is never trimmed", () => {
  expect(v.parse(passwordSchema, " plum tree shade ")).toBe(" plum tree shade ");
});

test("a temporary password is three groups without look-alike characters", () => {
  expect(generateTemporaryPassword(randomBytes)).toMatch(/^[a-kmnp-z2-9]{4}(-[a-kmnp-z2-9]{4}){2}$/);
});
