import { buildSentNotice } from "../../test/builders/notices";
import { countUnseenNotices } from "./unseenNotices";

const NOTICES = [new Date(2_000), new Date(1_000)].map((sentAt) => buildSentNotice({ sentAt }));

test.each([
  [null, 2],
  [new Date(1_000), 1],
  [new Date(2_000), 0],
])("having seen up to %j leaves %i unseen", (seenUntil, expected) => {
  expect(countUnseenNotices(NOTICES, "noor", seenUntil)).toBe(expected);
});

test("an author's own notices are never unseen", () => {
  expect(countUnseenNotices(NOTICES, "maria", null)).toBe(0);
});
