import { runCommand, runSupervised } from "../../dev/run/supervisor";

// Settings of a project that does not exist, so that the bundles hold the whole app rather than the set-up screen.
const env = {
  ...process.env,
  EXPO_PUBLIC_FIREBASE_API_KEY: "release-check",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "release-check",
  EXPO_PUBLIC_FIREBASE_APP_ID: "release-check",
};

runSupervised(async () => {
  for (const script of ["build:functions", "build:web", "build:native"])
    await runCommand("npm", ["run", script], { env });
  await runCommand("playwright", ["test", "--config", "test/release"]);
});
