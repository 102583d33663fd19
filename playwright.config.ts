import { defineConfig } from "@playwright/test";
import { LOOPBACK_HOST, WEB_PORT } from "./dev/emulatorSettings";
import { getLaunchOptions } from "./test/run/chromium";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${WEB_PORT}`,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    // The headless shell opens a context for a fraction of the full browser's processor time.
    launchOptions: getLaunchOptions(["chromium-headless-shell", "chromium"]),
  },
});
