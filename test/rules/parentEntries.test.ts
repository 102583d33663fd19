import {
  deleteDoc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { buildParentEntry } from "../builders/book";
import { buildAccessTable, getAccess } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";
import { setUpRulesTests } from "./rulesEnvironment";

const openAs = setUpRulesTests();
const CLASS_TEAM = ["owner", "class colleague", "admin"];
let facility;
let entryPath;

/** Writes as the parent app does: a merge, which leaves the read mark alone. */
function getWriteAccess(kind, overrides = {}) {
  const { uid, getDocument } = openAs(facility, kind);
  const { staffReadAt, staffReadBy, ...fields } = buildParentEntry({ date: facility.today, authorId: uid });
  return getAccess(
    setDoc(getDocument(entryPath), { ...fields, sentAt: serverTimestamp(), ...overrides }, { merge: true }),
  );
}

beforeAll(async () => {
  facility = await createTestFacility();
  entryPath = `parentEntries/amara_${facility.today}`;
});

beforeEach(() =>
  Promise.all([
    facility.deleteDocument(entryPath),
    facility.mergeDocument("children/amara", { guardianIds: [facility.getUid("ada")] }),
  ]),
);

test.each(buildAccessTable("guardian"))("%s sending a parent entry is %s", async (kind, expected) => {
  expect(await getWriteAccess(kind)).toBe(expected);
});

test.each([
  ["guardian", "allowed"],
  ["other guardian", "refused"],
])("%s checking whether an entry exists is %s", async (kind, expected) => {
  expect(await getAccess(getDoc(openAs(facility, kind).getDocument(entryPath)))).toBe(expected);
});

test.each([
  ["message", "x".repeat(2001)],
  ["breakfast", 5],
  ["temperature", 98.6],
  ["sleepHome", { from: "8pm", to: "06:00" }],
  ["classId", "wrens"],
  ["childId", "zuri"],
  ["authorId", "someone-else"],
  ["sentAt", new Date(0)],
  ["staffReadAt", new Date(0)],
  ["extra", true],
])("a parent entry with a bad %s is refused", async (field, value) => {
  expect(await getWriteAccess("guardian", { [field]: value })).toBe("refused");
});

describe("once staff have read it", () => {
  beforeEach(() =>
    facility.mergeDocument(
      entryPath,
      buildParentEntry({
        date: facility.today,
        authorId: facility.getUid("ada"),
        staffReadAt: new Date(),
        staffReadBy: "noor",
      }),
    ),
  );

  test.each(buildAccessTable(...CLASS_TEAM, "guardian"))("%s reading it is %s", async (kind, expected) => {
    expect(await getAccess(getDoc(openAs(facility, kind).getDocument(entryPath)))).toBe(expected);
  });

  test.each(buildAccessTable(...CLASS_TEAM))("%s listing the class's is %s", async (kind, expected) => {
    const entries = openAs(facility, kind).getCollection("parentEntries");
    expect(await getAccess(getDocs(query(entries, where("classId", "==", "robins"))))).toBe(expected);
  });

  test.each(buildAccessTable("guardian"))("%s changing it is %s", async (kind, expected) => {
    expect(await getWriteAccess(kind, { message: "Dad collects after all." })).toBe(expected);
  });

  test.each(buildAccessTable())("%s writing the read mark is %s", async (kind, expected) => {
    const fields = { staffReadAt: serverTimestamp(), sentAt: serverTimestamp() };
    expect(await getAccess(updateDoc(openAs(facility, kind).getDocument(entryPath), fields))).toBe(expected);
  });

  test.each(buildAccessTable())("%s deleting it is %s", async (kind, expected) => {
    expect(await getAccess(deleteDoc(openAs(facility, kind).getDocument(entryPath)))).toBe(expected);
  });

  test("it cannot change without becoming unread", async () => {
    expect(
      await getAccess(updateDoc(openAs(facility, "guardian").getDocument(entryPath), { message: "New" })),
    ).toBe("refused");
  });

  test("the child's second guardian cannot overwrite it", async () => {
    await facility.mergeDocument("children/amara", { guardianIds: ["ada", "bo"].map(facility.getUid) });
    expect(await getWriteAccess("other guardian")).toBe("refused");
  });
});
