import { refuseChange } from "../../domain/outcome";
import { buildAttendanceAction, getInstant } from "../../test/builders/attendance";
import { createMemoryStorage } from "../../test/support/memoryStorage";
import { createServerClock } from "../serverClock";
import { diagnoseDenial } from "./diagnoseDenial";

test.each([
  ["07:54", "clock"],
  ["07:55", "denied"],
])(
  "an 08:00 stamp that the server denies at %s has the refusal type %s",
  async (serverTime, expectedType) => {
    jest.useFakeTimers({ now: getInstant("08:00") });
    const clock = createServerClock(async () => getInstant(serverTime).getTime(), createMemoryStorage());
    const action = buildAttendanceAction({ at: clock.getNow() });

    const attempt = await diagnoseDenial(refuseChange("No access", "denied"), action, clock);

    expect(attempt.refusal.type).toBe(expectedType);
  },
);
