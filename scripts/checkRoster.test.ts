import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buildWorkbook } from "../test/builders/workbook";

const directory = mkdtempSync(join(tmpdir(), "roster-check-"));

afterAll(() => rmSync(directory, { recursive: true }));

function runCheck(content, ...options) {
  const path = join(directory, "roster");
  writeFileSync(path, content);
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ["--import", "tsx", join(__dirname, "checkRoster.ts"), path, ...options],
    { encoding: "utf8" },
  );
  return { status, stderr, report: stdout && JSON.parse(stdout) };
}

test("a clean file prints its children in file order and exits 0", () => {
  expect(runCheck("name,class,dob\nZuri,Wrens,25/12/2022\nAmara,Robins,")).toEqual({
    status: 0,
    stderr: "",
    report: {
      children: [
        expect.objectContaining({ name: "Zuri", className: "Wrens", birthDate: "2022-12-25" }),
        expect.objectContaining({ name: "Amara", className: "Robins", birthDate: null }),
      ],
      problems: [],
    },
  });
});

test("a faulty row is printed as a problem and exits 1", () => {
  const { status, report } = runCheck("name,class\nAmara,");
  expect(status).toBe(1);
  expect(report).toEqual({ children: [], problems: [{ row: 2, message: "The class is missing." }] });
});

test("a refused file is a problem with no row", () => {
  expect(runCheck("")).toMatchObject({
    status: 1,
    report: { problems: [{ row: null, message: "This file is empty." }] },
  });
});

test("--date-order settles ambiguous dates", () => {
  expect(runCheck("name,class,dob\nAmara,Robins,03/04/2023", "--date-order", "mdy")).toMatchObject({
    status: 0,
    report: { children: [{ birthDate: "2023-03-04" }] },
  });
});

test("--sheet reads only that sheet", () => {
  const workbook = buildWorkbook({ Robins: [["Name"], ["Amara"]], Wrens: [["Name"], ["Zuri"]] });
  expect(runCheck(workbook, "--sheet", "Wrens").report.children).toMatchObject([
    { name: "Zuri", className: "Wrens" },
  ]);
});

test("an invalid option prints the usage and exits 2", () => {
  expect(runCheck("", "--date-order", "us")).toMatchObject({
    status: 2,
    stderr: expect.stringContaining("Usage:"),
  });
});
