import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, ScrollView, View } from "react-native";
import { FormScrollView } from "./FormScrollView";
import { TextField } from "./TextField";

const createMeasurement = (top, height) => (callback) => callback(0, top, 390, height);

/** Focuses a field in a form that is scrolled by 50, then opens a keyboard that leaves a viewport from 100 to 400. */
function openKeyboard({ fieldTop, fieldHeight }) {
  render(
    <FormScrollView>
      <TextField label="Daily note" multiline />
    </FormScrollView>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.getNativeScrollRef.mockReturnValue({ measureInWindow: createMeasurement(100, 300) });
  scrollView.instance.scrollTo.mockClear();
  View.prototype.measureInWindow.mockImplementation(createMeasurement(fieldTop, fieldHeight));
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 50 } } });
  fireEvent(screen.getByLabelText("Daily note"), "focus");
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: {} }));
  return scrollView.instance;
}

afterEach(() => DeviceEventEmitter.emit("keyboardDidHide", {}));

test("a field under the keyboard is scrolled into view", () => {
  expect(openKeyboard({ fieldTop: 500, fieldHeight: 100 }).scrollTo).toHaveBeenCalledWith({ y: 282 });
});

test("a field taller than the viewport keeps its first line visible", () => {
  expect(openKeyboard({ fieldTop: 500, fieldHeight: 350 }).scrollTo).toHaveBeenCalledWith({ y: 450 });
});

test("a visible field does not move", () => {
  expect(openKeyboard({ fieldTop: 150, fieldHeight: 100 }).scrollTo).not.toHaveBeenCalled();
});
