const nodeProject = {
  testEnvironment: "node",
  modulePathIgnorePatterns: ["<rootDir>/backend/lib", "<rootDir>/dev/functions/lib"],
};

/** Packages that ship untranspiled source or ES modules under the `react-native` export condition. */
const TRANSPILED_PACKAGES =
  "@?react-native|@?expo|@react-navigation|@shopify|@?firebase|lucide-react-native|standard-navigation";

function createNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = transform["\\.[jt]sx?$"];
  // Jest runs CommonJS, where the `import()` of a lazy screen has to become a `require`.
  const babelTransform = [
    transformer,
    { ...babelOptions, plugins: ["@babel/plugin-transform-dynamic-import"] },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    setupFiles: ["<rootDir>/test/native/setUpNativeModules.ts"],
    transform: { "\\.[jt]sx?$": babelTransform, "\\.mjs$": babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES})`],
  };
}

module.exports = {
  // The first call to an emulated function starts a Node process.
  testTimeout: 60_000,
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
