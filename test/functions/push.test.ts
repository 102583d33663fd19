import { randomUUID } from "node:crypto";
import { deliverPush } from "../../backend/src/push/deliverPush";
import { getDeliveryReference } from "../../backend/src/push/deliveryRecord";
import { connectAdminToEmulators } from "../../dev/emulatorAdmin";

jest.mock("firebase-functions/logger");

let gateway;
let request;

function buildRecipients(...tokens) {
  return tokens.map((pushToken, index) => ({ id: `recipient-${index}`, pushToken }));
}

function getSentBatches() {
  return gateway.send.mock.calls.map(([tokens]) => tokens);
}

beforeAll(() => connectAdminToEmulators());

beforeEach(() => {
  gateway = { send: jest.fn().mockResolvedValue({ failedTokens: [] }) };
  request = {
    payload: {
      title: "Snow",
      body: "Closing",
      facilityId: randomUUID(),
      subject: { type: "notice", id: "snow" },
    },
    revision: 0,
    priority: "high",
    recipients: buildRecipients("a", "b"),
  };
});

test("the gateway receives the tokens, the payload and the priority", async () => {
  await deliverPush(gateway, request);
  expect(gateway.send.mock.calls).toEqual([[["a", "b"], request.payload, "high"]]);
});

test("a repeated call pushes nothing and returns the first result", async () => {
  const firstResult = await deliverPush(gateway, request);
  expect(await deliverPush(gateway, request)).toEqual(firstResult);
  expect(getSentBatches()).toEqual([["a", "b"]]);
});

test("concurrent calls push once and both report the delivery", async () => {
  const results = await Promise.all([deliverPush(gateway, request), deliverPush(gateway, request)]);
  expect(getSentBatches()).toEqual([["a", "b"]]);
  expect(results.map(({ acceptedCount }) => acceptedCount)).toEqual([2, 2]);
});

test("another revision of the document is pushed again", async () => {
  await deliverPush(gateway, request);
  await deliverPush(gateway, { ...request, revision: 1 });
  expect(getSentBatches()).toHaveLength(2);
});

test("recipients who share a token get one push", async () => {
  await deliverPush(gateway, { ...request, recipients: buildRecipients("a", "a") });
  expect(getSentBatches()).toEqual([["a"]]);
});

test("a recipient without a token is not counted as accepted", async () => {
  const result = await deliverPush(gateway, { ...request, recipients: buildRecipients("a", null) });
  expect(result).toEqual({ status: "finished", acceptedCount: 1, failedCount: 0, noTokenCount: 1 });
});

test("1,200 tokens go in batches of at most 500", async () => {
  const tokens = Array.from({ length: 1_200 }, (_, index) => `token-${index}`);
  await deliverPush(gateway, { ...request, recipients: buildRecipients(...tokens) });
  expect(getSentBatches().map((batch) => batch.length)).toEqual([500, 500, 200]);
});

test("a batch that the gateway rejects is retried", async () => {
  gateway.send.mockRejectedValueOnce(new Error("Provider unavailable."));
  expect(await deliverPush(gateway, request)).toMatchObject({ status: "finished", acceptedCount: 2 });
  expect(getSentBatches()).toHaveLength(2);
});

test("a token that fails every attempt is retried alone and reported", async () => {
  gateway.send.mockResolvedValue({ failedTokens: ["b"] });
  expect(await deliverPush(gateway, request)).toMatchObject({
    status: "failed",
    acceptedCount: 1,
    failedCount: 1,
  });
  expect(getSentBatches()).toEqual([["a", "b"], ["b"], ["b"]]);
});

test("a call after a failure pushes only to the tokens that failed", async () => {
  await deliverPush({ send: async () => ({ failedTokens: ["b"] }) }, request);
  expect(await deliverPush(gateway, request)).toMatchObject({ status: "finished", acceptedCount: 2 });
  expect(getSentBatches()).toEqual([["b"]]);
});

test("a delivery whose invocation crashed resumes once its lease has expired", async () => {
  await getDeliveryReference(request.payload, 0).set({
    leaseExpiresAt: new Date(0),
    acceptedIds: ["recipient-0"],
  });
  await deliverPush(gateway, request);
  expect(getSentBatches()).toEqual([["b"]]);
});

test("a null gateway is reported as not set up", async () => {
  expect(await deliverPush(null, request)).toMatchObject({ status: "notSetUp", acceptedCount: 0 });
});
