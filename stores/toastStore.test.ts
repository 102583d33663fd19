import { clearToasts, enqueueToast, presentToast, TOAST_DURATION_MS, useToastStore } from "./toastStore";

const UNDO_TOAST = { tone: "success", message: "Amara arrived", action: { label: "Undo", onPress() {} } };
const PUSH_TOAST = { tone: "brand", message: "Post from Sam: Lunch is late." };

const getToast = () => useToastStore.getState().toast;

beforeEach(() => {
  jest.useFakeTimers();
  presentToast(UNDO_TOAST);
  enqueueToast(PUSH_TOAST);
});

afterEach(() => {
  clearToasts();
  jest.useRealTimers();
});

test("a queued toast leaves an Undo on screen", () => {
  expect(getToast()).toBe(UNDO_TOAST);
});

test("a queued toast appears when the one on screen expires", () => {
  jest.advanceTimersByTime(TOAST_DURATION_MS);
  expect(getToast()).toBe(PUSH_TOAST);
});

test("a toast that was queued before a sign-out never reaches the next user", () => {
  clearToasts();
  presentToast(UNDO_TOAST);
  jest.advanceTimersByTime(TOAST_DURATION_MS);
  expect(getToast()).toBeNull();
});
