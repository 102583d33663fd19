import { createMemoryStorage } from "../test/support/memoryStorage";
import { createServerClock } from "./serverClock";

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T09:00:00Z") }));

test.each([HOUR_MS, -HOUR_MS])("a server that differs by %i ms corrects the clock", async (offsetMs) => {
  const clock = createServerClock(async () => Date.now() + offsetMs, createMemoryStorage());
  await clock.synchronize();
  expect(clock.getNow().getTime()).toBe(Date.now() + offsetMs);
});

test("a slow reply does not move a clock that is right", async () => {
  const clock = createServerClock(async () => {
    const serverTimeMs = Date.now();
    jest.advanceTimersByTime(8_000);
    return serverTimeMs;
  }, createMemoryStorage());
  await clock.synchronize();
  expect(clock.getNow().getTime()).toBe(Date.now());
});

test("the correction survives a restart with no connection", async () => {
  const storage = createMemoryStorage();
  await createServerClock(async () => Date.now() + HOUR_MS, storage).synchronize();
  const restartedClock = createServerClock(() => Promise.reject(new Error("Network unavailable.")), storage);
  await restartedClock.synchronize();
  expect(restartedClock.getNow().getTime()).toBe(Date.now() + HOUR_MS);
});
