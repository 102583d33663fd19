import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import { LOOPBACK_HOST, WEB_PORT } from "../../dev/emulatorSettings";
import { runCommand } from "../../dev/run/supervisor";
import { OPTIMIZED_EXPO_ENV } from "../../scripts/expoEnvironment";

/** Exports the dev entry for the web, optimised as the release is, into dev/dist. */
export function exportDevWebApp() {
  return runCommand("expo", ["export", "--platform", "web"], { cwd: "dev", env: OPTIMIZED_EXPO_ENV });
}

export async function serveDirectory(directory: string, port = WEB_PORT) {
  const server = createServer(sirv(directory, { single: true })).listen(port, LOOPBACK_HOST);
  await once(server, "listening");
  return server;
}
