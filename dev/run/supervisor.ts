import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { SetupError } from "./prerequisites";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;
const INTERRUPTED_EXIT_CODE = 130;

const runningChildren = new Set<ChildProcess>();

/**
 * Starts a process that `runSupervised` stops on exit. It gets its own process group, so that Ctrl-C reaches it
 * exactly once: a second SIGINT makes the Firebase CLI abandon its export.
 */
export function startProcess(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn(command, args, { stdio: ["ignore", "inherit", "inherit"], ...options, detached: true });
  child.once("spawn", () => runningChildren.add(child));
  child.once("exit", () => runningChildren.delete(child));
  return child;
}

/** Rejects unless the command exits with code 0. */
export async function runCommand(command: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  const [exitCode] = await once(startProcess(command, args, options), "exit");
  if (exitCode !== 0) throw new SetupError(`"${[command, ...args].join(" ")}" exited with code ${exitCode}.`);
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.pid === undefined) return;
  process.kill(-child.pid, "SIGINT");
  await once(child, "exit");
}

/** Runs a script's `main`, then stops every process that it started, whether it finished, failed or was interrupted. */
export function runSupervised(main: () => Promise<unknown>): void {
  let isExiting = false;

  async function exitScript(exitCode: number, error?: unknown): Promise<void> {
    if (isExiting) return;
    isExiting = true;
    if (error) console.error(error instanceof SetupError ? error.message : error);
    await Promise.allSettled([...runningChildren].map(stopProcess));
    process.exit(exitCode);
  }

  for (const signal of STOP_SIGNALS) process.on(signal, () => exitScript(INTERRUPTED_EXIT_CODE));
  process.on("uncaughtException", (error) => exitScript(1, error));
  main().then(
    () => exitScript(0),
    (error: unknown) => exitScript(1, error),
  );
}
