import {
  buildChild,
  buildClassRoom,
  buildFacility,
  buildGuardian,
  buildSchedule,
} from "../../test/builders/office";
import { buildSheet } from "../../test/builders/roster";
import { planImport } from "./planImport";
import { findRosterSheets } from "./rosterSheets";

const HEADINGS = "Child,Class,DOB,Allergies,Parent 1,Phone 1,Parent 2,Phone 2,Days,Arrival,Departure";
const AMARA = buildChild({
  allergies: "egg",
  guardianIds: ["ada"],
  schedule: buildSchedule("08:00", "17:00", [1, 2]),
});
const ADA = buildGuardian({ phone: "+44 7700 900123", childNames: { amara: "Amara Okoye" } });

function planSheets(sheets, { answers = {}, children = [AMARA], guardians = [ADA] } = {}) {
  const stored = {
    facility: buildFacility({ openWeekdays: [1, 2, 3] }),
    classes: [buildClassRoom()],
    children,
    guardians,
  };
  return planImport(
    { sheets: findRosterSheets(sheets), ignoredSheets: [] },
    { stored, answers, today: "2027-01-08", createId: (seed) => seed },
  );
}

function planRows(lines, options = {}) {
  return planSheets([buildSheet([HEADINGS, ...lines])], options);
}

function planWithAnswer(lines, answer) {
  const [question] = planRows(lines).preview.questions;
  return planRows(lines, { answers: { [question.id]: answer } });
}

function listStatuses({ preview }) {
  return preview.rows.map(({ status }) => status);
}

describe("children", () => {
  test("the same name and birth date is the same child, and the preview lists each change", () => {
    expect(planRows(["AMARA  okoye,Wrens,15 Apr 2023,peanut"])).toMatchObject({
      children: [{ id: "amara", name: "Amara Okoye", allergies: "peanut" }],
      preview: {
        rows: [{ status: "changed", details: ["Class: Robins → Wrens", "Allergies: egg → peanut"] }],
      },
    });
  });

  test.each(["Amara Okoye,Robins,2023-04-15", "Amara Okoye,robins", "Amara Okoye,Robins,,none,Ada Okoye"])(
    "the blank cells of %s erase nothing",
    (line) => {
      expect(planRows([line])).toMatchObject({
        children: [],
        guardians: [],
        preview: { rows: [{ status: "unchanged" }] },
      });
    },
  );

  test("the same name and guardian is the same child without a birth date", () => {
    expect(planRows(["Amara Okoye,Robins,,peanut,Ada Okoye,07700 900123"]).children).toMatchObject([
      { id: "amara" },
    ]);
  });

  test("a namesake with another birth date is a second child", () => {
    const plan = planRows(["Amara Okoye,Robins,2022-01-20", "Amara Okoye,Robins,2023-04-15"]);
    expect(listStatuses(plan)).toEqual(["new", "unchanged"]);
  });

  test("a twin listed beside a stored child is added without a question", () => {
    const plan = planRows(["Zuri Okoye,Robins,2023-04-15", "Amara Okoye,Robins,2023-04-15"]);
    expect(listStatuses(plan)).toEqual(["new", "unchanged"]);
  });

  test.each([
    ["no birth date", "Amara Okoye,Robins,,peanut"],
    ["another birth date in the same class", "Amara Okoye,Robins,2023-04-16"],
    ["another spelling and the same birth date", "Amarah Okoye,Robins,2023-04-15"],
  ])("a row with %s waits for an answer", (_, line) => {
    expect(planRows([line])).toMatchObject({
      children: [],
      preview: { questions: [{ answer: null, options: [{ value: "amara" }, { value: "different" }] }] },
    });
  });

  test.each([
    ["amara", ["changed"]],
    ["different", ["new"]],
    ["not-an-option", []],
  ])("the answer %s gives the rows %j", (answer, expected) => {
    expect(listStatuses(planWithAnswer(["Amara Okoye,Robins,,peanut"], answer))).toEqual(expected);
  });

  test("two stored namesakes are both offered, with no one-step answer", () => {
    const children = [AMARA, buildChild({ id: "other", birthDate: "2022-01-20" })];
    expect(planRows(["Amara Okoye,Robins,,peanut"], { children }).preview.questions).toMatchObject([
      { namesakeAnswer: null, options: [{ value: "amara" }, { value: "other" }, { value: "different" }] },
    ]);
  });

  test("two rows that the user calls one child keep both allergies", () => {
    const lines = ["Sam Lee,Robins,,egg", "Sam Lee,Robins,,milk"];
    const [firstSam] = planRows(lines).children;
    expect(planWithAnswer(lines, firstSam.id).children).toMatchObject([{ allergies: "egg, milk" }]);
  });

  test("a child added as different is not added again when the request is repeated", () => {
    const lines = ["Amara Okoye,Robins,,peanut"];
    const { children, preview } = planWithAnswer(lines, "different");
    const answers = { [preview.questions[0].id]: "different" };
    expect(listStatuses(planRows(lines, { answers, children: [AMARA, ...children] }))).toEqual(["unchanged"]);
  });

  test("a withdrawn child stays withdrawn, and the preview says so", () => {
    const plan = planRows(["Amara Okoye,Robins,2023-04-15"], { children: [{ ...AMARA, active: false }] });
    expect(plan.children).toEqual([]);
    expect(plan.preview.rows[0].details).toContainEqual(expect.stringContaining("withdrawn"));
  });
});

describe("schedules", () => {
  test.each([
    ["days alone keep the stored times", "Amara Okoye", "Tue,,", buildSchedule("08:00", "17:00", [2])],
    ["a time alone keeps the stored days", "Amara Okoye", ",9:00,", buildSchedule("09:00", "17:00", [1, 2])],
    [
      "a new child's times apply on every open day",
      "Ben Ito",
      ",9:00,3",
      buildSchedule("09:00", "15:00", [1, 2, 3]),
    ],
  ])("%s", (_, name, cells, expected) => {
    expect(planRows([`${name},Robins,2023-04-15,,,,,,${cells}`]).children[0].schedule).toEqual(expected);
  });

  test("an arrival after the stored departure is a problem", () => {
    expect(listStatuses(planRows(["Amara Okoye,Robins,2023-04-15,,,,,,,18:00"]))).toEqual(["problem"]);
  });
});

describe("guardians", () => {
  test.each(["07700 900123", "7700900123", "0044 7700-900123", "+44 (0)7700 900123"])(
    "a sibling shares the stored guardian whose phone is written %s",
    (phone) => {
      expect(planRows([`Zuri Okoye,Robins,,,ada okoye,${phone}`])).toMatchObject({
        children: [{ guardianIds: ["ada"] }],
        guardians: [],
      });
    },
  );

  test("siblings share a new couple who have one phone", () => {
    const { children, guardians } = planRows([
      "Ben Ito,Robins,,,Bo Ito,2025550102,Mei Ito,2025550102",
      "Kai Ito,Robins,,,Bo Ito,2025550102,Mei Ito,2025550102",
    ]);
    expect(guardians.map(({ name }) => name)).toEqual(["Bo Ito", "Mei Ito"]);
    expect(children[1].guardianIds).toEqual(children[0].guardianIds);
  });

  test("a namesake with another phone is a different guardian", () => {
    const { children, guardians } = planRows(["Ben Ito,Robins,,,Ada Okoye,2025550102"]);
    expect(guardians[0].id).not.toBe("ada");
    expect(children[0].guardianIds).toEqual([guardians[0].id]);
  });

  test.each([
    ["the same name and no phone", "Ada Okoye,"],
    ["the same phone and another name", "Mrs Okoye,07700 900123"],
  ])("a guardian with %s waits for an answer", (_, cells) => {
    expect(planRows([`Ben Ito,Robins,,,${cells}`])).toMatchObject({
      children: [],
      preview: { questions: [{ answer: null, options: [{ value: "ada" }, { value: "different" }] }] },
    });
  });

  test.each(["Ada Okoye,", "Mrs Okoye,07700 900123"])(
    "choosing a stored guardian for %s links them unchanged",
    (cells) => {
      expect(planWithAnswer([`Ben Ito,Robins,,,${cells}`], "ada")).toMatchObject({
        children: [{ guardianIds: ["ada"] }],
        guardians: [],
      });
    },
  );

  test("a child's own guardian takes a new phone", () => {
    expect(planRows(["Amara Okoye,Robins,2023-04-15,,Ada Okoye,020 7946 0123"])).toMatchObject({
      children: [{ id: "amara", guardianIds: ["ada"] }],
      guardians: [{ id: "ada", phone: "020 7946 0123" }],
    });
  });

  test("a guardian whom the file omits stays linked", () => {
    const { children, guardians } = planRows(["Amara Okoye,Robins,2023-04-15,,Obi Okoye,020 7946 0123"]);
    expect(children[0].guardianIds).toEqual(["ada", guardians[0].id]);
  });

  test("a guardian written in both columns is added once", () => {
    expect(planRows(["Ben Ito,Robins,,,Bo Ito,2025550102,Bo Ito,202-555-0102"]).guardians).toHaveLength(1);
  });
});

describe("the whole file", () => {
  test("missing classes are created once, after the stored ones", () => {
    expect(
      planRows(["Ben,Wrens", "Kai,WRENS", "Mei,ROBINS", "Leo,Larks", "Ivy,Owls,someday"]).newClasses,
    ).toMatchObject([
      { name: "Wrens", sortOrder: 1 },
      { name: "Larks", sortOrder: 2 },
    ]);
  });

  test("a file that would pass the class limit is refused", () => {
    const lines = Array.from({ length: 200 }, (_, index) => `Child ${index},Class ${index}`);
    expect(() => planRows(lines)).toThrow("at most 200 classes");
  });

  test("no row is planned until an ambiguous date order is answered", () => {
    expect(planRows(["Ben Ito,Robins,03/04/2023", "Kai Ito,Robins"]).preview).toMatchObject({
      rows: [],
      questions: [
        { title: "Which date is 03/04/2023?", options: [{ label: "3 Apr 2023" }, { label: "4 Mar 2023" }] },
      ],
    });
  });

  test.each([
    ["dmy", "2023-04-03"],
    ["mdy", "2023-03-04"],
  ])("the date order %s gives %s", (answer, birthDate) => {
    expect(planWithAnswer(["Ben Ito,Robins,03/04/2023"], answer).children).toMatchObject([{ birthDate }]);
  });

  test.each([
    [{}, []],
    [{ "sheet:Children": "include", "sheet:Staff": "skip" }, [{ name: "Ben Ito" }]],
  ])("of several sheets, the answers %j import %j", (answers, expected) => {
    const sheets = [
      buildSheet(["Name,Room", "Ben Ito,Robins"], "Children"),
      buildSheet(["Name,Room", "Noor Haddad,Robins"], "Staff"),
    ];
    expect(planSheets(sheets, { answers }).children).toMatchObject(expected);
  });
});
