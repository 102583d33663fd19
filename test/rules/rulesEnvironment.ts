import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { collection, doc } from "firebase/firestore";
import { connectAdminToEmulators } from "../../dev/emulatorAdmin";
import { EMULATOR_PORTS, LOOPBACK_HOST } from "../../dev/emulatorSettings";
import { PERSON_KEYS } from "../support/testClient";
import { createTestFacility, type TestFacility } from "../support/testFacility";

/** No Functions are attached to this project, so a rules test fires no triggers. */
const RULES_PROJECT_ID = "demo-plumlet-rules";

/** Registers the Jest hooks of a rules test file. Returns a function that opens `facility` as one kind of person. */
export function setUpRulesTests() {
  let environment;
  let otherFacility;

  beforeAll(async () => {
    connectAdminToEmulators(RULES_PROJECT_ID);
    environment = await initializeTestEnvironment({
      projectId: RULES_PROJECT_ID,
      firestore: {
        host: LOOPBACK_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync("firestore.rules", "utf8"),
      },
    });
    otherFacility = await createTestFacility();
  });

  afterAll(() => environment.cleanup());

  return function openAs(facility: TestFacility, kind: string) {
    const uid =
      kind === "other facility" ? otherFacility.getUid("maria") : facility.getUid(PERSON_KEYS[kind] ?? kind);
    const firestore = (
      kind === "signed out" ? environment.unauthenticatedContext() : environment.authenticatedContext(uid)
    ).firestore();
    return {
      uid,
      getDocument: (path = "") => doc(firestore, `facilities/${facility.id}/${path}`),
      getCollection: (collectionName) => collection(firestore, `facilities/${facility.id}/${collectionName}`),
    };
  };
}
