import { randomUUID } from "node:crypto";
import { deleteDoc, getDoc, getDocs, orderBy, query, setDoc, updateDoc, where } from "firebase/firestore";
import { MAX_FILE_BYTES } from "../../domain/media/mediaFile";
import { buildAttachment, buildDraftNotice, buildSentNotice } from "../builders/notices";
import { buildAccessTable, getAccess } from "../support/testClient";
import {
  createTestFacility,
  DEFAULT_CHILDREN,
  DEFAULT_GUARDIANS,
  DEFAULT_STAFF,
} from "../support/testFacility";
import { storeNotice } from "../support/testNotices";
import { setUpRulesTests } from "./rulesEnvironment";

const openAs = setUpRulesTests();
const ACTIVE_STAFF = ["owner", "class colleague", "other class", "admin"];
let facility;
let id;

beforeAll(async () => {
  facility = await createTestFacility({
    staff: [...DEFAULT_STAFF, { loginId: "deputy", role: "admin" }],
    guardians: [...DEFAULT_GUARDIANS, { id: "former" }],
    children: [...DEFAULT_CHILDREN, { id: "withdrawn", active: false, guardianIds: ["former"] }],
  });
});

beforeEach(() => {
  id = randomUUID();
});

function getNoticeAs(kind) {
  return openAs(facility, kind).getDocument(`notices/${id}`);
}

function createDraftAs(kind, overrides = {}) {
  const draft = buildDraftNotice({
    id,
    facilityId: facility.id,
    createdBy: openAs(facility, kind).uid,
    ...overrides,
  });
  return getAccess(setDoc(getNoticeAs(kind), draft));
}

function listAs(kind, collectionName, ...constraints) {
  return getAccess(getDocs(query(openAs(facility, kind).getCollection(collectionName), ...constraints)));
}

function buildOwnAttachment(overrides = {}) {
  return buildAttachment({
    path: `facilities/${facility.id}/notices/${id}/${randomUUID()}.pdf`,
    ...overrides,
  });
}

describe("a new draft", () => {
  test.each(buildAccessTable("admin"))("%s creating it is %s", async (kind, expected) => {
    expect(await createDraftAs(kind)).toBe(expected);
  });

  test.each([
    ["another author", { createdBy: "someone" }],
    ["the status sent", { status: "sent" }],
    ["a read count", { readCount: 1 }],
    ["a title of 101 characters", { title: "x".repeat(101) }],
    ["a body of 5,001 characters", { body: "x".repeat(5_001) }],
    ["an unknown category", { category: "advert" }],
    ["an unknown field", { pinned: true }],
  ])("is refused with %s", async (_description, overrides) => {
    expect(await createDraftAs("admin", overrides)).toBe("refused");
  });

  test.each([
    ["is over 10 MB", { size: MAX_FILE_BYTES + 1 }],
    ["has another type", { mime: "text/html" }],
    ["belongs to another facility", { path: "facilities/other/notices/farm/menu.pdf" }],
  ])("is refused when an attachment %s", async (_description, overrides) => {
    expect(await createDraftAs("admin", { attachments: [buildOwnAttachment(overrides)] })).toBe("refused");
  });

  test("is refused with six attachments", async () => {
    const attachments = Array.from({ length: 6 }, () => buildOwnAttachment());
    expect(await createDraftAs("admin", { attachments })).toBe("refused");
  });
});

describe("a stored draft", () => {
  const AUTHOR_ONLY = [...buildAccessTable("admin"), ["deputy", "refused"]];

  beforeEach(() => storeNotice(facility, buildDraftNotice({ id })));

  test.each([...buildAccessTable("admin"), ["deputy", "allowed"]])(
    "%s reading it is %s",
    async (kind, expected) => {
      expect(await getAccess(getDoc(getNoticeAs(kind)))).toBe(expected);
    },
  );

  test.each(AUTHOR_ONLY)("%s changing it is %s", async (kind, expected) => {
    expect(await getAccess(updateDoc(getNoticeAs(kind), { title: "Zoo", revision: 2 }))).toBe(expected);
  });

  test.each(AUTHOR_ONLY)("%s deleting it is %s", async (kind, expected) => {
    expect(await getAccess(deleteDoc(getNoticeAs(kind)))).toBe(expected);
  });

  test("its author can fill it to every limit at once", async () => {
    const attachments = Array.from({ length: 5 }, () => buildOwnAttachment({ size: MAX_FILE_BYTES }));
    const changes = { title: "x".repeat(100), body: "x".repeat(5_000), attachments, revision: 2 };
    expect(await getAccess(updateDoc(getNoticeAs("admin"), changes))).toBe("allowed");
  });

  test.each([
    ["status", "sent"],
    ["sentAt", new Date(0)],
    ["readCount", 1],
    ["audienceCount", 1],
    ["formerReaderCount", 1],
    ["lastRemindAt", new Date(0)],
    ["reminderCount", 1],
    ["push", { status: "finished" }],
    ["createdBy", "someone"],
  ])("its author cannot write %s", async (field, value) => {
    expect(await getAccess(updateDoc(getNoticeAs("admin"), { [field]: value, revision: 2 }))).toBe("refused");
  });

  test("a teacher cannot list it", async () => {
    expect(await listAs("owner", "notices", where("status", "==", "draft"))).toBe("refused");
  });
});

describe("a notice sent to Wrens", () => {
  beforeEach(() => storeNotice(facility, buildSentNotice({ id, audienceClassIds: ["wrens"] })));

  test.each(buildAccessTable(...ACTIVE_STAFF, "guardian"))("%s reading it is %s", async (kind, expected) => {
    expect(await getAccess(getDoc(getNoticeAs(kind)))).toBe(expected);
  });

  test.each(buildAccessTable(...ACTIVE_STAFF, "guardian"))("%s listing it is %s", async (kind, expected) => {
    const filters = [
      where("status", "==", "sent"),
      where("audienceClassIds", "array-contains-any", ["robins", "wrens"]),
    ];
    expect(await listAs(kind, "notices", ...filters, orderBy("sentAt", "desc"))).toBe(expected);
  });

  test.each(buildAccessTable())("%s changing it is %s", async (kind, expected) => {
    expect(await getAccess(updateDoc(getNoticeAs(kind), { title: "Zoo", revision: 2 }))).toBe(expected);
  });

  test.each(buildAccessTable())("%s deleting it is %s", async (kind, expected) => {
    expect(await getAccess(deleteDoc(getNoticeAs(kind)))).toBe(expected);
  });

  test("its author cannot replace it with a draft", async () => {
    expect(await createDraftAs("admin", { revision: 2 })).toBe("refused");
  });

  test.each([{ readCount: 3 }, { lastRemindAt: new Date(0) }])(
    "its author cannot write %j",
    async (changes) => {
      expect(await getAccess(updateDoc(getNoticeAs("admin"), changes))).toBe("refused");
    },
  );
});

test.each([...buildAccessTable(...ACTIVE_STAFF, "guardian", "other guardian"), ["former", "refused"]])(
  "%s listing the notices to all parents is %s",
  async (kind, expected) => {
    const filters = [where("status", "==", "sent"), where("audienceClassIds", "==", [])];
    expect(await listAs(kind, "notices", ...filters, orderBy("sentAt", "desc"))).toBe(expected);
  },
);

describe("a read mark on a notice sent to Wrens", () => {
  beforeEach(() => storeNotice(facility, buildSentNotice({ id, audienceClassIds: ["wrens"] })));

  function getMarkAs(kind, guardianKey = "ada") {
    return openAs(facility, kind).getDocument(`noticeReads/${id}_${facility.getUid(guardianKey)}`);
  }

  function writeMarkAs(kind, guardianKey = "ada", overrides = {}) {
    const mark = { noticeId: id, guardianId: facility.getUid(guardianKey), readAt: new Date(), ...overrides };
    return getAccess(setDoc(getMarkAs(kind, guardianKey), mark));
  }

  test.each(buildAccessTable("guardian"))("%s writing it is %s", async (kind, expected) => {
    expect(await writeMarkAs(kind)).toBe(expected);
  });

  test.each(buildAccessTable(...ACTIVE_STAFF, "guardian"))("%s reading it is %s", async (kind, expected) => {
    await writeMarkAs("guardian");
    expect(await getAccess(getDoc(getMarkAs(kind)))).toBe(expected);
  });

  test.each(buildAccessTable(...ACTIVE_STAFF, "guardian"))("%s listing it is %s", async (kind, expected) => {
    expect(await listAs(kind, "noticeReads", where("guardianId", "==", facility.getUid("ada")))).toBe(
      expected,
    );
  });

  test("a guardian outside the audience cannot write their own", async () => {
    expect(await writeMarkAs("bo", "bo")).toBe("refused");
  });

  test("it cannot be written under a second id", async () => {
    const { uid, getDocument } = openAs(facility, "guardian");
    const mark = { noticeId: id, guardianId: uid, readAt: new Date() };
    expect(await getAccess(setDoc(getDocument(`noticeReads/again_${uid}`), mark))).toBe("refused");
  });

  test.each([{ readAt: "today" }, { note: "Thanks" }])("it is refused with %j", async (overrides) => {
    expect(await writeMarkAs("guardian", "ada", overrides)).toBe("refused");
  });

  test("it cannot be rewritten", async () => {
    await writeMarkAs("guardian");
    expect(await writeMarkAs("guardian")).toBe("refused");
  });

  test("it cannot be deleted", async () => {
    await writeMarkAs("guardian");
    expect(await getAccess(deleteDoc(getMarkAs("guardian")))).toBe("refused");
  });

  test("it cannot be written while the notice is a draft", async () => {
    await facility.mergeDocument(`notices/${id}`, { status: "draft" });
    expect(await writeMarkAs("guardian")).toBe("refused");
  });
});

describe("a staff member's seen mark", () => {
  const getViewAs = (kind) => openAs(facility, kind).getDocument(`noticeViews/${facility.getUid("noor")}`);

  test.each(buildAccessTable("owner"))("%s writing it is %s", async (kind, expected) => {
    expect(await getAccess(setDoc(getViewAs(kind), { seenUntil: new Date() }))).toBe(expected);
  });

  test.each(buildAccessTable("owner"))("%s reading it is %s", async (kind, expected) => {
    expect(await getAccess(getDoc(getViewAs(kind)))).toBe(expected);
  });
});
