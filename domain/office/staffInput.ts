import * as v from "valibot";
import { defineIdentifier } from "../account/credentials";
import { idSchema } from "../schemas";
import { defineName, OFFICE_LIMITS } from "./inputs";
import { staffUserSchema } from "./staff";

export const staffProfileSchema = v.object({
  displayName: defineName("Enter their name."),
  role: staffUserSchema.entries.role,
  classIds: v.pipe(v.array(idSchema), v.maxLength(OFFICE_LIMITS.classCount)),
});

export const newStaffSchema = v.object({
  ...staffProfileSchema.entries,
  loginId: v.pipe(
    defineIdentifier("Enter a login ID."),
    v.maxLength(32, "Use at most 32 characters."),
    v.regex(
      /^[a-z0-9]+([._-][a-z0-9]+)*$/,
      "Use letters a to z and digits, with no spaces, such as noor or noor.h.",
    ),
  ),
});
