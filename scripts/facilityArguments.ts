import { parseArgs } from "node:util";
import * as v from "valibot";
import { facilityCodeSchema, facilityInputSchema } from "../domain/office/facilityInput";
import { newStaffSchema } from "../domain/office/staffInput";

export const USAGE = `Create a facility and its first admin:
  npm run facility:create -- --project PROJECT_ID --code maple-lane --name "Maple Lane Daycare" \\
    --timezone Europe/London --admin-login maria --admin-name "Maria Santos" [--temperature-unit fahrenheit]

Issue a new password to an admin who is locked out:
  npm run facility:create -- --project PROJECT_ID --code maple-lane --admin-login maria --reset-password

A real project needs application default credentials. For the emulators, set FIRESTORE_EMULATOR_HOST and
FIREBASE_AUTH_EMULATOR_HOST. --project defaults to GOOGLE_CLOUD_PROJECT or GCLOUD_PROJECT.`;

const OPTIONS = {
  project: { type: "string" },
  code: { type: "string" },
  name: { type: "string" },
  timezone: { type: "string" },
  "temperature-unit": { type: "string", default: "celsius" },
  "admin-login": { type: "string" },
  "admin-name": { type: "string" },
  "reset-password": { type: "boolean", default: false },
} as const;

const MISSING_OPTION_MESSAGE = "This option is required.";

const commonEntries = {
  project: v.string(MISSING_OPTION_MESSAGE),
  code: facilityCodeSchema,
  "admin-login": newStaffSchema.entries.loginId,
};

const argumentsSchema = v.variant("reset-password", [
  v.object({ ...commonEntries, "reset-password": v.literal(true) }, MISSING_OPTION_MESSAGE),
  v.object(
    {
      ...commonEntries,
      "reset-password": v.literal(false),
      name: facilityInputSchema.entries.name,
      timezone: facilityInputSchema.entries.timezone,
      "temperature-unit": facilityInputSchema.entries.temperatureUnit,
      "admin-name": newStaffSchema.entries.displayName,
    },
    MISSING_OPTION_MESSAGE,
  ),
]);

type Environment = Record<string, string | undefined>;

/** With only one variable set, half of the facility would be written to a real project. */
function assertConsistentTarget(projectId: string, environment: Environment): void {
  const hosts = [environment.FIRESTORE_EMULATOR_HOST, environment.FIREBASE_AUTH_EMULATOR_HOST];
  const expectsEmulators = hosts.some(Boolean) || projectId.startsWith("demo-");
  if (expectsEmulators && !hosts.every(Boolean))
    throw new Error(
      "To use the emulators, set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST.",
    );
}

export function parseFacilityArguments(args: string[], environment: Environment) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const project = values.project ?? environment.GOOGLE_CLOUD_PROJECT ?? environment.GCLOUD_PROJECT;
  const parsed = v.safeParse(argumentsSchema, { ...values, project }, { abortPipeEarly: true });
  if (!parsed.success) {
    const problems = parsed.issues.map((issue) => `--${v.getDotPath(issue)}: ${issue.message}`);
    throw new Error([...problems, "", USAGE].join("\n"));
  }
  assertConsistentTarget(parsed.output.project, environment);
  return parsed.output;
}
