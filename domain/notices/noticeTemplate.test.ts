import { buildSentNotice } from "../../test/builders/notices";
import { createFollowUpTemplate } from "./noticeTemplate";

test("a follow-up keeps the category and the audience", () => {
  const scope = { category: "emergency", audienceClassIds: ["wrens"] };
  expect(createFollowUpTemplate(buildSentNotice(scope))).toMatchObject({ ...scope, followsNoticeId: "farm" });
});

test.each([
  ["gains a prefix", "Snow", "Follow-up: Snow"],
  ["is not prefixed twice", "Follow-up: Snow", "Follow-up: Snow"],
  ["stays within the limit", "x".repeat(95), "x".repeat(95)],
])("a follow-up's title %s", (_description, title, expected) => {
  expect(createFollowUpTemplate(buildSentNotice({ title })).title).toBe(expected);
});
