import { deleteDoc, getDoc, getDocs, query, setDoc, updateDoc, where } from "firebase/firestore";
import { buildLateAddition, buildSleepCheck } from "../builders/book";
import { buildAccessTable, getAccess } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";
import { setUpRulesTests } from "./rulesEnvironment";

const openAs = setUpRulesTests();
const CLASS_TEAM_ACCESS = buildAccessTable("owner", "class colleague", "admin");
const COMMON_BAD_FIELDS = [
  ["authorId", "someone-else"],
  ["at", new Date("2999-01-01")],
  ["date", "today"],
  ["extra", true],
];
let facility;

beforeAll(async () => {
  facility = await createTestFacility();
});

describe.each([
  {
    collectionName: "lateAdditions",
    buildRecord: buildLateAddition,
    badFields: [
      ["childId", "zuri"],
      ["change", { field: "status", before: "sent", after: "draft" }],
      ["change", { field: "note", before: "", after: "x".repeat(2001) }],
    ],
  },
  {
    collectionName: "sleepChecks",
    buildRecord: buildSleepCheck,
    badFields: [
      ["observations", []],
      ["observations", "back"],
    ],
  },
])("$collectionName", ({ collectionName, buildRecord, badFields }) => {
  const storedPath = `${collectionName}/stored`;
  const getStoredDocument = (kind) => openAs(facility, kind).getDocument(storedPath);

  function getCreateAccess(kind, overrides = {}) {
    const { uid, getDocument } = openAs(facility, kind);
    const record = buildRecord({ authorId: uid, date: facility.today, at: new Date(), ...overrides });
    return getAccess(setDoc(getDocument(`${collectionName}/${record.id}`), record));
  }

  beforeAll(() =>
    facility.mergeDocument(storedPath, buildRecord({ id: "stored", authorId: facility.getUid("noor") })),
  );

  test.each(CLASS_TEAM_ACCESS)("%s creating one is %s", async (kind, expected) => {
    expect(await getCreateAccess(kind)).toBe(expected);
  });

  test.each([...COMMON_BAD_FIELDS, ...badFields])("one with a bad %s is refused", async (field, value) => {
    expect(await getCreateAccess("owner", { [field]: value })).toBe("refused");
  });

  test.each(CLASS_TEAM_ACCESS)("%s reading one is %s", async (kind, expected) => {
    expect(await getAccess(getDoc(getStoredDocument(kind)))).toBe(expected);
  });

  test.each(CLASS_TEAM_ACCESS)("%s listing a class's is %s", async (kind, expected) => {
    const records = openAs(facility, kind).getCollection(collectionName);
    expect(await getAccess(getDocs(query(records, where("classId", "==", "robins"))))).toBe(expected);
  });

  test.each(buildAccessTable())("%s editing one is %s", async (kind, expected) => {
    expect(await getAccess(updateDoc(getStoredDocument(kind), { at: new Date() }))).toBe(expected);
  });

  test.each(buildAccessTable())("%s deleting one is %s", async (kind, expected) => {
    expect(await getAccess(deleteDoc(getStoredDocument(kind)))).toBe(expected);
  });
});
