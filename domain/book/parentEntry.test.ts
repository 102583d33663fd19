import { getInstant } from "../../test/builders/attendance";
import { buildParentEntry } from "../../test/builders/book";
import { formatDuration } from "../time/timeText";
import { getHomeSleepMinutes, isUnreadByStaff } from "./parentEntry";

test.each([
  ["20:30", "06:15", "2027-01-07", "Asia/Tokyo", "9 h 45"],
  ["20:00", "06:00", "2026-10-25", "Europe/Berlin", "11 h"],
  ["20:00", "06:00", "2026-03-29", "Europe/Berlin", "9 h"],
  ["00:30", "07:00", "2027-01-07", "Asia/Tokyo", "6 h 30"],
])("home sleep from %s to %s, ending on %s in %s, lasts %s", (from, to, date, timezone, expected) => {
  const entry = buildParentEntry({ date, sleepHome: { from, to } });
  expect(formatDuration(getHomeSleepMinutes(entry, timezone))).toBe(expected);
});

test.each([
  ["never read", null, true],
  ["read after it was sent", getInstant("08:00"), false],
  ["changed after it was read", getInstant("07:00"), true],
])("an entry %s, staffReadAt=%s, is unread: %s", (_description, staffReadAt, expected) => {
  expect(isUnreadByStaff(buildParentEntry({ sentAt: getInstant("07:20"), staffReadAt }))).toBe(expected);
});

test.each([
  ["07:20", false],
  ["07:00", true],
])("with a queued read of the %s version, the 07:20 version is unread: %s", (time, expected) => {
  const entry = buildParentEntry({ sentAt: getInstant("07:20") });
  expect(isUnreadByStaff(entry, [{ documentId: entry.id, sentAt: getInstant(time) }])).toBe(expected);
});
