import { spawnSync } from "node:child_process";
import { SetupError } from "../../dev/run/prerequisites";

/** The path of the first of `commands` that is installed. */
export function findChromium(commands = ["chromium"]): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? spawnSync("which", commands, { encoding: "utf8" }).stdout?.split("\n")[0];
  if (!executablePath)
    throw new SetupError("Chromium is missing: install it, or set CHROMIUM_PATH to a Chrome executable.");
  return executablePath;
}

/** Chromium can resolve no host name, which keeps every request on loopback. */
export function getLaunchOptions(commands?: string[]) {
  return {
    executablePath: findChromium(commands),
    args: [
      "--disable-background-networking",
      "--disable-gpu",
      "--disable-quic",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    ],
  };
}
