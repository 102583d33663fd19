import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { readFirebaseSettings } from "../lib/firebase/settings";

/** Runs `expo export` on the release entry, after naming any Firebase setting that is missing. */
export function exportRelease(args: string[], env: NodeJS.ProcessEnv): void {
  if (existsSync(".env")) process.loadEnvFile();
  const { missingNames } = readFirebaseSettings();
  if (missingNames.length > 0)
    console.warn(`Not set: ${missingNames.join(", ")}. This build will only show a screen that says so.`);
  // Metro's cache would keep the settings that an earlier build inlined.
  execFileSync("expo", ["export", "--clear", ...args], { env, stdio: "inherit" });
}
