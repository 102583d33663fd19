import { randomBytes } from "node:crypto";
import { initializeApp } from "firebase-admin/app";
import { createFacility, resetAdminPassword } from "../backend/src/office/facility";
import { generateTemporaryPassword } from "../domain/account/password";
import { parseFacilityArguments, USAGE } from "./facilityArguments";

async function runCommand(args: string[]): Promise<string> {
  if (args.includes("--help")) return USAGE;
  const options = parseFacilityArguments(args, process.env);
  const { project, code, "admin-login": loginId } = options;
  const password = generateTemporaryPassword(randomBytes);
  // The Admin SDK otherwise probes the Compute Engine metadata server, even on the emulators.
  if (process.env.FIRESTORE_EMULATOR_HOST) process.env.METADATA_SERVER_DETECTION = "none";
  initializeApp({ projectId: project });

  if (options["reset-password"]) {
    await resetAdminPassword(code, loginId, password);
  } else {
    const { name, timezone, "temperature-unit": temperatureUnit, "admin-name": displayName } = options;
    await createFacility(
      { code, name, timezone, temperatureUnit },
      { loginId, displayName, password },
      new Date(),
    );
  }
  return [
    options["reset-password"]
      ? `Reset the password in project ${project}.`
      : `Created the facility in project ${project}. It opens Monday to Friday; change that in Office > Calendar.`,
    `Facility code: ${code}`,
    `Login ID: ${loginId}`,
    `Temporary password: ${password}`,
    "The password is shown only once and must be changed at first sign-in.",
  ].join("\n");
}

runCommand(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
