import { buildChild, buildClassRoom, buildGuardian } from "../../test/builders/office";
import { deriveGuardianLinks } from "../office/guardian";
import { buildReadStatus } from "./readStatus";

const activeChildren = [
  buildChild({ id: "amara", name: "Amara", guardianIds: ["ada", "abe"] }),
  buildChild({ id: "ben", name: "Ben", guardianIds: ["bo"] }),
  buildChild({ id: "yuki", name: "Yuki", classId: "wrens", guardianIds: [] }),
  buildChild({ id: "zuri", name: "Zuri", classId: "wrens", guardianIds: ["ada"] }),
];
const roster = {
  classes: ["robins", "wrens"].map((id) => buildClassRoom({ id })),
  activeChildren,
  guardians: ["abe", "ada", "bo", "former"].map((id) =>
    buildGuardian({ id, name: id, ...deriveGuardianLinks(id, activeChildren) }),
  ),
};

const getIds = (documents) => documents.map(({ id }) => id);

function buildStatus(audienceClassIds, ...readerIds) {
  const reads = readerIds.map((guardianId) => ({
    id: guardianId,
    noticeId: "farm",
    guardianId,
    readAt: new Date(1),
  }));
  return buildReadStatus(audienceClassIds, reads, roster);
}

test("one guardian's read takes their child off the list to call", () => {
  expect(buildStatus(["robins"], "abe").unreachedChildren.map(({ child }) => child.id)).toEqual(["ben"]);
});

test("a child with no guardian stays on the list to call", () => {
  expect(buildStatus(["wrens"], "ada").unreachedChildren).toMatchObject([
    { child: { id: "yuki" }, guardians: [] },
  ]);
});

test("the unread are the guardians of active children, each once", () => {
  expect(getIds(buildStatus([]).unreadRecipients)).toEqual(["abe", "ada", "bo"]);
});

test("parents are grouped by class into read and unread", () => {
  const groups = buildStatus([], "ada").classes.map(({ classRoom, read, unread }) => [
    classRoom.id,
    getIds(read),
    getIds(unread),
  ]);
  expect(groups).toEqual([
    ["robins", ["ada"], ["abe", "bo"]],
    ["wrens", ["ada"], []],
  ]);
});

test("a read by a guardian who must not collect the child leaves the other guardian to call", () => {
  const child = { ...activeChildren[0], doNotRelease: [{ name: "Abe", note: "Court order" }] };
  const reads = [{ id: "abe", noticeId: "farm", guardianId: "abe", readAt: new Date(1) }];
  const { unreachedChildren } = buildReadStatus([], reads, { ...roster, activeChildren: [child] });
  expect(unreachedChildren).toMatchObject([{ child, guardians: [{ id: "ada" }] }]);
});

test("a guardian who must not collect a child is marked in that child's class alone", () => {
  const [amara, ...otherChildren] = activeChildren;
  const child = { ...amara, doNotRelease: [{ name: "Ada", note: "Court order" }] };
  const { classes } = buildReadStatus([], [], { ...roster, activeChildren: [child, ...otherChildren] });
  expect(classes.map(({ unread }) => getIds(unread.filter(({ isBarred }) => isBarred)))).toEqual([
    ["ada"],
    [],
  ]);
});
