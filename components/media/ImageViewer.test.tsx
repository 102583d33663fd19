import { act, render, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { ServicesContext } from "../../contexts/ServicesContext";
import { SessionContext } from "../../contexts/SessionContext";
import { createConnectionStore } from "../../stores/connectionStore";
import { ImageViewer } from "./ImageViewer";

beforeEach(() => {
  render(
    <ServicesContext value={{ mediaStore: null }}>
      <SessionContext value={{ connection: createConnectionStore() }}>
        <ImageViewer paths={["tower.jpg", "nap.jpg"]} initialPath="tower.jpg" onClose={() => {}} />
      </SessionContext>
    </ServicesContext>,
  );
});

test("a pinch zooms in", () => {
  act(() => fireGestureHandler(getByGestureTestId("pinch"), [{ scale: 1 }, { scale: 1 }, { scale: 2 }]));
  expect(screen.getByRole("button", { name: "Zoom out" })).toBeOnTheScreen();
});

test("a swipe to the left shows the next photo", () => {
  act(() => fireGestureHandler(getByGestureTestId("swipe-left")));
  expect(screen.getByText("Photo 2 of 2")).toBeOnTheScreen();
});
