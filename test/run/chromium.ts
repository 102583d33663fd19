import { spawnSync } from "node:child_process";
import { SetupError } from "../../dev/run/prerequisites";

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? spawnSync("which", ["chromium"], { encoding: "utf8" }).stdout?.trim();
  if (!executablePath)
    throw new SetupError("Chromium is missing: install it, or set CHROMIUM_PATH to a Chrome executable.");
  return executablePath;
}

/** Chromium can resolve no host name, which keeps every request on loopback. */
export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-gpu",
      "--disable-quic",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    ],
  };
}
