import { addChildOperation, updateChildOperation } from "../../domain/office/operations";
import { addDays } from "../../domain/time/zonedTime";
import { buildSchedule } from "../builders/office";
import { closeClients, getAccess } from "../support/testClient";
import { buildChildInput, buildRefusalMatcher, createTestOffice } from "../support/testOffice";

const NEW_GUARDIAN = { id: "row-1", isNew: true, name: "Priya Rao", phone: "020 7946 0123" };
let office;

beforeEach(async () => {
  office = await createTestOffice();
});

afterEach(closeClients);

const addChild = (overrides) => office.callAsAdmin(addChildOperation, buildChildInput(overrides));
const updateAmara = (fields) => office.callAsAdmin(updateChildOperation, { childId: "amara", ...fields });
const buildAdaInput = () => ({
  id: office.getUid("ada"),
  isNew: false,
  name: "Ada Okoye",
  phone: "+1 202 555 0101",
});

test("a new child is expected today at their scheduled time", async () => {
  await addChild({ schedule: buildSchedule("830", "5 pm") });
  expect(await office.readDay("dev")).toMatchObject({
    status: "expected",
    expectedIn: "08:30",
    expectedOut: "17:00",
  });
});

test("a child who starts tomorrow has no day today", async () => {
  await addChild({ startDate: addDays(office.today, 1) });
  expect(await office.readDay("dev")).toBeUndefined();
});

test("concurrent retries of one request create one linked guardian", async () => {
  const guardians = [{ ...NEW_GUARDIAN, phone: "" }];
  await Promise.all([addChild({ guardians }), addChild({ guardians })]);
  expect((await office.listDocuments("guardians")).filter(({ name }) => name === "Priya Rao")).toMatchObject([
    { childIds: ["dev"], childNames: { dev: "Dev Rao" }, classIds: ["robins"] },
  ]);
});

test("the caller cannot choose a new guardian's id", async () => {
  await addChild({ guardians: [NEW_GUARDIAN] });
  expect((await office.readDocument("children/dev")).guardianIds).toEqual([
    expect.stringMatching(/^[0-9a-f]{32}$/),
  ]);
});

test("a sibling shares an existing guardian", async () => {
  await addChild({ guardians: [buildAdaInput()] });
  expect((await office.readGuardian("ada")).childIds).toEqual(["amara", "dev", "zuri"]);
});

test("a guardian typed again with the same name and phone is the same person", async () => {
  await addChild({ guardians: [{ ...NEW_GUARDIAN, name: "Ada Okoye", phone: "(202) 555-0101" }] });
  expect((await office.readDocument("children/dev")).guardianIds).toEqual([office.getUid("ada")]);
});

test("a namesake with no phone is a different person", async () => {
  await addChild({ guardians: [{ ...NEW_GUARDIAN, name: "Ada Okoye", phone: "" }] });
  expect((await office.readGuardian("ada")).childIds).toEqual(["amara", "zuri"]);
});

test("editing a guardian keeps their push token", async () => {
  await updateAmara({ guardians: [{ ...buildAdaInput(), phone: "020 7946 0999" }] });
  expect(await office.readGuardian("ada")).toMatchObject({
    phone: "020 7946 0999",
    pushToken: office.getPushToken("ada"),
  });
});

test("removing a guardian from one child leaves only the sibling's links", async () => {
  await updateAmara({ guardians: [] });
  const { childIds, childNames, classIds } = await office.readGuardian("ada");
  expect({ childIds, childNames, classIds }).toEqual({
    childIds: ["zuri"],
    childNames: { zuri: "Zuri Okoye" },
    classIds: ["wrens"],
  });
});

test("an update leaves omitted fields as they are", async () => {
  const storedChild = await office.readDocument("children/amara");
  await updateAmara({ careNotes: "Naps with a rabbit" });
  expect(await office.readDocument("children/amara")).toEqual({
    ...storedChild,
    careNotes: "Naps with a rabbit",
  });
});

test("a new name reaches the guardian and today's attendance", async () => {
  await updateAmara({ name: "Amara Obi" });
  expect((await office.readGuardian("ada")).childNames.amara).toBe("Amara Obi");
  expect((await office.readDay("amara")).childName).toBe("Amara Obi");
});

test.each([
  [
    "a registered name and birth date",
    { name: "amara okoye", birthDate: "2023-04-15" },
    "already enrolled",
    "name",
  ],
  ["a future birth date", { birthDate: "2999-01-01" }, "in the future", "birthDate"],
  ["a deleted class", { classId: "larks" }, "no longer exists", "classId"],
  [
    "an invalid phone",
    { guardians: [{ ...NEW_GUARDIAN, phone: "ask" }] },
    "phone number",
    "guardians.0.phone",
  ],
])("a child with %s is refused beside the field", async (_, overrides, text, field) => {
  await expect(addChild(overrides)).rejects.toMatchObject(buildRefusalMatcher(text, field));
  expect(await office.readDocument("children/dev")).toBeUndefined();
});

test.each([
  ["photo", { photoPath: "facilities/other/children/a/b.jpg" }],
  ["guardian", { guardians: [{ ...NEW_GUARDIAN, isNew: false }] }],
])("a %s from outside the facility is refused", async (_, fields) => {
  expect(await getAccess(updateAmara(fields))).toBe("refused");
});
