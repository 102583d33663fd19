const nodeProject = {
  testEnvironment: "node",
  modulePathIgnorePatterns: ["<rootDir>/backend/lib", "<rootDir>/dev/functions/lib"],
};

/** Packages that ship untranspiled source or ES modules under the `react-native` export condition. */
const TRANSPILED_PACKAGES =
  "@?react-native|@?expo|@react-navigation|@shopify|@?firebase|lucide-react-native|standard-navigation";

/** Babel takes minutes over the whole app, so it keeps only React Native's Flow, Expo and the files that call `jest.mock`. */
const ESBUILD_PATTERNS = [
  "^(?!.*(/node_modules/|/test/native/|\\.test\\.tsx$)).*\\.tsx?$",
  "/node_modules/(@react-navigation|@shopify|@?firebase|lucide-react-native|react-native-(svg|screens))/.*\\.(m?js|tsx?)$",
  "/node_modules/react-native-gesture-handler/(src|lib)/.*\\.(js|tsx?)$",
];

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    setupFiles: ["<rootDir>/test/native/setUpNativeModules.ts"],
    transform: { [ESBUILD_PATTERNS.join("|")]: "<rootDir>/test/native/esbuildTransformer.js" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES})`],
  };
}

module.exports = {
  // The first call to an emulated function starts a Node process.
  testTimeout: 60_000,
  // Emulator tests mostly wait, so they overlap well even on two cores.
  maxWorkers: 3,
  projects: [
    {
      ...nodeProject,
      displayName: "node",
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/"],
    },
    { ...nodeProject, displayName: "emulator", testMatch: ["<rootDir>/test/**/*.test.ts"] },
    ...["ios", "android"].map(createNativeProject),
  ],
};
