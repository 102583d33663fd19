import { updateReadRatio } from "../../backend/src/notices/readRatio";
import { requestNoticeRecount } from "../../backend/src/notices/requestNoticeRecount";
import { saveRoster } from "../../backend/src/office/saveRoster";
import { formatReadRatio } from "../../domain/notices/describeNotice";
import { NOTICE_PAGE_SIZE } from "../../domain/notices/notice";
import { recountNoticesOperation } from "../../domain/notices/operations";
import { callOperation } from "../../lib/firebase/callOperation";
import { buildSentNotice } from "../builders/notices";
import { buildStaffUser } from "../builders/office";
import { buildAccessTable, closeClients, createClientOfKind, getAccess } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";
import { markNoticeRead, storeNotice } from "../support/testNotices";
import { waitUntil } from "../support/waitUntil";

let facility;

async function setUpNotice() {
  facility = await createTestFacility();
  await storeNotice(facility, buildSentNotice({ audienceClassIds: ["robins"] }));
}

afterEach(closeClients);

function saveChild(id, fields, guardians = []) {
  const context = { facilityId: facility.id, caller: buildStaffUser({ role: "admin" }), now: new Date() };
  return saveRoster(context, { children: [{ id, getFields: () => fields }], guardians });
}

async function readRatio() {
  return formatReadRatio(await facility.readDocument("notices/farm"));
}

function waitForNotice(isReady) {
  return waitUntil(async () => isReady(await facility.readDocument("notices/farm")));
}

function waitForRosterRecount() {
  return waitForNotice(({ rosterReadAt }) => rosterReadAt);
}

async function recountAs(kind) {
  return callOperation(await createClientOfKind(facility, kind), recountNoticesOperation, {
    noticeIds: ["farm"],
  });
}

describe("the read ratio", () => {
  beforeEach(setUpNotice);

  test("simultaneous reads are all counted", async () => {
    await Promise.all(["ada", "bo", "cleo"].map((key) => markNoticeRead(facility, key, "farm")));
    await waitForNotice(({ readCount }) => readCount >= 3);
    expect(await readRatio()).toBe("3/3 read");
  });

  test("a read whose trigger is delivered again counts once", async () => {
    await markNoticeRead(facility, "ada", "farm");
    await Promise.all([updateReadRatio(facility.id, "farm"), updateReadRatio(facility.id, "farm")]);
    expect(await readRatio()).toBe("1/3 read");
  });

  test("the ratio stays at 100 % when a reader's child leaves", async () => {
    await Promise.all(["ada", "bo", "cleo"].map((key) => markNoticeRead(facility, key, "farm")));
    await saveChild("ben", { active: false });
    await waitForRosterRecount();
    expect(await readRatio()).toBe("2/2 read");
  });

  test("a reader whose child moves out of the audience no longer counts", async () => {
    await markNoticeRead(facility, "bo", "farm");
    await saveChild("ben", { classId: "wrens" });
    await waitForRosterRecount();
    expect(await readRatio()).toBe("0/2 read");
  });

  test("a read after another reader was deleted counts only the one who remains", async () => {
    await markNoticeRead(facility, "bo", "farm");
    await facility.deleteDocument(`guardians/${facility.getUid("bo")}`);
    await requestNoticeRecount(facility.id);
    await waitForRosterRecount();
    await markNoticeRead(facility, "ada", "farm");
    await waitForNotice(({ readCount }) => readCount > 0);
    expect(await readRatio()).toBe("1/2 read");
  });

  test("the guardian of a child who joins is added to the audience", async () => {
    const guardian = { id: "devi", name: "Devi Rao", phone: null };
    await saveChild("dev", { name: "Dev Rao", classId: "robins", guardianIds: ["devi"] }, [guardian]);
    await waitForRosterRecount();
    expect(await readRatio()).toBe("0/4 read");
  });

  test("a notice beyond the newest page is recounted on request", async () => {
    const newerNotices = Array.from({ length: NOTICE_PAGE_SIZE }, (_, index) =>
      buildSentNotice({ id: `newer-${index}`, sentAt: new Date() }),
    );
    await Promise.all(newerNotices.map((notice) => storeNotice(facility, notice)));
    await saveChild("ben", { active: false });
    await recountAs("owner");
    expect(await readRatio()).toBe("0/2 read");
  });
});

describe("access to recounts", () => {
  beforeAll(setUpNotice);

  test.each(buildAccessTable("owner", "class colleague", "other class", "admin"))(
    "%s requesting a recount is %s",
    async (kind, expected) => {
      expect(await getAccess(recountAs(kind))).toBe(expected);
    },
  );
});
