import { OFFLINE_EXPO_ENV } from "./expoEnvironment";
import { exportRelease } from "./exportRelease";

// React Native ships no Hermes compiler for Linux on Arm.
const bytecodeArgs = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

exportRelease(
  ["--platform", "ios", "--platform", "android", "--output-dir", "dist-native", ...bytecodeArgs],
  OFFLINE_EXPO_ENV,
);
