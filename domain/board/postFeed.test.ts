import {
  buildDeleteAction,
  buildPublishAction,
  buildReceiptAction,
  buildStaffPost,
} from "../../test/builders/board";
import { buildStaffUser } from "../../test/builders/office";
import { buildPostFeed, isNewInVisit, pinHandovers } from "./postFeed";

const noor = buildStaffUser();
const getInstant = (hour) => new Date(Date.UTC(2026, 0, 7, hour));
const getIds = (posts) => posts.map(({ id }) => id);

function buildFeed(inputs) {
  return buildPostFeed({
    facilityId: "maple-lane",
    storedPosts: [],
    postActions: [],
    receiptActions: [],
    ...inputs,
  });
}

test("a queued post shows before the server holds it", () => {
  expect(buildFeed({ postActions: [buildPublishAction()] })).toEqual([buildStaffPost()]);
});

test("the stored copy of a queued post replaces it", () => {
  const storedPost = buildStaffPost({ seenBy: { noor: getInstant(1) } });
  expect(buildFeed({ storedPosts: [storedPost], postActions: [buildPublishAction()] })).toEqual([storedPost]);
});

test("a queued deletion hides the post", () => {
  expect(buildFeed({ storedPosts: [buildStaffPost()], postActions: [buildDeleteAction()] })).toEqual([]);
});

test("a post written offline is ordered by when it reached the server", () => {
  const storedPosts = [
    buildStaffPost({ id: "online", createdAt: getInstant(2) }),
    buildStaffPost({ id: "offline", createdAt: getInstant(1), postedAt: getInstant(3) }),
  ];
  expect(getIds(buildFeed({ storedPosts }))).toEqual(["offline", "online"]);
});

test("a queued acknowledgement also marks the handover as seen", () => {
  const [post] = buildFeed({
    storedPosts: [buildStaffPost({ handover: true })],
    receiptActions: [buildReceiptAction({ receipt: "acknowledged", at: getInstant(1) })],
  });
  expect(post).toMatchObject({ seenBy: { noor: getInstant(1) }, acknowledgedBy: { noor: getInstant(1) } });
});

test.each([
  ["not acknowledged", {}, ["handover", "newer"]],
  ["acknowledged by a colleague", { wanda: getInstant(3) }, ["handover", "newer"]],
  ["acknowledged in this visit", { noor: getInstant(5) }, ["handover", "newer"]],
  ["acknowledged before this visit", { noor: getInstant(3) }, ["newer", "handover"]],
])("the position of a handover that is %s", (_, acknowledgedBy, expectedIds) => {
  const posts = [
    buildStaffPost({ id: "newer" }),
    buildStaffPost({ id: "handover", handover: true, acknowledgedBy }),
  ];
  expect(getIds(pinHandovers(posts, noor, getInstant(4)))).toEqual(expectedIds);
});

test.each([
  [3, false],
  [5, true],
])("a post seen at hour %d is new in a visit from hour 4: %s", (hour, expected) => {
  expect(isNewInVisit(buildStaffPost({ seenBy: { noor: getInstant(hour) } }), noor, getInstant(4))).toBe(
    expected,
  );
});
