const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

/** Top-level directories in import order: each may import only those after it. */
const LAYERS = [
  "test",
  "dev",
  "app",
  "components",
  "hooks",
  "contexts",
  "stores",
  "lib",
  "utils",
  "constants",
  "backend",
  "services",
  "domain",
];
const CLIENT_LAYERS = LAYERS.slice(LAYERS.indexOf("app"), LAYERS.indexOf("backend"));

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: CLIENT_LAYERS, from: "backend" },
  { target: ["index.ts", "scripts"], from: ["dev", "test"] },
];

const ICON_BARREL = {
  name: "lucide-react-native",
  allowTypeImports: true,
  message: "Import each icon by its own path.",
};
const FIREBASE_SDK = { group: ["firebase/*"], message: "Only lib/ calls the Firebase client SDK." };
const FRAMEWORKS = {
  regex: "^(@?react|@?expo|firebase)",
  message: "domain/ and services/ stay framework-free.",
};

module.exports = defineConfig([
  {
    ignores: [
      "**/dist",
      "dist-native",
      "**/.expo",
      "backend/lib",
      "dev/functions/lib",
      "dev/.data",
      "test-results",
    ],
  },
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      // The type checker covers these, and each of them parses every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  {
    files: ["{app,components,hooks,contexts,stores,utils,constants}/**"],
    rules: { "no-restricted-imports": ["error", { paths: [ICON_BARREL], patterns: [FIREBASE_SDK] }] },
  },
  {
    files: ["{domain,services}/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [FRAMEWORKS] }] },
  },
  {
    files: ["**/*.test.{ts,tsx}"],
    rules: { "import/no-restricted-paths": "off", "no-restricted-imports": "off" },
  },
]);
