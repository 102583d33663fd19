import { buildDraftAction, buildDraftNotice, buildSentNotice } from "../../test/builders/notices";
import { buildNoticeList } from "./noticeList";

const RETITLE = { type: "edit", changes: { title: "Zoo" } };
const buildItem = (intent, sync = { status: "pending" }) => ({
  sequence: 1,
  label: "",
  action: buildDraftAction(intent),
  sync,
});

test("a draft that exists only in the queue is listed before sent notices", () => {
  const notices = buildNoticeList([], [buildSentNotice({ id: "snow" })], [buildItem(RETITLE)]);
  expect(notices.map(({ id }) => id)).toEqual(["farm", "snow"]);
});

test("a queued deletion hides a stored draft", () => {
  expect(buildNoticeList([buildDraftNotice()], [], [buildItem({ type: "delete" })])).toEqual([]);
});

test("committed edits do not bring a sent notice back as a draft", () => {
  const sent = buildSentNotice();
  expect(buildNoticeList([], [sent], [buildItem(RETITLE, { status: "committed", revision: 1 })])).toEqual([
    sent,
  ]);
});

test("a committed edit does not hide a later one from another device", () => {
  const stored = buildDraftNotice({ title: "Aquarium", revision: 3 });
  expect(buildNoticeList([stored], [], [buildItem(RETITLE, { status: "committed", revision: 2 })])).toEqual([
    stored,
  ]);
});
