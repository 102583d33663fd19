import { WEB_PORT } from "../../dev/emulatorSettings";
import { startEmulators } from "../../dev/run/emulators";
import { requireFreePorts } from "../../dev/run/prerequisites";
import { runCommand, runSupervised } from "../../dev/run/supervisor";
import { findChromium } from "./chromium";
import { exportDevWebApp, serveDirectory } from "./webBuild";

// Usage: runWithServices.ts [--web] COMMAND [ARGUMENT...]
// Runs the command against empty emulators. With --web, an optimised build of the dev entry is served too.
runSupervised(async () => {
  const needsWeb = process.argv[2] === "--web";
  const [command, ...args] = process.argv.slice(needsWeb ? 3 : 2);
  if (needsWeb) {
    findChromium();
    await requireFreePorts([WEB_PORT]);
  }
  await Promise.all([startEmulators(), needsWeb && exportDevWebApp().then(() => serveDirectory("dev/dist"))]);
  await runCommand(command, args);
});
