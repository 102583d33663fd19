import "react-native-gesture-handler/jestSetup";
import { NativeModules } from "react-native";

// Jest has no native modules, so each library's own published mock takes its place.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => {
  const { randomUUID, randomFillSync } = jest.requireActual("node:crypto");
  return { randomUUID: () => randomUUID(), getRandomValues: randomFillSync };
});
// FlashList 2.0's published `jestSetup` refers to an export that it lacks, so this repeats its measurement mock.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

// On Android the date picker requires its modules at import. Its published mock replaces only the dialog.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

// These tests hand in a session and never call Firebase, whose SDK is the slowest code to transpile.
jest.mock("firebase/auth", () => ({ getReactNativePersistence: jest.fn() }));
jest.mock("firebase/firestore", () => ({}));
jest.mock("firebase/functions", () => ({}));
