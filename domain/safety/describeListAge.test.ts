import { getInstant } from "../../test/builders/attendance";
import { TOKYO } from "../../test/builders/office";
import { describeListAge } from "./describeListAge";

test.each([
  ["10:00", "List from 10:00 · under 1 min old"],
  ["08:45", "List from 8:45 · 1 h 15 old"],
  [null, "Not updated today"],
])("at 10:00, a list synced at %s reads: %s", (time, expected) => {
  expect(describeListAge(time && getInstant(time), getInstant("10:00"), TOKYO)).toBe(expected);
});
