import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { connectAdminToEmulators } from "../../dev/emulatorAdmin";
import { PROJECT_ID } from "../../dev/emulatorSettings";
import { findZoneAtHour } from "../../dev/seed/morningZone";

/** Runs `npm run facility:create` against the emulators, with "maria" as the admin. */
export function runFacilityCommand(facilityCode = `test-${randomUUID().slice(0, 8)}`, ...extraArguments) {
  // This sets the emulator variables. Jest copies `process.env`, so the child gets them only through `env`.
  connectAdminToEmulators();
  const options = [
    `--project=${PROJECT_ID}`,
    `--code=${facilityCode}`,
    "--name=Orchard House",
    `--timezone=${findZoneAtHour(10, new Date())}`,
    "--admin-login=maria",
    "--admin-name=Maria Santos",
    ...extraArguments,
  ];
  const { status, stdout, stderr } = spawnSync("npm", ["run", "-s", "facility:create", "--", ...options], {
    encoding: "utf8",
    env: process.env,
  });
  const password = /Temporary password: (\S+)/.exec(stdout)?.[1];
  return { status, stderr, credentials: { facilityCode, loginId: "maria", password } };
}
