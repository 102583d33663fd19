import { once } from "node:events";
import { rmSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import waitOn from "wait-on";
import { runMidnightJob } from "../../backend/src/attendance/midnightJob";
import { getFacilityReference } from "../../backend/src/firestore";
import { MINUTE_MS } from "../../domain/time/zonedTime";
import { OFFLINE_EXPO_ENV } from "../../scripts/expoEnvironment";
import { connectAdminToEmulators } from "../emulatorAdmin";
import { LOOPBACK_HOST, WEB_PORT } from "../emulatorSettings";
import { DEMO_FACILITY_CODE, DEMO_PASSWORD, DEMO_STAFF } from "../seed/demoPeople";
import { seedDemoFacility } from "../seed/seedDemoFacility";
import { DATA_DIRECTORY, startEmulators } from "./emulators";
import { requireFreePorts, SetupError } from "./prerequisites";
import { runSupervised, startProcess } from "./supervisor";

const EXPO_START_TIMEOUT_MS = 120_000;

function printWelcome(isRestored: boolean, lanHost: string | undefined): void {
  const logins = DEMO_STAFF.map(
    ({ loginId, displayName, role, classIds }) =>
      `    ${loginId.padEnd(8)} ${displayName} (${role === "admin" ? "admin" : classIds.join(", ")})`,
  );
  const lines = [
    `\nPlumlet is running at http://${LOOPBACK_HOST}:${WEB_PORT}`,
    lanHost && `In Expo Go, open exp://${lanHost}:${WEB_PORT}`,
    `\n  Facility code  ${DEMO_FACILITY_CODE}`,
    `  Password       ${DEMO_PASSWORD}`,
    "  Login IDs",
    ...logins,
    "\nAct as a parent with `npm run parent`. Ctrl-C saves the data and stops everything.",
    isRestored && "This is your saved data. For a fresh morning, run `npm run dev -- --reset`.",
  ];
  console.log(`${lines.filter(Boolean).join("\n")}\n`);
}

runSupervised(async () => {
  const { reset, lan: lanHost } = parseArgs({
    options: { reset: { type: "boolean" }, lan: { type: "string" } },
  }).values;
  await requireFreePorts([WEB_PORT]);
  if (reset) rmSync(DATA_DIRECTORY, { recursive: true, force: true });

  await startEmulators({
    exportDirectory: path.join(DATA_DIRECTORY, "emulators"),
    isOpenToNetwork: !!lanHost,
    watchesSource: true,
  });
  const expo = startProcess(
    "expo",
    ["start", "--port", String(WEB_PORT), lanHost ? "--lan" : "--localhost"],
    {
      cwd: "dev",
      // Expo listens on "localhost", which must resolve to the IPv4 address that is printed.
      env: {
        ...OFFLINE_EXPO_ENV,
        NODE_OPTIONS: "--dns-result-order=ipv4first",
        // Metro serves no separate chunk for a file outside its root, which here is dev/.
        EXPO_NO_METRO_LAZY: "1",
        EXPO_PUBLIC_EMULATOR_HOST: lanHost ?? LOOPBACK_HOST,
      },
    },
  );
  const expoExit = once(expo, "exit");

  connectAdminToEmulators();
  const isRestored = (await getFacilityReference(DEMO_FACILITY_CODE).get()).exists;
  if (!isRestored) await seedDemoFacility(new Date());

  // The emulators ignore scheduled functions.
  await runMidnightJob(new Date());
  setInterval(() => runMidnightJob(new Date()), MINUTE_MS);

  await waitOn({ resources: [`tcp:${LOOPBACK_HOST}:${WEB_PORT}`], timeout: EXPO_START_TIMEOUT_MS });
  printWelcome(isRestored, lanHost);
  await expoExit;
  throw new SetupError("Expo stopped unexpectedly.");
});
