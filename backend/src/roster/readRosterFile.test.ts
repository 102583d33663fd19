import { strToU8, zipSync } from "fflate";
import { MAX_ROSTER_BYTES } from "../../../domain/roster/limits";
import { readRoster } from "../../../domain/roster/readRoster";
import { formatTemplateCsv } from "../../../domain/roster/template";
import { buildDateCell, buildTimeCell, buildWorkbook } from "../../../test/builders/workbook";
import { readRosterFile } from "./readRosterFile";

const HEADINGS = ["Name", "Class"];

async function readContent(content) {
  return readRoster((await readRosterFile(Buffer.from(content))).sheets, "2027-01-08");
}

test("`name;class` and one row is one child, and the heading is not a child", async () => {
  expect(await readContent("name;class\nAmara;Robins")).toMatchObject({
    children: [{ name: "Amara", className: "Robins", birthDate: null }],
    problems: [],
  });
});

test("the bytes 5A 6F EB in Excel's plain CSV are Zoë", async () => {
  const bytes = Buffer.concat([
    Buffer.from("name,class\r\n"),
    Buffer.from("5A6FEB", "hex"),
    Buffer.from(",Robins\r\n"),
  ]);
  expect((await readContent(bytes)).children[0].name).toBe("Zoë");
});

test.each([
  ["UTF-8", Buffer.from("name,class\nZoë,Robins"), "Zoë"],
  ["UTF-8 with a byte order mark", Buffer.from('\uFEFF"name",class\nZoë,Robins'), "Zoë"],
  ["UTF-16", Buffer.from("\uFEFFname\tclass\r\nZoë\tRobins", "utf16le"), "Zoë"],
  ["Windows-1252", Buffer.from("name,class\nSe\xE1n O\x92Brien,Robins", "latin1"), "Seán O’Brien"],
  [
    "Shift_JIS",
    Buffer.from(
      `name,class\n${"\x82\xB3\x82\xAD\x82\xE7,\x82\xD0\x82\xDC\x82\xED\x82\xE8\n".repeat(3)}`,
      "latin1",
    ),
    "さくら",
  ],
])("%s is decoded", async (_, bytes, name) => {
  expect((await readContent(bytes)).children[0].name).toBe(name);
});

test.each([
  ["commas", 'Name,Class,Allergies\nAmara,Robins,"egg, milk, soy"'],
  ["a space after each comma", 'Name, Class, Allergies\nAmara, "Robins", "egg, milk, soy"'],
  ["semicolons", "Name;Class;Allergies\r\nAmara;Robins;egg, milk, soy\r\n"],
  ["tabs and old Mac line ends", "Name\tClass\tAllergies\rAmara\tRobins\tegg, milk, soy"],
  ["a sep= line", "sep=;\r\nName;Class;Allergies\nAmara;Robins;egg, milk, soy"],
  [
    "a title with commas",
    "Roster, Maple Lane, January, 2027\n\nName;Class;Allergies\nAmara;Robins;egg, milk, soy",
  ],
])("a file with %s is split into its cells", async (_, text) => {
  expect((await readContent(text)).children).toMatchObject([
    { name: "Amara", className: "Robins", allergies: "egg, milk, soy" },
  ]);
});

test("quotes and spaces inside a quoted cell are kept", async () => {
  const { children } = await readContent('Name,Class,Allergies\nAmara,Robins,"egg, ""tree"" nuts"');
  expect(children[0].allergies).toBe('egg, "tree" nuts');
});

test("a workbook's date, time and number cells are read by value", async () => {
  const workbook = buildWorkbook({
    Roster: [
      ["Maple Lane"],
      [],
      [...HEADINGS, "DOB", "Arrival", "Departure", "Parent", "Phone"],
      ["Amara", 2, buildDateCell(45019), buildTimeCell(7, 10), buildTimeCell(14, 20), "Ada", 447700900123],
    ],
  });
  expect((await readContent(workbook)).children).toMatchObject([
    {
      row: 4,
      className: "2",
      birthDate: "2023-04-03",
      expectedIn: "07:10",
      expectedOut: "14:20",
      guardians: [{ name: "Ada", phone: "447700900123" }],
    },
  ]);
});

test("the roster is found behind a cover sheet, which is listed as ignored", async () => {
  const workbook = buildWorkbook({
    Notes: [["Read me"]],
    Blank: [],
    Roster: [HEADINGS, ["Amara", "Robins"]],
  });
  expect(await readRosterFile(workbook)).toMatchObject({
    sheets: [{ name: "Roster" }],
    ignoredSheets: ["Notes"],
  });
});

test("5,000 rows are read", async () => {
  expect((await readContent(`name,class\n${"Amara,Robins\n".repeat(5_000)}`)).children).toHaveLength(5_000);
});

test.each([
  ["5,001 rows", () => `name,class\n${"Amara,Robins\n".repeat(5_001)}`, "over 5,000 rows"],
  ["200,000 rows", () => `name,class\n${"Amara,Robins\n".repeat(200_000)}`, "over 5,000 rows"],
  ["a file over 5 MB", () => Buffer.alloc(MAX_ROSTER_BYTES + 1), "over 5 MB"],
  [
    "a workbook that unpacks to 41 MB",
    () => zipSync({ "xl/sharedStrings.xml": new Uint8Array(41 * 1024 * 1024) }, { level: 1 }),
    "too large once opened",
  ],
  [
    "a workbook with a cell at Z1000000",
    () => buildWorkbook({ Roster: Object.assign([HEADINGS], { 999_999: Array(26).fill("x") }) }),
    "too large once opened",
  ],
  ["an .xls file", () => Buffer.from("d0cf11e0a1b11ae1", "hex"), "older Excel file"],
  ["a PDF", () => "%PDF-1.7", "This is a PDF"],
  ["a Word document", () => zipSync({ "word/document.xml": strToU8("<document/>") }), "could not be read"],
  ["a truncated workbook", () => buildWorkbook({ Roster: [HEADINGS] }).subarray(0, 200), "could not be read"],
  ["an empty file", () => "", "This file is empty"],
  ["the blank template", formatTemplateCsv, "no children under them"],
  ["a file with no headings", () => "Amara,Robins\nBen,Wrens", "No column gives the children’s names"],
  ["a file with no class column", () => "Name;DOB\nAmara;2023-04-15", "No column gives the class"],
  ["an unpaired quote", () => 'name,class\n"Amara,Robins\nBen,Wrens', "in row 2 is out of place"],
])("%s is refused", async (_, buildContent, message) => {
  await expect(readContent(buildContent())).rejects.toThrow(message);
});
