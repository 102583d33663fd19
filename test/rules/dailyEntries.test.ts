import { deleteDoc, getDoc, getDocs, query, setDoc, updateDoc, where } from "firebase/firestore";
import { addDays } from "../../domain/time/zonedTime";
import { buildDailyEntry, buildNap } from "../builders/book";
import { buildAccessTable, getAccess } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";
import { setUpRulesTests } from "./rulesEnvironment";

const openAs = setUpRulesTests();
const CLASS_TEAM = ["owner", "class colleague", "admin"];
let facility;
let entryPath;

function buildEntry(overrides = {}) {
  return buildDailyEntry({
    date: facility.today,
    authorId: facility.getUid("noor"),
    updatedAt: new Date(),
    ...overrides,
  });
}

const storeEntry = (overrides) => facility.mergeDocument(entryPath, buildEntry(overrides));
const getReadAccess = (kind) => getAccess(getDoc(openAs(facility, kind).getDocument(entryPath)));
const getUpdateAccess = (kind, fields) =>
  getAccess(updateDoc(openAs(facility, kind).getDocument(entryPath), fields));
const getCreateAccess = (kind, entry) =>
  getAccess(setDoc(openAs(facility, kind).getDocument(`dailyEntries/${entry.id}`), entry));
const getListAccess = (kind, ...filters) =>
  getAccess(getDocs(query(openAs(facility, kind).getCollection("dailyEntries"), ...filters)));

/** Tests share one facility. One that changes more than the entry replaces it afterwards. */
async function replaceFacility() {
  facility = await createTestFacility();
  entryPath = `dailyEntries/amara_${facility.today}`;
}

beforeAll(replaceFacility);
beforeEach(() => facility.deleteDocument(entryPath));

describe("reading", () => {
  test.each(buildAccessTable(...CLASS_TEAM))("%s reading a draft is %s", async (kind, expected) => {
    await storeEntry({ status: "draft" });
    expect(await getReadAccess(kind)).toBe(expected);
  });

  test.each(buildAccessTable(...CLASS_TEAM, "guardian"))(
    "%s reading a sent entry is %s",
    async (kind, expected) => {
      await storeEntry({ status: "sent" });
      expect(await getReadAccess(kind)).toBe(expected);
    },
  );

  test.each(buildAccessTable(...CLASS_TEAM))("%s listing a class's entries is %s", async (kind, expected) => {
    expect(await getListAccess(kind, where("classId", "==", "robins"))).toBe(expected);
  });

  test.each(buildAccessTable("admin", "guardian"))(
    "%s listing a child's sent entries is %s",
    async (kind, expected) => {
      expect(
        await getListAccess(kind, where("childId", "==", "amara"), where("status", "in", ["sent", "edited"])),
      ).toBe(expected);
    },
  );

  test("a guardian cannot list entries that may be drafts", async () => {
    expect(await getListAccess("guardian", where("childId", "==", "amara"))).toBe("refused");
  });
});

describe("creating", () => {
  test.each(buildAccessTable(...CLASS_TEAM))("%s starting a draft is %s", async (kind, expected) => {
    expect(await getCreateAccess(kind, buildEntry({ authorId: openAs(facility, kind).uid }))).toBe(expected);
  });

  test.each([
    { authorId: "someone-else" },
    { status: "sent" },
    { parentReadAt: new Date(0) },
    { extra: true },
  ])("a new entry with %j is refused", async (fields) => {
    expect(await getCreateAccess("owner", buildEntry(fields))).toBe("refused");
  });

  test("a teacher cannot file another class's child under their own", async () => {
    expect(await getCreateAccess("owner", buildEntry({ childId: "zuri" }))).toBe("refused");
  });

  test("yesterday's entry cannot be started", async () => {
    expect(await getCreateAccess("owner", buildEntry({ date: addDays(facility.today, -1) }))).toBe("refused");
  });
});

describe("updating", () => {
  beforeEach(() => storeEntry({}));

  test.each(buildAccessTable("owner"))("%s writing to the draft is %s", async (kind, expected) => {
    expect(await getUpdateAccess(kind, { note: "x".repeat(2000) })).toBe(expected);
  });

  test.each(buildAccessTable())("%s deleting it is %s", async (kind, expected) => {
    expect(await getAccess(deleteDoc(openAs(facility, kind).getDocument(entryPath)))).toBe(expected);
  });

  test.each([
    ["note", "x".repeat(2001)],
    ["photoPaths", ["1", "2", "3", "4", "5", "6"]],
    ["meals", "soup"],
    ["temperature", 375],
    ["authorId", "someone-else"],
    ["childId", "ben"],
    ["classId", "wrens"],
    ["parentReadAt", new Date(0)],
    ["updatedAt", new Date("2999-01-01")],
  ])("a bad %s is refused", async (field, value) => {
    expect(await getUpdateAccess("owner", { [field]: value })).toBe("refused");
  });

  test.each([
    ["draft", { status: "sent", sentAt: new Date(0) }, "allowed"],
    ["draft", { status: "edited", editedAt: new Date(0) }, "refused"],
    ["sent", { status: "edited", editedAt: new Date(0), note: "Changed" }, "allowed"],
    ["sent", { note: "Changed" }, "refused"],
    ["sent", { status: "draft" }, "refused"],
    ["edited", { editedAt: new Date(0), note: "Changed again" }, "refused"],
    ["edited", { status: "sent", sentAt: new Date(0) }, "refused"],
  ])("from %s, writing %j is %s", async (status, fields, expected) => {
    await storeEntry({ status });
    expect(await getUpdateAccess("owner", fields)).toBe(expected);
  });

  test.each([
    [["first", "second"], "allowed"],
    [["second"], "refused"],
  ])("replacing the first nap correction with %j is %s", async (ids, expected) => {
    const buildCorrection = (id) => ({ id, authorId: "noor", at: new Date(0), nap: buildNap({ id: "nap" }) });
    await storeEntry({ napCorrections: [buildCorrection("first")] });
    expect(await getUpdateAccess("owner", { napCorrections: ids.map(buildCorrection) })).toBe(expected);
  });
});

describe("losing access", () => {
  beforeEach(() => storeEntry({}));
  afterEach(replaceFacility);

  test("a guardian who is removed from the child loses access at once", async () => {
    await storeEntry({ status: "sent" });
    await facility.mergeDocument("children/amara", { guardianIds: [] });
    expect(await getReadAccess("guardian")).toBe("refused");
  });

  test("the entry locks when its day ends", async () => {
    await facility.reference.update({ dayEnds: { [facility.today]: new Date(Date.now() - 1000) } });
    expect(await getUpdateAccess("owner", { note: "Too late" })).toBe("refused");
  });

  test("an author who has left the class team cannot write it", async () => {
    await facility.mergeDocument(`staff/${facility.getUid("noor")}`, { classIds: ["wrens"] });
    expect(await getUpdateAccess("owner", { note: "Changed" })).toBe("refused");
  });
});
