/** Keeps the Expo CLI off the network. Headless mode also stops it downloading the DevTools shell. */
export const OFFLINE_EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Turns on tree shaking for an export. */
export const OPTIMIZED_EXPO_ENV = {
  ...OFFLINE_EXPO_ENV,
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
  EXPO_UNSTABLE_TREE_SHAKING: "1",
};
