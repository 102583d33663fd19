import { createConnectionStore } from "./connectionStore";
import { startReconnectTimer } from "./reconnectTimer";

let connection;
let reconnect;
let stopTimer;

beforeEach(() => {
  jest.useFakeTimers();
  connection = createConnectionStore();
  reconnect = jest.fn();
  stopTimer = startReconnectTimer(connection, reconnect);
  connection.setState({ isListening: false });
});

test("a lost stream is reopened every 15 seconds", () => {
  jest.advanceTimersByTime(45_000);
  expect(reconnect).toHaveBeenCalledTimes(3);
});

test.each([
  ["the stream is back", () => connection.setState({ isListening: true })],
  ["the device has no network", () => connection.setState({ hasNetwork: false })],
  ["the timer is stopped", () => stopTimer()],
])("nothing is reopened once %s", (_, changeState) => {
  changeState();
  jest.advanceTimersByTime(45_000);
  expect(reconnect).not.toHaveBeenCalled();
});
