import * as v from "valibot";
import { defineOperation } from "../operation";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const passwordSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
  v.check(
    (password) => password.trim().length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
);

export const newPasswordFormSchema = v.pipe(
  v.object({ password: passwordSchema, confirmation: v.string() }),
  v.forward(
    v.check(({ password, confirmation }) => password === confirmation, "The two passwords do not match."),
    ["confirmation"],
  ),
);

export const changePasswordFormSchema = v.intersect([
  newPasswordFormSchema,
  v.pipe(
    v.object({
      currentPassword: v.pipe(v.string(), v.nonEmpty("Enter your current password.")),
      password: v.string(),
    }),
    v.forward(
      v.check(
        ({ currentPassword, password }) => password !== currentPassword,
        "Choose a password that differs from your current one.",
      ),
      ["password"],
    ),
  ),
]);

export const replaceIssuedPasswordOperation = defineOperation(
  "office",
  "replaceIssuedPassword",
  v.object({ password: passwordSchema }),
  v.null(),
);

export const revokeEarlierSignInsOperation = defineOperation(
  "office",
  "revokeEarlierSignIns",
  v.object({}),
  v.null(),
);

/** 32 characters, so that a random byte maps to one without bias. It omits the look-alikes 0, 1, l and o. */
const TEMPORARY_PASSWORD_ALPHABET = "abcdefghijkmnpqrstuvwxyz23456789";
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;

/** Returns 60 random bits in a form that can be read aloud, such as `k7mq-x2ab-9tfe`. */
export function generateTemporaryPassword(getRandomBytes: (byteCount: number) => Uint8Array): string {
  const getCharacter = (byte: number) =>
    TEMPORARY_PASSWORD_ALPHABET[byte % TEMPORARY_PASSWORD_ALPHABET.length];
  const generateGroup = () => Array.from(getRandomBytes(GROUP_LENGTH), getCharacter).join("");
  return Array.from({ length: GROUP_COUNT }, generateGroup).join("-");
}
