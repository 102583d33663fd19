import DateTimePicker from "@react-native-community/datetimepicker";
import { mockAndroidDialogDateChange } from "@react-native-community/datetimepicker/jest";
import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { MESSAGES } from "../../constants/messages";
import { callOperation } from "../../lib/firebase/callOperation";
import { getInstant } from "../builders/attendance";
import { buildPostDocument } from "../builders/board";
import { buildDailyEntry, buildMeal, buildParentEntry } from "../builders/book";
import { buildSentNotice } from "../builders/notices";
import {
  advanceTimers,
  fillField,
  getField,
  openTab,
  pressButton,
  pressControl,
  pressSheetButton,
  renderApp,
  TABLET,
} from "./renderApp";

// These two bypass the queue and call Firebase directly.
jest.mock("../../lib/firebase/callOperation", () => ({ callOperation: jest.fn(async () => null) }));
jest.mock("../../lib/notices/markNoticesSeen", () => ({ markNoticesSeen: async () => {} }));

const AUTOSAVE_DELAY_MS = 1_000;

async function selectOption(label, value) {
  if (Platform.OS === "ios") await pressControl("combobox", label);
  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", value);
  if (Platform.OS === "ios") await pressSheetButton("Done");
}

async function pickDate(label, date) {
  if (Platform.OS === "android") mockAndroidDialogDateChange(date);
  await pressButton(new RegExp(`^${label}: `));
  if (Platform.OS === "ios") fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, date);
  await advanceTimers();
}

describe("Sign in", () => {
  async function submitCredentials() {
    await fillField("Facility code", "Maple-Lane ");
    await fillField("Login ID", "Noor");
    await fillField("Password", "plum tree");
    await pressButton("Sign in");
  }

  test("valid credentials open Today", async () => {
    const signIn = jest.fn(async () => {});
    await renderApp({ signIn });
    await submitCredentials();
    expect(signIn).toHaveBeenCalledWith({
      facilityCode: "maple-lane",
      loginId: "noor",
      password: "plum tree",
    });
    expect(screen.getByRole("tab", { name: "Today" })).toBeSelected();
  });

  test("a wrong password shows the message", async () => {
    await renderApp({ signIn: () => Promise.reject({ code: "auth/invalid-credential" }) });
    await submitCredentials();
    expect(screen.getByText(MESSAGES.invalidCredentials)).toBeOnTheScreen();
  });
});

describe("Today", () => {
  test("a tap stamps arrival at the current time", async () => {
    const app = await renderApp();
    await pressButton(/^Ben Carter, /);
    expect(screen.getByRole("button", { name: /^Ben Carter, Present.*Pending sync/ })).toBeOnTheScreen();
    expect(app.getQueuedActions()).toMatchObject([{ childId: "ben", at: getInstant("12:00") }]);
  });

  test("departure is stamped after confirmation", async () => {
    await renderApp();
    await pressButton(/^Amara Okoye, Present/);
    await pressSheetButton("Confirm departure");
    expect(screen.getByRole("button", { name: /^Amara Okoye, Departed/ })).toBeOnTheScreen();
  });

  test("the system's back action closes the confirmation without a stamp", async () => {
    const app = await renderApp();
    await pressButton(/^Amara Okoye, Present/);
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    expect(screen.queryByText("Is Amara Okoye leaving?")).toBeNull();
    expect(app.getQueuedActions()).toEqual([]);
  });

  test("a long press opens the detail, where an absence is recorded", async () => {
    const app = await renderApp();
    await pressControl("button", /^Ben Carter, /, { eventName: "longPress" });
    await pressButton("Mark absent");
    await pressSheetButton("Fever");
    expect(app.getQueuedActions()).toMatchObject([{ intent: { type: "markAbsent", reason: "Fever" } }]);
  });

  test("a departure time before the arrival is refused", async () => {
    await renderApp();
    await pressButton("Details for Amara Okoye");
    await pressButton(/^Edit departure/);
    await fillField("Departure time", "8.00");
    await pressSheetButton("Save");
    expect(screen.getByText("Departure must be after arrival.")).toBeOnTheScreen();
  });

  test("the date button does not grow beside a tablet's title", async () => {
    await renderApp({ windowSize: TABLET });
    expect(screen.getByRole("button", { name: /choose a day$/ })).not.toHaveStyle({ flexGrow: 1 });
  });

  test("losing the network shows the offline banner", async () => {
    const { session } = await renderApp();
    act(() => session.connection.setState({ hasNetwork: false }));
    expect(screen.getByText(MESSAGES.offline)).toBeOnTheScreen();
  });

  test("a roll call ticks off a present child", async () => {
    await renderApp();
    await pressButton("Roll call");
    await pressControl("checkbox", /^Amara Okoye, /);
    expect(screen.getByRole("checkbox", { name: /^Amara Okoye, / })).toBeChecked();
  });
});

describe("Book", () => {
  async function openEntry(options) {
    const app = await renderApp(options);
    await openTab("Book");
    await pressButton(/^Entry for Amara Okoye/);
    return app;
  }

  async function startLunch() {
    const app = await renderApp();
    await openTab("Book");
    await pressButton("Meal");
    await fillField("Today's menu", "Lentil stew");
    return app;
  }

  test("opening an entry shows the parent's message and marks it read", async () => {
    const app = await openEntry({
      documents: { parentEntries: [buildParentEntry({ message: "Slept well." })] },
    });
    expect(screen.getByText("Slept well.")).toBeOnTheScreen();
    expect(app.getQueuedActions()).toMatchObject([{ kind: "parentEntryRead" }]);
  });

  test("the platform's picker changes a meal's amount", async () => {
    const dailyEntries = [buildDailyEntry({ meals: [buildMeal({ item: "Soup" })] })];
    const app = await openEntry({ documents: { dailyEntries } });
    await selectOption("Amount eaten of Soup", "half");
    expect(app.getQueuedActions()).toMatchObject([{ intent: { change: { after: { amount: "half" } } } }]);
  });

  test("a tablet shows the entry beside the list", async () => {
    await openEntry({ windowSize: TABLET });
    expect(screen.getByRole("button", { name: /^Entry for Ben Carter/ })).toBeOnTheScreen();
    expect(getField("Daily note")).toBeOnTheScreen();
  });

  test("lunch is saved for every present child", async () => {
    const app = await startLunch();
    await pressButton("Save for 1 child");
    expect(app.getQueuedActions()).toMatchObject([
      { childId: "amara", intent: { change: { after: { item: expect.stringContaining("Lentil stew") } } } },
    ]);
  });

  test("leaving lunch with a typed menu asks first", async () => {
    await startLunch();
    await pressButton("Back");
    await pressSheetButton("Keep editing");
    expect(getField("Today's menu")).toHaveDisplayValue("Lentil stew");
  });
});

describe("Notices", () => {
  test("staff read a notice and have no New button", async () => {
    await renderApp({ documents: { notices: [buildSentNotice()] } });
    await openTab("Notices");
    expect(screen.queryByRole("button", { name: "New" })).toBeNull();
    await pressButton(/Farm visit on Friday/);
    expect(screen.getByRole("button", { name: "Back" })).toBeOnTheScreen();
    expect(screen.getByText(buildSentNotice().body)).toBeOnTheScreen();
  });

  test("an admin's typing is saved as a draft", async () => {
    await renderApp({ role: "admin" });
    await openTab("Notices");
    await pressButton("New");
    await fillField("Title", "Snow day");
    await advanceTimers(AUTOSAVE_DELAY_MS);
    await pressButton("Back");
    expect(screen.getByRole("button", { name: /Snow day/ })).toBeOnTheScreen();
  });
});

test("a new post joins the board's feed", async () => {
  await renderApp({ documents: { staffPosts: [buildPostDocument({ text: "The gate is mended." })] } });
  await openTab("Board");
  await pressButton("New post");
  await fillField("Message", "We are in the garden.");
  await pressButton("Post");
  expect(screen.getByText("We are in the garden.")).toBeOnTheScreen();
  expect(screen.getByText("The gate is mended.")).toBeOnTheScreen();
});

test("the platform's date picker chooses a closed date in the Office", async () => {
  await renderApp({ role: "admin" });
  await openTab("Office");
  await pressButton(/^Calendar, /);
  await pressButton("Add closed dates");
  await pickDate("First day", new Date(2027, 1, 15, 23, 30));
  await pressSheetButton("Save closed dates");
  expect(callOperation.mock.lastCall[2]).toMatchObject({ range: { from: "2027-02-15" }, isClosed: true });
});

test("signing out from Settings returns to Sign in", async () => {
  await renderApp();
  await openTab("Settings");
  await pressButton("Sign out");
  await pressSheetButton("Sign out");
  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
