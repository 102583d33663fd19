import { replaceIssuedPasswordOperation, revokeEarlierSignInsOperation } from "../../domain/account/password";
import * as operations from "../../domain/office/operations";
import { callOperation } from "../../lib/firebase/callOperation";
import { buildAccessTable, closeClients, createClientOfKind, getAccess } from "../support/testClient";
import { createTestFacility } from "../support/testFacility";

const clientsByKind = new Map();

beforeAll(async () => {
  const facility = await createTestFacility();
  for (const [kind] of buildAccessTable()) clientsByKind.set(kind, await createClientOfKind(facility, kind));
});

afterAll(closeClients);

/** Access is checked before input, so only an admitted caller learns that the empty input is invalid. */
function getOperationAccess(kind, operation) {
  return getAccess(
    callOperation(clientsByKind.get(kind), operation, {}).catch((error) => {
      if (error.code !== "functions/invalid-argument") throw error;
    }),
  );
}

describe.each(Object.values(operations))("$name", (operation) => {
  test.each(buildAccessTable("admin"))("%s is %s", async (kind, expected) => {
    expect(await getOperationAccess(kind, operation)).toBe(expected);
  });
});

describe.each([replaceIssuedPasswordOperation, revokeEarlierSignInsOperation])("$name", (operation) => {
  test.each(buildAccessTable("owner", "class colleague", "other class", "admin"))(
    "%s is %s",
    async (kind, expected) => {
      expect(await getOperationAccess(kind, operation)).toBe(expected);
    },
  );
});
