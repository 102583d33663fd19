import * as v from "valibot";
import { createNoticeFunctions } from "../../backend/src/notices/functions";
import { fetchPushes } from "../../dev/standIns/pushLog";
import { noticeContentSchema } from "../../domain/notices/notice";
import {
  remindUnreadOperation,
  retryNoticePushOperation,
  sendNoticeOperation,
} from "../../domain/notices/operations";
import { MINUTE_MS } from "../../domain/time/zonedTime";
import { callOperation } from "../../lib/firebase/callOperation";
import { buildDraftNotice, buildSentNotice } from "../builders/notices";
import {
  buildAccessTable,
  closeClients,
  createClientOfKind,
  createSignedInClient,
  getAccess,
} from "../support/testClient";
import { createTestFacility, DEFAULT_STAFF } from "../support/testFacility";
import { markNoticeRead, storeNotice } from "../support/testNotices";
import { waitUntil } from "../support/waitUntil";

const INPUT = { noticeId: "farm", content: v.parse(noticeContentSchema, buildDraftNotice()) };
let facility;

async function setUpFacility() {
  facility = await createTestFacility({ staff: [...DEFAULT_STAFF, { loginId: "deputy", role: "admin" }] });
}

afterEach(closeClients);

async function callAsAuthor(operation, input = INPUT) {
  return callOperation(await createSignedInClient(facility, "maria"), operation, input);
}

function readNotice() {
  return facility.readDocument("notices/farm");
}

function waitForPushResult() {
  return waitUntil(async () => (await readNotice()).push);
}

async function sendDraft(overrides = {}) {
  await storeNotice(facility, buildDraftNotice(overrides));
  await callAsAuthor(sendNoticeOperation, { ...INPUT, content: { ...INPUT.content, ...overrides } });
  return waitForPushResult();
}

async function countPushes(guardianKey) {
  return (await fetchPushes(facility.getPushToken(guardianKey))).length;
}

/** Runs the trigger in this process, as the platform would on one delivery of its event. */
function deliverPushEvent(pushGateway, time = new Date()) {
  return createNoticeFunctions({ pushGateway }).onNoticePushRequested.run({
    time: time.toISOString(),
    params: { facilityId: facility.id, pushId: "farm_0" },
    data: { data: () => ({ noticeId: "farm", reminderCount: 0 }) },
  });
}

describe.each([
  ["sending", sendNoticeOperation, buildDraftNotice()],
  ["reminding", remindUnreadOperation, buildSentNotice()],
  ["retrying a push", retryNoticePushOperation, buildSentNotice()],
])("%s", (_description, operation, notice) => {
  beforeAll(async () => {
    await setUpFacility();
    await storeNotice(facility, notice);
  });

  test.each(buildAccessTable("admin"))("by %s is %s", async (kind, expected) => {
    expect(await getAccess(callOperation(await createClientOfKind(facility, kind), operation, INPUT))).toBe(
      expected,
    );
  });
});

describe("a letter sent to all parents", () => {
  beforeAll(async () => {
    await setUpFacility();
    await sendDraft();
  });

  test("is marked sent to every guardian, with no reads", async () => {
    expect(await readNotice()).toMatchObject({
      status: "sent",
      sentAt: expect.any(Date),
      audienceCount: 3,
      readCount: 0,
    });
  });

  test("is pushed once to a guardian of siblings", async () => {
    expect(await countPushes("ada")).toBe(1);
  });

  test("is pushed at normal priority", async () => {
    expect(await fetchPushes(facility.getPushToken("bo"))).toMatchObject([{ priority: "normal" }]);
  });

  test("requests no second push when it is sent again after a lost reply", async () => {
    await callAsAuthor(sendNoticeOperation);
    expect(await facility.listDocuments("noticePushes")).toHaveLength(1);
  });
});

describe("an emergency notice sent to Wrens", () => {
  beforeAll(async () => {
    await setUpFacility();
    await sendDraft({ category: "emergency", audienceClassIds: ["wrens"] });
  });

  test("is pushed only to that class", async () => {
    expect([await countPushes("ada"), await countPushes("bo")]).toEqual([1, 0]);
  });

  test("is pushed at high priority", async () => {
    expect(await fetchPushes(facility.getPushToken("ada"))).toMatchObject([{ priority: "high" }]);
  });
});

describe("sending a draft", () => {
  beforeAll(setUpFacility);

  test("is refused for an admin who is not its author", async () => {
    await storeNotice(facility, buildDraftNotice());
    const deputy = await createSignedInClient(facility, "deputy");
    expect(await getAccess(callOperation(deputy, sendNoticeOperation, INPUT))).toBe("refused");
  });

  test("is refused when another device has changed it since the confirmation", async () => {
    await storeNotice(facility, buildDraftNotice({ audienceClassIds: ["wrens"] }));
    await expect(callAsAuthor(sendNoticeOperation)).rejects.toThrow("The saved draft differs");
  });

  test.each([
    [{ title: "  " }, "Enter a title."],
    [{ body: "" }, "Write a message."],
    [{ audienceClassIds: ["empty-class"] }, "No parents are in this audience."],
  ])("with %j is refused", async (overrides, message) => {
    await expect(sendDraft(overrides)).rejects.toThrow(message);
  });
});

describe("the push trigger", () => {
  const failingGateway = { send: async () => ({ failedTokens: [facility.getPushToken("bo")] }) };

  beforeEach(async () => {
    await setUpFacility();
    await storeNotice(facility, buildSentNotice({ push: null }));
  });

  test("pushes once when it is delivered twice", async () => {
    const gateway = { send: jest.fn().mockResolvedValue({ failedTokens: [] }) };
    await deliverPushEvent(gateway);
    await deliverPushEvent(gateway);
    expect(gateway.send).toHaveBeenCalledTimes(1);
  });

  test("asks for redelivery after a gateway failure", async () => {
    await expect(deliverPushEvent(failingGateway)).rejects.toThrow("failedCount=1");
  });

  test("gives up on an old event and leaves the failure on the notice", async () => {
    await deliverPushEvent(failingGateway, new Date(0));
    expect((await readNotice()).push).toEqual({
      status: "failed",
      acceptedCount: 1,
      failedCount: 1,
      noTokenCount: 1,
    });
  });

  test("can be retried by an admin, for only the guardians that failed", async () => {
    await deliverPushEvent(failingGateway, new Date(0));
    await callAsAuthor(retryNoticePushOperation);
    expect([await countPushes("ada"), await countPushes("bo")]).toEqual([0, 1]);
  });

  test("records that push is not set up when there is no gateway", async () => {
    await deliverPushEvent(null);
    expect((await readNotice()).push).toMatchObject({ status: "notSetUp", acceptedCount: 0 });
  });
});

describe("a reminder", () => {
  const getPastInstant = (minutes) => new Date(Date.now() - minutes * MINUTE_MS);

  beforeEach(setUpFacility);

  test("goes only to guardians who have not read the notice", async () => {
    await storeNotice(facility, buildSentNotice());
    await markNoticeRead(facility, "ada", "farm");
    await callAsAuthor(remindUnreadOperation);
    await waitForPushResult();
    expect([await countPushes("ada"), await countPushes("bo")]).toEqual([0, 1]);
  });

  test("is refused within an hour of the last", async () => {
    await storeNotice(facility, buildSentNotice({ lastRemindAt: getPastInstant(58), reminderCount: 1 }));
    await expect(callAsAuthor(remindUnreadOperation)).rejects.toThrow("less than an hour ago");
  });

  test("is allowed an hour after the last", async () => {
    await storeNotice(facility, buildSentNotice({ lastRemindAt: getPastInstant(60), reminderCount: 1 }));
    await callAsAuthor(remindUnreadOperation);
    expect((await readNotice()).reminderCount).toBe(2);
  });

  test("goes out once when two admins press together", async () => {
    await storeNotice(facility, buildSentNotice());
    const admins = await Promise.all(["maria", "deputy"].map((key) => createSignedInClient(facility, key)));
    const results = await Promise.allSettled(
      admins.map((admin) => callOperation(admin, remindUnreadOperation, INPUT)),
    );
    await waitForPushResult();
    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
    expect(await countPushes("bo")).toBe(1);
  });
});
