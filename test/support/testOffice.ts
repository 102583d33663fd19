import { buildNewChildValues } from "../../domain/office/childForm";
import { callOperation } from "../../lib/firebase/callOperation";
import { ALL_WEEKDAYS } from "../builders/office";
import { createSignedInClient } from "./testClient";
import { createTestFacility } from "./testFacility";

/** A test facility with its admin signed in. */
export async function createTestOffice(options = {}) {
  const facility = await createTestFacility(options);
  const adminClient = await createSignedInClient(facility, "maria");
  return {
    ...facility,
    callAsAdmin: (operation, input) => callOperation(adminClient, operation, input),
    readDay: (childId, date = facility.today) => facility.readDocument(`attendance/${childId}_${date}`),
    readGuardian: (key) => facility.readDocument(`guardians/${facility.getUid(key)}`),
    findStaff: async (loginId) =>
      (await facility.listDocuments("staff")).filter((user) => user.loginId === loginId),
  };
}

export function buildChildInput(overrides = {}) {
  return { ...buildNewChildValues("robins", ALL_WEEKDAYS), childId: "dev", name: "Dev Rao", ...overrides };
}

/** For `rejects.toMatchObject`: a refusal whose message contains `text`, shown beside `field`. */
export function buildRefusalMatcher(text, field = null) {
  return { details: { userMessage: expect.stringContaining(text), field } };
}
