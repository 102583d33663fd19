import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "@playwright/test";
import backendPackage from "../../backend/package.json";
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from "../../dev/emulatorSettings";
import { DEMO_PASSWORD } from "../../dev/seed/demoPeople";
import { FAULT_KEYS } from "../../dev/standIns/faults";
import { FAILING_TOKEN_PREFIX } from "../../dev/standIns/pushLog";
import { TEST_PASSWORD } from "../support/testFacility";

const DEV_MARKERS = [
  PROJECT_ID,
  DEMO_PASSWORD,
  TEST_PASSWORD,
  FAILING_TOKEN_PREFIX,
  "devMedia",
  "devPushLog",
  ...Object.values(FAULT_KEYS),
  ...Object.values(EMULATOR_PORTS).map((port) => `${LOOPBACK_HOST}:${port}`),
];

function readDirectoryText(directory: string) {
  const files = readdirSync(directory, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  return files.map((file) => readFileSync(path.join(file.parentPath, file.name), "latin1")).join("\n");
}

for (const directory of [
  "dist",
  "dist-native/_expo/static/js/ios",
  "dist-native/_expo/static/js/android",
  "backend/lib",
]) {
  test(`${directory} holds the product and nothing from dev/`, () => {
    const text = readDirectoryText(directory);
    expect(text.includes("createMissingDays")).toBe(true);
    expect(DEV_MARKERS.filter((marker) => text.includes(marker))).toEqual([]);
  });
}

test("backend/package.json lists exactly the packages that the Functions bundle loads", () => {
  const specifiers = [
    ...readDirectoryText("backend/lib").matchAll(/\b(?:require|import)\("(?!node:)((?:@[^/"]+\/)?[^/"]+)/g),
  ];
  const packageNames = new Set(specifiers.map(([, packageName]) => packageName));
  expect([...packageNames].sort()).toEqual(Object.keys(backendPackage.dependencies).sort());
});
