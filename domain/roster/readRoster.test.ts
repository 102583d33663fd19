import { buildSchedule } from "../../test/builders/office";
import { buildSheet } from "../../test/builders/roster";
import { readRoster } from "./readRoster";
import { findRosterSheets } from "./rosterSheets";
import { TEMPLATE_COLUMNS } from "./template";

const TODAY = "2027-01-08";

function readLines(...lines) {
  return readRoster(findRosterSheets([buildSheet(lines)]), TODAY);
}

/** Reads Amara's row with the extra columns `headings`. */
function readColumns(headings, cells) {
  return readLines(`Child,Class,${headings}`, `Amara Okoye,Robins,${cells}`);
}

describe("headings", () => {
  test("the template's examples are read under its headings", () => {
    const roster = readLines(
      TEMPLATE_COLUMNS.map(({ heading }) => heading).join(),
      TEMPLATE_COLUMNS.map(({ example }) => `"${example}"`).join(),
    );
    expect(roster.children).toEqual([
      {
        row: 2,
        name: "Amara Okoye",
        className: "Robins",
        birthDate: "2023-04-15",
        allergies: "egg, peanuts",
        expectedIn: "08:30",
        expectedOut: "17:00",
        schedule: buildSchedule("08:30", "17:00", [1, 2, 3, 4, 5]),
        guardians: [
          { name: "Ada Okoye", phone: "020 7946 0123" },
          { name: "Obi Okoye", phone: "+1 202 555 0101" },
        ],
      },
    ]);
  });

  test.each([
    ["first_name,last_name,Room,birthdate", "Amara,Okoye"],
    ["FirstName,LastName,Homeroom,Birthday", "Amara,Okoye"],
    ["child_first_name,child_last_name,classroom_name,date_of_birth", "Amara,Okoye"],
    ["SURNAME,FORENAME,GROUP,D.O.B.", "Okoye,Amara"],
    ["Name,Surname,Class,DOB", "Amara,Okoye"],
    ["Name,Surname,Class,DOB", "Amara Okoye,Okoye"],
    ["Child’s Name *,Class (required),Date of birth (YYYY-MM-DD)", "Amara Okoye"],
    ['"Student Name (Last, First)",Primary Classroom,Born', '"Okoye, Amara"'],
    ["first_name,last_name,child_first_name,child_last_name,Class,DOB", "Ada,Eze,Amara,Okoye"],
    ["First name,Last name,Child's name,Class,DOB yyyy-mm-dd", "Ada,Eze,Amara Okoye"],
    ["Child #,Full name,Class,DOB", "17,  Amara   Okoye "],
  ])("%s with the name %s", (headings, name) => {
    expect(readLines(headings, `${name},Robins,2023-04-15`).children).toMatchObject([
      { name: "Amara Okoye", className: "Robins", birthDate: "2023-04-15" },
    ]);
  });

  test.each([
    ["parent1_name,parent1_phone,parent2_name,parent2_phone", "Ada Okoye,0111111,Obi Okoye,0222222"],
    ["Mother,Father,Mother's cell,Father's cell", "Ada Okoye,Obi Okoye,0111111,0222222"],
    ["Mum,Phone,Dad,Phone", "Ada Okoye,0111111,Obi Okoye,0222222"],
    ["Parent/Guardian,Tel,Parent/Guardian,Tel", '"Okoye, Ada",0111111,Obi Okoye,0222222'],
    ["Phone 2,Guardian 2,Phone 1,Guardian 1", "0222222,Obi Okoye,0111111,Ada Okoye"],
    ["Primary Contact,Contact No,Secondary Contact,Phone #", "Ada Okoye,0111111,Obi Okoye,0222222"],
    [
      "Parent1FirstName,Parent1LastName,Parent1Mobile,Name of parent 2,Phone (parent 2)",
      "Ada,Okoye,0111111,Obi Okoye,0222222",
    ],
  ])("%s gives two guardians", (headings, cells) => {
    expect(readColumns(headings, cells).children[0].guardians).toEqual([
      { name: "Ada Okoye", phone: "0111111" },
      { name: "Obi Okoye", phone: "0222222" },
    ]);
  });

  test.each([
    ["Gender,parent1_email", "F,ada@example.com", ["Gender", "parent1_email"]],
    ["Room", "12", ["Room"]],
    ["Emergency contact,Phone", "Gran,0111111", ["Emergency contact", "Phone"]],
    ["Start,Pickup,Schedule", "2026-09-01,Gran,Half day", ["Start", "Pickup", "Schedule"]],
    ["Parent 1,Parent 2,Parent 3", "Ada,Obi,Gran", ["Parent 3"]],
    [",", "naps early,", ["Column 3 (no heading)"]],
  ])("of %s, the unused columns are listed", (headings, cells, expected) => {
    expect(readColumns(headings, cells)).toMatchObject({ ignoredColumns: expected, problems: [] });
  });
});

describe("cells", () => {
  test.each(["=SUM(1,1)", "<b>Al</b>", "Sam Lee, Jr.", "Page Turner", "Na"])(
    "the name %s is kept as written",
    (name) => {
      expect(readLines("Name,Class", `"${name}",Robins`).children[0].name).toBe(name);
    },
  );

  test.each([
    ["07700 900123", "07700 900123"],
    ["+1 (202) 555-0101", "+1 (202) 555-0101"],
    ["'+44 7700 900123", "+44 7700 900123"],
    ['="07700900123"', "07700900123"],
    ["2025550101.0", "2025550101"],
    ["202-555-0101 (cell)", "202-555-0101"],
    ["N/A", null],
  ])("the phone %s is %s", (cell, phone) => {
    expect(readColumns("Parent,Phone", `Ada,${cell}`).children[0].guardians).toEqual([
      { name: "Ada", phone },
    ]);
  });

  test("a phone with no guardian's name is kept", () => {
    expect(readColumns("parent1_phone", "0111111").children[0].guardians).toEqual([
      { name: null, phone: "0111111" },
    ]);
  });

  test.each([
    ["None,NKDA", ""],
    ["no known allergies,-", ""],
    ["no dairy,", "no dairy"],
    ["unknown,n/a", "unknown"],
    ['"egg\nmilk",penicillin', "egg, milk, penicillin"],
  ])("the allergy cells %j give %j", (cells, expected) => {
    expect(readColumns("Food allergies,Medication allergies", cells).children[0].allergies).toBe(expected);
  });

  test("a tick under an allergen's own heading names that allergen", () => {
    expect(readColumns("Nut allergy,Egg allergy", "Yes,No").children[0].allergies).toBe("Nut allergy");
  });

  test("a date that contradicts the stated order is a problem", () => {
    const sheets = findRosterSheets([buildSheet(["Name,Class,DOB", "Amara,Robins,04/15/2023"])]);
    expect(readRoster(sheets, TODAY, "dmy").problems[0].message).toContain("the other way round");
  });

  test("a column per weekday takes ticks or hours", () => {
    expect(readColumns("Mon,Tue,Wed,Thurs,Hours", "x,,9-12,no,8:00-17:00").children[0].schedule).toEqual([
      ...buildSchedule("08:00", "17:00", [1]),
      ...buildSchedule("09:00", "12:00", [3]),
    ]);
  });

  test("spellings of one class take the first row's", () => {
    const { children } = readLines("Name,Class", "Amara,Robins", "Ben,ROBINS ", "Clara,robins.");
    expect(children.map(({ className }) => className)).toEqual(["Robins", "Robins", "Robins"]);
  });

  test.each([
    ["DOB", "31/02/2023", "DOB: “31/02/2023” is not a date."],
    ["DOB", "03/04/2023", "could be 3 Apr 2023 or 4 Mar 2023"],
    ["DOB", "2032-04-15", "is in the future"],
    ["DOB", "1923-04-15", "is too long ago"],
    ["Days", "3 days", "does not say which days"],
    ["Arrival", "early", "Arrival: “early” is not a time."],
    ["Arrival,Departure", "14:00,09:00", "must come after the arrival"],
    ["Parent,Phone", "Ada,4.47701E+11", "has lost digits in Excel"],
    ["Parent,Phone", "Ada,ask Obi", "is not one phone number"],
    ["Status", "Withdrawn", "does not attend"],
    ["Allergies", "egg, milk", "more cells than there are headings"],
    ["Allergies", "x".repeat(301), "Shorten the allergies"],
  ])("a faulty %s cell leaves its row out (case %#)", (headings, cells, message) => {
    expect(readColumns(headings, cells)).toMatchObject({
      children: [],
      problems: [{ row: 2, name: "Amara Okoye", message: expect.stringContaining(message) }],
    });
  });
});

describe("rows", () => {
  test("a printed report's titles, repeated headings and totals are not children", () => {
    const roster = readLines(
      "Maple Lane roster,,",
      "",
      "Name,Class,DOB",
      "Robins (1),,",
      "Amara,Robins,2023-04-15",
      "Robins total,1,",
      "Page 1 of 2",
      ",,",
      "Maple Lane roster,,",
      "Room,DOB,Name",
      "Wrens,2022-03-04,Ben",
      "Total children:,2",
      "Printed on 8 January 2027",
    );
    expect(roster).toMatchObject({
      children: [
        { row: 5, name: "Amara", className: "Robins" },
        { row: 11, name: "Ben", className: "Wrens" },
      ],
      problems: [],
    });
  });

  test("a child named like their class is a child", () => {
    expect(readLines("Name,Class", "Daisy,Daisy").children).toHaveLength(1);
  });

  test("rows with no name or no class are reported by number, and the rest are read", () => {
    expect(readLines("Name,Class", ",Robins", "", "Ben,", "Clara,Robins")).toMatchObject({
      children: [{ name: "Clara" }],
      problems: [
        { row: 2, message: "The child’s name is missing." },
        { row: 4, message: "The class is missing." },
      ],
    });
  });

  test("a row per guardian gives one child", () => {
    const roster = readLines(
      "Name,Class,DOB,Parent",
      "Amara,Robins,2023-04-15,Ada",
      "Amara,Robins,2023-04-15,Obi",
    );
    expect(roster).toMatchObject({
      children: [{ guardians: [{ name: "Ada" }, { name: "Obi" }] }],
      problems: [],
    });
  });

  test.each([
    ["egg", "imported once"],
    ["peanut", "details differ"],
  ])("a repeat of an egg-allergic child with the allergy %s is reported", (allergy, message) => {
    const roster = readLines(
      "Name,Class,DOB,Allergy",
      "Amara,Robins,2023-04-15,egg",
      `AMARA,Robins,15 Apr 2023,${allergy}`,
    );
    expect(roster).toMatchObject({
      children: [{ row: 2 }],
      problems: [{ row: 3, message: expect.stringContaining(message) }],
    });
  });

  test("sheets with no class column are read as a class each", () => {
    const sheets = [
      buildSheet(["Name", "Amara"], "Robins"),
      buildSheet(["Children", "Name,DOB", "Ben,"], "Wrens"),
    ];
    expect(readRoster(findRosterSheets(sheets), TODAY).children).toMatchObject([
      { sheet: "Robins", row: 2, name: "Amara", className: "Robins" },
      { sheet: "Wrens", row: 3, name: "Ben", className: "Wrens" },
    ]);
  });
});
