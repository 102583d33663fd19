import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";
import { getInitials } from "../../domain/text";
import { createMemoryStorage } from "../support/memoryStorage";
import { openTab, pressButton, renderApp } from "./renderApp";

// Every avatar calls `getInitials` while it renders, so a test can cause a render error through it.
jest.mock("../../domain/text", () => ({
  ...jest.requireActual("../../domain/text"),
  getInitials: jest.fn(),
}));

afterEach(() => getInitials.mockReset());

describe("after a render error", () => {
  let app;
  let consoleError;

  beforeEach(async () => {
    app = await renderApp();
    await pressButton(/^Ben Carter, /);
    consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
    getInitials.mockImplementation(() => {
      throw new Error("Injected render error.");
    });
    await openTab("Settings");
  });

  afterEach(() => consoleError.mockRestore());

  test("the recovery screen shows and the queue is kept", () => {
    expect(screen.getByText("This screen ran into a problem")).toBeOnTheScreen();
    expect(app.getQueuedActions()).toMatchObject([{ childId: "ben", intent: { type: "arrive" } }]);
  });

  test("Try again restores the screen", async () => {
    getInitials.mockReset();
    await pressButton("Try again");
    expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
  });
});

test("full storage says that an offline start is at risk", async () => {
  await renderApp({ storage: createMemoryStorage(0) });
  expect(screen.getByText(/storage is full\. Free some space/)).toBeOnTheScreen();
});

test("a tap with full storage still counts, and says to keep the app open", async () => {
  await renderApp({ storage: createMemoryStorage(0) });
  await pressButton(/^Ben Carter, /);
  expect(screen.getByRole("button", { name: /^Ben Carter, Present/ })).toBeOnTheScreen();
  expect(screen.getByText(/storage is full\. Keep Plumlet open/)).toBeOnTheScreen();
});

test("a corrupt queue item is reported until the message is dismissed", async () => {
  const storage = createMemoryStorage();
  await storage.setItem("plumlet:queue:v1:maple-lane:noor:corrupt", '{"sequence":');
  await renderApp({ storage });
  expect(screen.getByText(/^1 change saved on this device could not be read/)).toBeOnTheScreen();
  await pressButton("Dismiss");
  expect(screen.queryByText(/could not be read/)).toBeNull();
});

test("the release entry names the settings that are missing", () => {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: "",
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-plumlet",
    EXPO_PUBLIC_FIREBASE_APP_ID: "",
  });
  jest.requireActual("../../index");
  const Root = registerComponent.mock.lastCall[1]();
  render(<Root />);
  expect(screen.getByText("EXPO_PUBLIC_FIREBASE_API_KEY\nEXPO_PUBLIC_FIREBASE_APP_ID")).toBeOnTheScreen();
});
