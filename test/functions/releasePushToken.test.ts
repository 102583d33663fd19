import { createPushTokenApi } from "../../lib/push/pushTokens";
import { closeClients, createSignedInClient, createSignedOutClient } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";

let facility;
let noor;

const getKey = (registrationId) => ({ facilityId: facility.id, registrationId });
const saveToken = (registrationId, token) =>
  createPushTokenApi(noor).saveToken(getKey(registrationId), { uid: noor.uid, token });
const releaseToken = (registrationId) =>
  createPushTokenApi(createSignedOutClient()).releaseToken(getKey(registrationId));
const readToken = async () => (await facility.readDocument(`staff/${noor.uid}`)).pushToken;

beforeEach(async () => {
  facility = await createTestFacility({ children: [], guardians: [] });
  noor = await createSignedInClient(facility, "noor");
  await saveToken("tablet-secret", "tablet-token");
});

afterEach(closeClients);

test("a signed-out device releases its token with its secret", async () => {
  await releaseToken("tablet-secret");
  expect(await readToken()).toBeNull();
});

test("knowing the token, as colleagues do, is not enough to release it", async () => {
  await releaseToken("tablet-token");
  expect(await readToken()).toBe("tablet-token");
});

test("a late release leaves the token of a device that registered since", async () => {
  await saveToken("phone-secret", "phone-token");
  await releaseToken("tablet-secret");
  expect(await readToken()).toBe("phone-token");
});

test("a registrationId that is not an id is refused", async () => {
  await expect(releaseToken("a/b/c")).rejects.toMatchObject({ code: "functions/invalid-argument" });
});
