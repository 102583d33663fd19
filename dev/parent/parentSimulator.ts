import waitOn from "wait-on";
import { EMULATOR_PORTS, LOOPBACK_HOST } from "../emulatorSettings";
import { runParentCommand, USAGE } from "./runParentCommand";

const CONNECT_TIMEOUT_MS = 3_000;

async function runSimulator(args: string[]): Promise<string> {
  if (args.length === 0 || args.includes("--help")) return USAGE;
  // Without the emulators, the Admin SDK would retry for minutes.
  await waitOn({
    resources: [`tcp:${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`],
    timeout: CONNECT_TIMEOUT_MS,
  }).catch(() => {
    throw new Error("The emulators are not running: start `npm run dev` first.");
  });
  return runParentCommand(args);
}

runSimulator(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exit(1);
});
