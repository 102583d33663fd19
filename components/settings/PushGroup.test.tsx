import { render, screen } from "@testing-library/react-native";
import { MESSAGES } from "../../constants/messages";
import { PushGroup } from "./PushGroup";

test("without a PushGateway the group says so and offers no switch", () => {
  render(<PushGroup />);
  expect(screen.getByText(MESSAGES.pushNotSetUp)).toBeOnTheScreen();
  expect(screen.queryByRole("switch")).toBeNull();
});
