import { buildStaffPost } from "../../test/builders/board";
import { buildStaffUser } from "../../test/builders/office";
import { listPostReaders } from "./postReaders";
import { isRecipient } from "./staffPost";

test.each([
  ["a teacher of the class", { classIds: ["robins"] }, true],
  ["an admin", { role: "admin", classIds: [] }, true],
  ["a teacher of another class", { classIds: ["wrens"] }, false],
  ["a disabled teacher", { active: false }, false],
  ["the author", { id: "sam" }, false],
])("%s is a recipient of a class's post: %j gives %s", (_, overrides, expected) => {
  expect(isRecipient(buildStaffPost({ classIds: ["robins"] }), buildStaffUser(overrides))).toBe(expected);
});

test("a post for all staff reaches a teacher who has no class", () => {
  expect(isRecipient(buildStaffPost(), buildStaffUser({ classIds: [] }))).toBe(true);
});

test("a reader who has since left the class stays in the list of readers", () => {
  const post = buildStaffPost({ classIds: ["robins"], seenBy: { noor: new Date(0) } });
  const staff = [
    buildStaffUser({ classIds: ["wrens"] }),
    buildStaffUser({ id: "wanda", classIds: ["wrens"] }),
  ];
  expect(listPostReaders(post, staff).map(({ id }) => id)).toEqual(["noor"]);
});
