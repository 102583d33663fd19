import { buildSheet } from "../../test/builders/roster";
import { readRoster } from "./readRoster";
import { findRosterSheets } from "./rosterSheets";

const ADA = { name: "Ada Eze", phone: "0111111" };
const OBI = { name: "Obi Okoye", phone: "0222222" };

function readLines(...lines) {
  return readRoster(findRosterSheets([buildSheet(lines)]), "2027-01-08");
}

/** Reads Amara's row with the extra columns `headings`. */
function readChild(headings, cells) {
  return readLines(`Child,Class,${headings}`, `Amara Okoye,Robins,${cells}`).children[0];
}

describe("headings on two rows", () => {
  test.each([
    ["Child,,,Parent 1,", "First name,Last name,Class,Name,Phone", "Amara,Okoye,Robins,Ada Eze,0111111"],
    [
      "Parent details,,,Child details,,",
      "First name,Last name,Phone,First name,Last name,Room",
      "Ada,Eze,0111111,Amara,Okoye,Robins",
    ],
    ["Child,,Class,Mother,", "First,Last,,Name,Phone", "Amara,Okoye,Robins,Ada Eze,0111111"],
    [
      ",,Mother,,Doctor,",
      "Name,Class,Name,Phone,Name,Mobile",
      "Amara Okoye,Robins,Ada Eze,0111111,Dr Rao,0333333",
    ],
  ])("%s above %s tells the child from the guardian", (...lines) => {
    expect(readLines(...lines)).toMatchObject({
      children: [{ row: 3, name: "Amara Okoye", className: "Robins", guardians: [ADA] }],
      problems: [],
    });
  });

  test("a row of headings that is written twice keeps its meaning", () => {
    const headings = "Name,Class,Parent,Phone";
    expect(readLines(headings, headings, "Amara,Robins,Ada Eze,0111111").children).toMatchObject([
      { guardians: [ADA] },
    ]);
  });

  test.each(["Contacts", "Teacher:,Noor Haddad"])("the title %s is not a row of headings", (title) => {
    expect(readLines(title, "Name,Class", "Amara,Robins").children).toMatchObject([{ name: "Amara" }]);
  });
});

describe("names", () => {
  test.each(["Child first name,Child last name", "First name,Last name"])(
    "%s outranks a bare Name column",
    (headings) => {
      expect(readLines(`Name,${headings},Class`, "Ada Eze,Amara,Okoye,Robins")).toMatchObject({
        children: [{ name: "Amara Okoye" }],
        ignoredColumns: ["Name"],
      });
    },
  );

  test.each(["TBC", "N/A", "Vacant"])("%s is not a child", (name) => {
    expect(readLines("Child,Class", `${name},Robins`).problems).toMatchObject([
      { row: 2, message: "The child’s name is missing." },
    ]);
  });
});

describe("guardians", () => {
  test("a home phone is used where the mobile is blank", () => {
    expect(readChild("Parent,Home phone,Mobile", "Ada Eze,0111111,").guardians).toEqual([ADA]);
  });

  test("a mobile is preferred to a home phone", () => {
    expect(readChild("Parent,Home phone,Mobile", "Ada Eze,0999999,0111111").guardians).toEqual([ADA]);
  });

  test("a numbered phone belongs to the guardian whom its heading numbers first", () => {
    const headings = "Contact 1 name,Contact 1 phone 1,Contact 1 phone 2,Contact 2 name,Contact 2 phone 1";
    expect(readChild(headings, "Ada Eze,0111111,0999999,Obi Okoye,0222222").guardians).toEqual([ADA, OBI]);
  });

  test.each([
    ["Ada Eze,Obi Okoye", [ADA, { ...OBI, phone: ADA.phone }]],
    ["Ada Eze,", [ADA]],
  ])("one phone after both parents belongs to each of %s", (names, expected) => {
    expect(readChild("Mother,Father,Phone", `${names},0111111`).guardians).toEqual(expected);
  });

  test.each(["Neighbour", "Doctor", "Grandmother"])("a contact who is a %s is not a guardian", (relation) => {
    const headings = "Contact 1,Relationship,Phone,Contact 2,Relationship,Phone";
    expect(readChild(headings, `Ada Eze,Mum,0111111,Sue Hill,${relation},0333333`).guardians).toEqual([ADA]);
  });

  test("a grandmother under Guardian is a guardian", () => {
    expect(readChild("Guardian,Relationship,Phone", "Ada Eze,Grandmother,0111111").guardians).toEqual([ADA]);
  });
});

describe("allergies", () => {
  const headings = "Does your child have any allergies?,If yes please give details";

  test.each([
    ["Yes,peanuts", "peanuts"],
    ["Yes,", "Yes"],
    ["No,", ""],
  ])("a form's answers %s give %j", (cells, expected) => {
    expect(readChild(headings, cells).allergies).toBe(expected);
  });

  test("intolerances are read with allergies", () => {
    expect(readChild("Allergies,Intolerances", "egg,lactose").allergies).toBe("egg, lactose");
  });

  test("the date of an allergy plan is not an allergy", () => {
    expect(readChild("Allergy plan date", "2026-09-01").allergies).toBe("");
  });
});

test.each(["M,T,W,Th,F", "M,T,W,T,F", "M,Tu,W,R,F"])("the columns %s are weekdays", (headings) => {
  expect(readChild(headings, "x,,x,x,").schedule.map(({ weekday }) => weekday)).toEqual([1, 3, 4]);
});

test("the columns M and F alone are not weekdays", () => {
  expect(readChild("M,F", ",x").schedule).toEqual([]);
});

test.each([
  ["Class", 'Ben,"""",,'],
  ["Parent", "Ben,Robins,same as above,"],
  ["Allergies", "Ben,Robins,,ditto"],
])("a ditto under %s is a problem", (heading, line) => {
  expect(readLines("Child,Class,Parent,Allergies", "Amara,Robins,Ada Eze,egg", line).problems).toMatchObject([
    { row: 3, message: expect.stringMatching(`^${heading}: .* refers to another row`) },
  ]);
});
