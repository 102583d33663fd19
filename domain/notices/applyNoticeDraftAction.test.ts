import {
  buildAttachment,
  buildDraftAction,
  buildDraftNotice,
  buildSentNotice,
} from "../../test/builders/notices";
import { applyNoticeDraftAction, isSupersededBy } from "./applyNoticeDraftAction";

const buildEdit = (changes, overrides = {}) => buildDraftAction({ type: "edit", changes }, overrides);
const ADD_MENU = buildDraftAction({ type: "addAttachment", attachment: buildAttachment() });
const DELETE = buildDraftAction({ type: "delete" });

test("the first change creates a draft owned by its author", () => {
  expect(applyNoticeDraftAction(null, buildEdit({ title: "Snow" }))).toMatchObject({
    value: { title: "Snow", status: "draft", createdBy: "maria", revision: 1 },
  });
});

test("an edit leaves the other fields alone", () => {
  const draft = buildDraftNotice();
  expect(applyNoticeDraftAction(draft, buildEdit({ title: "Zoo" })).value).toEqual({
    ...draft,
    title: "Zoo",
    revision: 2,
  });
});

test.each([
  ["an edit", buildEdit({ title: "Zoo" })],
  ["an attachment", ADD_MENU],
  ["a deletion", DELETE],
])("replaying %s changes nothing", (_description, action) => {
  const { value } = applyNoticeDraftAction(buildDraftNotice(), action);
  expect(applyNoticeDraftAction(value, action).status).toBe("skipped");
});

test("removing an attachment keeps the others", () => {
  const map = buildAttachment({ path: "map.pdf" });
  const draft = buildDraftNotice({ attachments: [buildAttachment(), map] });
  const removal = buildDraftAction({ type: "removeAttachment", path: "menu.pdf" });
  expect(applyNoticeDraftAction(draft, removal).value.attachments).toEqual([map]);
});

test("a sixth attachment is refused", () => {
  const attachments = Array.from({ length: 5 }, (_, index) => buildAttachment({ path: `${index}.pdf` }));
  expect(applyNoticeDraftAction(buildDraftNotice({ attachments }), ADD_MENU).status).toBe("refused");
});

test.each([
  ["edited", buildEdit({ title: "Zoo" })],
  ["deleted", DELETE],
])("a sent notice cannot be %s", (_description, action) => {
  expect(applyNoticeDraftAction(buildSentNotice(), action).status).toBe("refused");
});

test("another admin cannot edit the draft", () => {
  const edit = buildEdit({ title: "Zoo" }, { authorId: "deputy" });
  expect(applyNoticeDraftAction(buildDraftNotice(), edit).status).toBe("refused");
});

test.each([
  ["the same field", buildEdit({ body: "A" }), true],
  ["one more field", buildEdit({ body: "A", title: "Snow" }), false],
  ["another draft", buildEdit({ body: "A" }, { documentId: "menu" }), false],
  ["the attachments", ADD_MENU, false],
])("whether a body edit supersedes an earlier change to %s", (_description, earlier, expected) => {
  expect(isSupersededBy(earlier, buildEdit({ body: "AB" }))).toBe(expected);
});
