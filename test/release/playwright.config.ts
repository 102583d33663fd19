import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";
import { getLaunchOptions } from "../run/chromium";

export default defineConfig(baseConfig, {
  testDir: ".",
  outputDir: "../../test-results",
  workers: 1,
  // Only the full browser judges whether an app can be installed.
  use: { launchOptions: getLaunchOptions() },
});
