import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { LOOPBACK_HOST } from "../emulatorSettings";

/** A problem with the machine, which is reported as one sentence with no stack trace. */
export class SetupError extends Error {}

export function requireCommand(
  command: string,
  versionFlag: string,
  advice: string,
  env = process.env,
): void {
  if (spawnSync(command, [versionFlag], { stdio: "ignore", env }).status !== 0) throw new SetupError(advice);
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, "listening").catch(() => {
      throw new SetupError(`Port ${port} is in use: stop the program that holds it and try again.`);
    });
    await once(server.close(), "close");
  }
}
