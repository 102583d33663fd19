import { getReminderRefusal, getReminderWaitMinutes } from "./reminder";

const getInstant = (time) => new Date(`2026-01-05T${time}Z`);

test.each([
  ["09:00:28", 60],
  ["09:10:30", 50],
  ["10:00:29", 1],
  ["10:00:30", 0],
])("reminded at 09:00:30, the wait at %s is %i min", (time, expected) => {
  expect(getReminderWaitMinutes(getInstant("09:00:30"), getInstant(time))).toBe(expected);
});

test("the first reminder has no wait", () => {
  expect(getReminderWaitMinutes(null, getInstant("09:00:00"))).toBe(0);
});

test.each([
  [[], "Nobody is left to remind."],
  [[{ pushToken: null }], "None of the unread parents can get a push. Call them instead."],
  [[{ pushToken: null }, { pushToken: "token" }], null],
])("with the unread guardians %j, the refusal is %j", (unreadGuardians, expected) => {
  expect(getReminderRefusal(0, unreadGuardians)).toBe(expected);
});
