import { randomUUID } from "node:crypto";
import { createMemoryStorage } from "../../test/support/memoryStorage";
import { createPushRegistrar, RETRY_DELAY_MS } from "./pushRegistrar";

const NOOR = { facilityId: "maple-lane", uid: "noor" };
const SAM = { facilityId: "maple-lane", uid: "sam" };

let dependencies;
let uidsByRegistrationId;
let isOnline;

function assertOnline() {
  if (!isOnline) throw new Error("Network request failed.");
}

beforeEach(() => {
  jest.useFakeTimers();
  isOnline = true;
  uidsByRegistrationId = new Map();
  dependencies = {
    storage: createMemoryStorage(),
    createId: randomUUID,
    pushGateway: { register: jest.fn(async () => ({ status: "granted", token: "tablet" })) },
    tokenApi: {
      async saveToken({ registrationId }, { uid }) {
        assertOnline();
        uidsByRegistrationId.set(registrationId, uid);
      },
      async releaseToken({ registrationId }) {
        assertOnline();
        uidsByRegistrationId.delete(registrationId);
      },
    },
  };
});

afterEach(() => jest.useRealTimers());

const getTokenHolders = () => [...uidsByRegistrationId.values()];

async function setSubscriber(registrar, subscriber) {
  registrar.setSubscriber(subscriber);
  await jest.advanceTimersByTimeAsync(0);
}

async function startRegistrar(subscriber) {
  const registrar = createPushRegistrar(dependencies);
  await setSubscriber(registrar, subscriber);
  return registrar;
}

async function restoreConnection() {
  isOnline = true;
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
}

test("a restart reuses the device's registration", async () => {
  await startRegistrar(NOOR);
  await startRegistrar(NOOR);
  expect(getTokenHolders()).toEqual(["noor"]);
});

test("push is reported as on only once the server holds the token", async () => {
  isOnline = false;
  const { store } = await startRegistrar(NOOR);
  expect(store.getState().status).toBe("pending");
  await restoreConnection();
  expect(store.getState().status).toBe("on");
});

test("a retry does not ask for permission again", async () => {
  isOnline = false;
  await startRegistrar(NOOR);
  await restoreConnection();
  expect(dependencies.pushGateway.register).toHaveBeenCalledTimes(1);
});

test("withdrawn permission releases the token", async () => {
  await startRegistrar(NOOR);
  dependencies.pushGateway.register.mockResolvedValue({ status: "denied" });
  await startRegistrar(NOOR);
  expect(getTokenHolders()).toEqual([]);
});

test("a token that an earlier process could not release is released while signed out", async () => {
  await startRegistrar(NOOR);
  await startRegistrar(null);
  expect(getTokenHolders()).toEqual([]);
});

test("after an offline sign-out only the next user holds the token", async () => {
  const registrar = await startRegistrar(NOOR);
  isOnline = false;
  await setSubscriber(registrar, null);
  await setSubscriber(registrar, SAM);
  await restoreConnection();
  expect(getTokenHolders()).toEqual(["sam"]);
});
