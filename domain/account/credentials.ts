import * as v from "valibot";

export function defineIdentifier(emptyMessage: string) {
  return v.pipe(v.string(), v.normalize("NFKC"), v.trim(), v.toLowerCase(), v.nonEmpty(emptyMessage));
}

export const credentialsSchema = v.object({
  facilityCode: defineIdentifier("Enter your facility code."),
  loginId: defineIdentifier("Enter your login ID."),
  password: v.pipe(v.string(), v.nonEmpty("Enter your password.")),
});
export type Credentials = v.InferOutput<typeof credentialsSchema>;

/** Firebase Auth identifies accounts by e-mail address. The reserved `.invalid` domain never receives mail. */
export function getLoginEmail(facilityCode: string, loginId: string): string {
  return `${loginId}@${facilityCode}.invalid`;
}

export const identitySchema = v.object({ facilityId: v.string(), uid: v.string() });
export type Identity = v.InferOutput<typeof identitySchema>;
