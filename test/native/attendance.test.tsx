import { act, fireEvent, screen } from "@testing-library/react-native";
import { refuseChange } from "../../domain/outcome";
import { buildAttendanceAction, getInstant } from "../builders/attendance";
import { buildStaffUser } from "../builders/office";
import {
  advanceTimers,
  fillField,
  getField,
  pressButton,
  pressControl,
  pressSheetButton,
  renderApp,
} from "./renderApp";

const UNDO_DELAY_MS = 1_000;

async function openRefusedArrival(refusalType, overrides = {}) {
  const { queue } = (await renderApp()).session;
  const action = buildAttendanceAction({ childId: "ben", ...overrides });
  await act(async () => {
    queue.enqueueAction(action, "Arrival");
    queue.setSyncState(action.id, refuseChange("Refused.", refusalType));
  });
  return () => queue.store.getState().items;
}

test("a tap meant for the tile under a new toast does not undo the arrival", async () => {
  const { getQueuedActions } = await renderApp();
  await pressButton(/^Ben Carter, /);

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(getQueuedActions()).toMatchObject([{ intent: { type: "arrive" } }]);
});

test("an undo from the toast names what it took back", async () => {
  await renderApp();
  await pressButton(/^Ben Carter, /);
  await advanceTimers(UNDO_DELAY_MS);

  await pressButton("Undo");

  expect(screen.getByText("Arrival of Ben Carter undone")).toBeOnTheScreen();
});

test("closing a typed pick-up note asks before it discards the text", async () => {
  await renderApp();
  await pressButton("Details for Ben Carter");
  await pressButton("Add pick-up note");
  await fillField("Pick-up note", "Grandma");

  await pressSheetButton("Close");
  await pressSheetButton("Keep editing");

  expect(getField("Pick-up note")).toHaveDisplayValue("Grandma");
});

test("Use mine replays the original stamp once the colleague's value is gone", async () => {
  const getItems = await openRefusedArrival("conflict");
  await pressButton("Details for Ben Carter");

  await pressButton("Use mine");

  expect(getItems()).toMatchObject([{ action: { intent: { type: "arrive" } }, sync: { status: "pending" } }]);
});

test("a stamp from a clock that was ahead can be saved at the current time", async () => {
  const getItems = await openRefusedArrival("clock", { at: getInstant("13:00") });
  await pressButton("Review");

  await pressButton("Save anyway");

  expect(getItems()).toMatchObject([{ action: { at: getInstant("12:00") }, sync: { status: "pending" } }]);
});

test("a stamp on a day that has not begun can only be discarded", async () => {
  await openRefusedArrival("clock", { date: "2027-01-08", at: getInstant("08:00", "2027-01-08") });

  await pressButton("Review");

  expect(screen.getByRole("button", { name: /^(Discard|Save anyway|Retry)$/ })).toHaveTextContent("Discard");
});

test("a user with no class takes the whole facility's roll call", async () => {
  const { getQueuedActions } = await renderApp({ documents: { staff: [buildStaffUser({ classIds: [] })] } });
  await pressButton("Roll call");

  await pressControl("checkbox", /^Amara Okoye, /);

  expect(getQueuedActions()).toMatchObject([
    { intent: { type: "start", list: { classId: null, children: [{ childId: "amara" }] } } },
    { intent: { type: "setSeen" } },
  ]);
});
