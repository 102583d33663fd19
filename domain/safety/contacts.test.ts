import { buildChild, buildGuardian } from "../../test/builders/office";
import { listAllowedContacts, listContacts } from "./contacts";

const GRANDMOTHER = { name: "Nneka Okoye", relation: "Grandmother", phone: null };

function isGuardianBarred(guardianName, barredName) {
  const child = buildChild({ guardianIds: ["ada"], doNotRelease: [{ name: barredName, note: "" }] });
  return listContacts(child, [buildGuardian({ name: guardianName })])[0].isBarred;
}

test("contacts are the child's own guardians, then the other collectors", () => {
  const child = buildChild({ guardianIds: ["ada"], collectors: [GRANDMOTHER] });
  const guardians = [buildGuardian({ id: "bo", name: "Bo Ito" }), buildGuardian()];
  expect(listContacts(child, guardians).map(({ name }) => name)).toEqual(["Ada Okoye", "Nneka Okoye"]);
});

test.each([
  ["José Okoye", "José Okoye"],
  ["José Okoye", "  jose   OKOYE "],
  ["José Okoye", "Okoye, José"],
  ["José Okoye", "Mr. José Okoye (father)"],
  ["José M. Okoye", "José Okoye"],
  ["José Okoye", "José"],
  ["Sean O’Neill", "Sean ONeill"],
  ["山田 太郎", "山田太郎"],
])("guardian %s is barred by the entry %s", (guardianName, barredName) => {
  expect(isGuardianBarred(guardianName, barredName)).toBe(true);
});

test.each([
  ["Ada Okoye", "José Okoye"],
  ["Ada Okoye", "Adam Okoye"],
  ["Ada Okoye", "-"],
])("guardian %s is not barred by the entry %s", (guardianName, barredName) => {
  expect(isGuardianBarred(guardianName, barredName)).toBe(false);
});

test("a person on both the collector list and the do-not-release list is not offered", () => {
  const child = buildChild({ collectors: [GRANDMOTHER], doNotRelease: [{ name: "Nneka Okoye", note: "" }] });
  expect(listAllowedContacts(child, [])).toEqual([]);
});
