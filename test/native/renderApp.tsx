import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { Dimensions, Modal } from "react-native";
import { createStore } from "zustand";
import { AppRoot } from "../../app/AppRoot";
import { rememberClass } from "../../stores/preferencesStore";
import { dismissToast } from "../../stores/toastStore";
import { buildAttendanceDay, getInstant } from "../builders/attendance";
import { buildChild, buildClassRoom, buildFacility, buildGuardian, buildStaffUser } from "../builders/office";
import { createMemoryStorage } from "../support/memoryStorage";
import { openMemorySession } from "./memorySession";

const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** Outlasts the double-tap guard on whatever a press brings up. */
const PRESS_INTERVAL_MS = 400;

const CLOCK = { getNow: () => getInstant("12:00"), synchronize: async () => {} };

/** In Robins at noon, Amara has been present since 9:00 and Ben has not arrived. */
function buildDocuments(role) {
  const ben = buildChild({ id: "ben", name: "Ben Carter" });
  return {
    facilities: [buildFacility()],
    classes: [buildClassRoom()],
    staff: [
      buildStaffUser({ role }),
      buildStaffUser({ id: "sam", loginId: "sam", displayName: "Sam Reyes" }),
    ],
    children: [buildChild({ guardianIds: ["ada"] }), ben],
    guardians: [buildGuardian({ childIds: ["amara"], classIds: ["robins"] })],
    attendance: [
      buildAttendanceDay({ status: "present", arrivedAt: getInstant("09:00") }),
      buildAttendanceDay({ childId: ben.id, childName: ben.name }),
    ],
  };
}

export function advanceTimers(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on fake timers, with Noor signed in unless `signIn` is given. */
export async function renderApp({
  role = "staff",
  documents = {},
  storage = createMemoryStorage(),
  windowSize = PHONE,
  mediaStore = null,
  signIn = null,
} = {}) {
  jest.useFakeTimers();
  Dimensions.set({ window: { ...windowSize, scale: 2, fontScale: 1 } });
  await AsyncStorage.clear();
  dismissToast();
  rememberClass("noor", "robins");

  const session = await openMemorySession({ ...buildDocuments(role), ...documents }, storage, CLOCK);
  const signedIn = { status: "signedIn", session };
  const signedOut = { status: "signedOut", reason: null, keptActionCount: 0 };
  const store = createStore(() => (signIn ? signedOut : signedIn));
  const signInStore = {
    store,
    signIn: (credentials) => signIn(credentials).then(() => store.setState(signedIn, true)),
    signOut: async () => store.setState(signedOut, true),
  };

  render(<AppRoot services={{ clock: CLOCK, pushGateway: null, mediaStore }} signInStore={signInStore} />);
  await advanceTimers();
  return {
    session,
    getQueuedActions: () => session.queue.store.getState().items.map(({ action }) => action),
  };
}

export async function pressControl(role, name, { container = screen, eventName = "press" } = {}) {
  fireEvent(container.getByRole(role, { name }), eventName);
  await advanceTimers();
  await advanceTimers(PRESS_INTERVAL_MS);
}

export const pressButton = (name) => pressControl("button", name);

export const openTab = (name) => pressControl("tab", new RegExp(`^${name}`));

/** Presses a button in the topmost sheet. */
export function pressSheetButton(name) {
  return pressControl("button", name, { container: within(screen.UNSAFE_getAllByType(Modal).at(-1)) });
}

/** A card can share its field's label, so the match is narrowed to inputs. */
export function getField(label) {
  return screen.getAllByLabelText(label).find(({ type }) => type === "TextInput");
}

export async function fillField(label, text) {
  fireEvent.changeText(getField(label), text);
  await advanceTimers();
}
