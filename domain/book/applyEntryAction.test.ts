import * as v from "valibot";
import { getInstant } from "../../test/builders/attendance";
import {
  buildChangeIntent,
  buildDailyEntry,
  buildEntryAction,
  buildMeal,
  buildNap,
  buildToilet,
} from "../../test/builders/book";
import { applyEntryAction } from "./applyEntryAction";
import { entryActionSchema } from "./entryAction";

const draft = buildDailyEntry({ note: "Built a tower." });
const sentEntry = { ...draft, status: "sent", sentAt: getInstant("11:00") };

function buildSend() {
  return buildEntryAction({ intent: { type: "send" } });
}

function buildEdit(lateAdditionIds = ["late"]) {
  return buildEntryAction({
    intent: { type: "sendEdit", record: { ...draft, note: "Built two." }, lateAdditionIds },
  });
}

function applyActions(entry, ...actions) {
  return actions.reduce(
    (current, action) => applyEntryAction(current, action, false).value ?? current,
    entry,
  );
}

test("a retried add does not revive a removed row", () => {
  const meal = buildMeal();
  const addition = buildEntryAction({ intent: buildChangeIntent("meals", null, meal) });
  const removal = buildEntryAction({ intent: buildChangeIntent("meals", meal, null) });
  expect(applyActions(draft, addition, removal, addition).meals).toEqual([]);
});

test("a diaper in the hour that happens twice in Chicago is saved", () => {
  const date = "2026-11-01";
  const intent = buildChangeIntent("toilets", null, buildToilet({ at: "01:30" }));
  const action = v.parse(entryActionSchema, buildEntryAction({ date, timezone: "America/Chicago", intent }));
  expect(applyActions(buildDailyEntry({ date }), action).toilets).toMatchObject([{ at: "01:30" }]);
});

test("sending three times sends once and leaves the edit unused", () => {
  const firstSend = buildSend();
  expect(applyActions(draft, firstSend, buildSend(), buildSend())).toMatchObject({
    status: "sent",
    editedAt: null,
    appliedActionIds: [firstSend.id],
  });
});

test.each([
  ["an empty entry", buildDailyEntry({ note: " \n" }), "Nothing to send yet."],
  ["a nap in progress", buildDailyEntry({ naps: [buildNap({ end: null })] }), "End the nap before sending."],
])("%s cannot be sent", (_description, entry, expected) => {
  expect(applyEntryAction(entry, buildSend(), false).refusal.message).toBe(expected);
});

test("the one edit marks the entry as edited and keeps the time at which it was sent", () => {
  expect(applyActions(sentEntry, buildEdit())).toMatchObject({
    status: "edited",
    note: "Built two.",
    sentAt: sentEntry.sentAt,
  });
});

test("repeating the same edit changes nothing", () => {
  expect(applyEntryAction(applyActions(sentEntry, buildEdit()), buildEdit(), false).status).toBe("skipped");
});

test("a second edit is refused", () => {
  const outcome = applyEntryAction(applyActions(sentEntry, buildEdit()), buildEdit(["later"]), false);
  expect(outcome.refusal.message).toBe("This entry has already had its one edit.");
});

test.each([
  ["sent", draft, buildSend()],
  ["edited", sentEntry, buildEdit()],
])("a locked entry cannot be %s", (_verb, entry, action) => {
  expect(applyEntryAction(entry, action, true).refusal.message).toMatch(/locked/);
});

test.each([
  ["Send", sentEntry, false],
  ["the lock", draft, true],
])("a change after %s becomes a late addition", (_event, entry, isLocked) => {
  const action = buildEntryAction();
  expect(applyEntryAction(entry, action, isLocked)).toMatchObject({
    status: "late",
    lateAddition: { id: action.id, authorId: action.authorId, change: action.intent.change },
  });
});
