import { MAX_ROSTER_BYTES } from "../../domain/roster/limits";
import { describeError } from "../../lib/firebase/errors";
import { confirmImport, previewImport } from "../../lib/roster/importRoster";
import { buildImportRequest, formatRosterCsv, generateRoster } from "../builders/roster";
import { buildWorkbook } from "../builders/workbook";
import {
  buildAccessTable,
  closeClients,
  createClientOfKind,
  createSignedInClient,
  getAccess,
} from "../support/testClient";
import { createTestFacility } from "../support/testFacility";

const ROSTER = generateRoster(6, { classSize: 3 });
const ROSTER_REQUEST = buildImportRequest(formatRosterCsv(ROSTER));

let facility;
let admin;

afterEach(closeClients);

async function readStoredRoster() {
  const [classes, children, guardians, attendance] = await Promise.all(
    ["classes", "children", "guardians", "attendance"].map(facility.listDocuments),
  );
  return { classes, children, guardians, attendance };
}

async function countStoredDocuments() {
  return Object.fromEntries(
    Object.entries(await readStoredRoster()).map(([name, { length }]) => [name, length]),
  );
}

describe("access", () => {
  beforeAll(async () => {
    facility = await createTestFacility();
  });

  test.each(buildAccessTable("admin"))("preview and confirm by %s are %s", async (kind, expected) => {
    const client = await createClientOfKind(facility, kind);
    expect(await getAccess(previewImport(client, ROSTER_REQUEST))).toBe(expected);
    expect(await getAccess(confirmImport(client, ROSTER_REQUEST))).toBe(expected);
  });
});

describe("an empty facility", () => {
  const IMPORTED_COUNTS = { classes: 2, children: 6, guardians: 10, attendance: 6 };

  beforeEach(async () => {
    facility = await createTestFacility({ classes: [], children: [], guardians: [] });
    admin = await createSignedInClient(facility, "maria");
  });

  test("a preview describes the import and writes nothing", async () => {
    expect(await previewImport(admin, ROSTER_REQUEST)).toMatchObject({
      rows: ROSTER.map(({ name }) => ({ name, status: "new" })),
      newClassNames: ["Robins", "Wrens"],
      newGuardianCount: 10,
    });
    expect(await countStoredDocuments()).toEqual({ classes: 0, children: 0, guardians: 0, attendance: 0 });
  });

  test("confirming stores a child in their class, expected today", async () => {
    await confirmImport(admin, ROSTER_REQUEST);

    const { classes, children } = await readStoredRoster();
    const classId = classes.find(({ name }) => name === "Robins").id;
    const child = children.find(({ name }) => name === ROSTER[0].name);
    expect(child).toMatchObject({ classId, birthDate: ROSTER[0].birthDate, allergies: "egg", active: true });
    expect(await facility.readDocument(`attendance/${child.id}_${facility.today}`)).toMatchObject({
      classId,
      status: "expected",
      expectedIn: "11:30",
    });
  });

  test("siblings share their guardians", async () => {
    await confirmImport(admin, ROSTER_REQUEST);

    const { guardians } = await readStoredRoster();
    const guardian = guardians.find(({ name }) => name === ROSTER[0].guardians[0].name);
    expect(Object.values(guardian.childNames).sort()).toEqual([ROSTER[0].name, ROSTER[1].name]);
  });

  test("the same file imported twice adds nobody", async () => {
    await confirmImport(admin, ROSTER_REQUEST);
    const storedRoster = await readStoredRoster();

    expect(await confirmImport(admin, ROSTER_REQUEST)).toEqual({ isSaved: true });
    expect(await readStoredRoster()).toEqual(storedRoster);
  });

  test("blank cells in a later workbook erase nothing", async () => {
    await confirmImport(admin, ROSTER_REQUEST);
    const storedRoster = await readStoredRoster();
    const headings = ["Child", "Class", "Birth date", "Allergies", "Days", "Guardian 1", "Guardian 1 phone"];
    const workbook = buildWorkbook({
      Roster: [headings, ...ROSTER.map(({ name, className }) => [name, className])],
    });

    expect(await confirmImport(admin, buildImportRequest(workbook))).toEqual({ isSaved: true });
    expect(await readStoredRoster()).toEqual(storedRoster);
  });

  test("an import that stored only the first sibling is completed by the whole file", async () => {
    await confirmImport(admin, buildImportRequest(formatRosterCsv(ROSTER.slice(0, 1))));
    await confirmImport(admin, ROSTER_REQUEST);
    expect(await countStoredDocuments()).toEqual(IMPORTED_COUNTS);
  });

  test("a retry that overlaps the first request adds each person once", async () => {
    await Promise.all([confirmImport(admin, ROSTER_REQUEST), confirmImport(admin, ROSTER_REQUEST)]);
    expect(await countStoredDocuments()).toEqual(IMPORTED_COUNTS);
  });

  test("a file over 5 MB is refused with a message for the user", async () => {
    const request = buildImportRequest(Buffer.alloc(MAX_ROSTER_BYTES + 1));
    expect(await previewImport(admin, request).catch(describeError)).toContain("This file is over 5 MB.");
  });
});

describe("a row that may be a stored child", () => {
  const CSV = "Name,Class,Allergies\nAmara Okoye,Larks,peanut\nLeo Berg,Larks,";

  beforeEach(async () => {
    facility = await createTestFacility();
    admin = await createSignedInClient(facility, "maria");
  });

  test("nothing is saved while its question is open", async () => {
    const storedRoster = await readStoredRoster();

    expect(await confirmImport(admin, buildImportRequest(CSV))).toMatchObject({
      isSaved: false,
      preview: { questions: [{ title: "Is Amara Okoye already listed?" }] },
    });
    expect(await readStoredRoster()).toEqual(storedRoster);
  });

  test("the chosen child changes only in the fields that the file gives", async () => {
    await facility.mergeDocument("children/amara", { careNotes: "Naps with a blanket." });
    const storedChild = await facility.readDocument("children/amara");
    const { questions } = await previewImport(admin, buildImportRequest(CSV));

    await confirmImport(admin, buildImportRequest(CSV, { [questions[0].id]: "amara" }));

    const classId = (await facility.listDocuments("classes")).find(({ name }) => name === "Larks").id;
    expect(await facility.readDocument("children/amara")).toEqual({
      ...storedChild,
      classId,
      allergies: "peanut",
    });
  });
});
