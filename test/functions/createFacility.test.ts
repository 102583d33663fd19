import { signInStaffUser } from "../../lib/account/auth";
import { fetchSource } from "../../lib/firebase/readSource";
import { getStaffUserSource } from "../../lib/office/sources";
import { runFacilityCommand } from "../support/facilityCommand";
import { closeClients, createSignedOutClient } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";

afterEach(closeClients);

async function fetchOwnProfile(credentials) {
  const firebase = createSignedOutClient();
  const identity = await signInStaffUser(firebase, credentials);
  return (await fetchSource({ ...firebase, ...identity }, getStaffUserSource(identity.uid))).documents[0];
}

test("the printed password signs in an admin who must change it", async () => {
  const { status, credentials } = runFacilityCommand();
  expect(status).toBe(0);
  expect(await fetchOwnProfile(credentials)).toMatchObject({ role: "admin", mustChangePassword: true });
});

test("a code that is in use is refused, and its facility is untouched", async () => {
  const facility = await createTestFacility();
  expect(runFacilityCommand(facility.code)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("already exists"),
  });
  expect((await facility.readDocument("")).name).toBe("Maple Lane Daycare");
});

test("--reset-password lets a locked-out admin back in", async () => {
  const facility = await createTestFacility();
  await facility.getCredentials("maria");
  const { credentials } = runFacilityCommand(facility.code, "--reset-password");
  expect(await fetchOwnProfile(credentials)).toMatchObject({
    id: facility.getUid("maria"),
    mustChangePassword: true,
  });
});
