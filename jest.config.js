const nodeProject = {
  testEnvironment: "node",
  modulePathIgnorePatterns: ["<rootDir>/backend/lib", "<rootDir>/dev/functions/lib"],
};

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
  ],
};
