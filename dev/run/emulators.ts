import { existsSync, mkdirSync, writeFileSync, createWriteStream } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { context } from "esbuild";
import firebaseConfig from "../../firebase.dev.json";
import { EMULATOR_PORTS, PROJECT_ID } from "../emulatorSettings";
import { requireCommand, requireFreePorts, SetupError } from "./prerequisites";
import { startProcess } from "./supervisor";

export const DATA_DIRECTORY = path.resolve("dev/.data");
const LOG_PATH = path.join(DATA_DIRECTORY, "emulators.log");
const CLI_CONFIG_DIRECTORY = path.join(DATA_DIRECTORY, "config");
const LAN_CONFIG_PATH = "firebase.lan.json";

interface EmulatorOptions {
  /** Data is imported from this directory at start and exported to it on exit. */
  exportDirectory?: string;
  /** Listen on every interface, so that a phone on the same network can connect. */
  isOpenToNetwork?: boolean;
  watchesSource?: boolean;
}

/** A config store of its own, with a fresh message of the day, keeps the CLI off the network and away from real credentials. */
function prepareCliEnvironment(): NodeJS.ProcessEnv {
  const storeDirectory = path.join(CLI_CONFIG_DIRECTORY, "configstore");
  mkdirSync(storeDirectory, { recursive: true });
  writeFileSync(
    path.join(storeDirectory, "firebase-tools.json"),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return {
    ...process.env,
    XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY,
    NO_UPDATE_NOTIFIER: "1",
    METADATA_SERVER_DETECTION: "none",
    FUNCTIONS_DISCOVERY_TIMEOUT: "60",
  };
}

function writeLanConfig(): string {
  const openEmulators = Object.entries(EMULATOR_PORTS).map(([name, port]) => [
    name,
    { host: "0.0.0.0", port },
  ]);
  writeFileSync(
    LAN_CONFIG_PATH,
    JSON.stringify({
      ...firebaseConfig,
      emulators: { ...firebaseConfig.emulators, ...Object.fromEntries(openEmulators) },
    }),
  );
  return LAN_CONFIG_PATH;
}

async function buildFunctions(watchesSource: boolean): Promise<void> {
  const builder = await context({
    entryPoints: ["dev/functions/index.ts"],
    outfile: "dev/functions/lib/index.js",
    bundle: true,
    platform: "node",
    packages: "external",
  });
  await builder.rebuild();
  await (watchesSource ? builder.watch() : builder.dispose());
}

/** Starts the Auth, Firestore and Functions emulators, and resolves once they accept requests. */
export async function startEmulators({
  exportDirectory,
  isOpenToNetwork = false,
  watchesSource = false,
}: EmulatorOptions = {}): Promise<void> {
  const env = prepareCliEnvironment();
  requireCommand("java", "-version", "Java is missing: install a JDK (17 or later) and try again.");
  requireCommand(
    "firebase",
    "--version",
    "The Firebase CLI is missing: run `npm install --global firebase-tools@14` and try again.",
    env,
  );
  await requireFreePorts([...Object.values(EMULATOR_PORTS), firebaseConfig.emulators.hub.port]);
  await buildFunctions(watchesSource);

  const configPath = isOpenToNetwork ? writeLanConfig() : "firebase.dev.json";
  const args = [
    "emulators:start",
    "--config",
    configPath,
    "--only",
    "auth,firestore,functions",
    "--project",
    PROJECT_ID,
  ];
  if (exportDirectory) args.push("--export-on-exit", exportDirectory);
  if (exportDirectory && existsSync(exportDirectory)) args.push("--import", exportDirectory);

  const child = startProcess("firebase", args, { env, stdio: ["ignore", "pipe", "pipe"] });
  const log = createWriteStream(LOG_PATH);
  await new Promise<void>((resolve, reject) => {
    child.once("exit", () =>
      reject(new SetupError(`The emulators did not start: see ${path.relative(".", LOG_PATH)}.`)),
    );
    for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on("line", (line) => {
        log.write(`${line}\n`);
        if (line.includes("All emulators ready")) resolve();
      });
    }
  });
}
