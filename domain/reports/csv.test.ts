import Papa from "papaparse";
import { formatCsv } from "./csv";

function parseCsv(csv) {
  return Papa.parse(csv, { delimiter: ",", skipEmptyLines: true }).data;
}

test("a file starts with a byte order mark and ends each row with CRLF", () => {
  expect(formatCsv([["Child"], ["Zoë"]])).toBe("\uFEFFChild\r\nZoë\r\n");
});

test.each(["=SUM(1,1)", "+1+1", "-2+3", "@SUM(A1)", " =1+1", "＝1+1", "=1+1\nsecond line", "2-3", "3/4"])(
  "%j is marked as text",
  (text) => {
    expect(parseCsv(formatCsv([[text]]))).toEqual([[`'${text}`]]);
  },
);

test.each(["<b>Al</b>", 'Okoye, "Ami"', "first line\nsecond line", "佐藤 さくら", "2027-01-07", "08:04"])(
  "%j is read back unchanged",
  (text) => {
    expect(parseCsv(formatCsv([[text, "next"]]))).toEqual([[text, "next"]]);
  },
);

test("a number stays a number and null is an empty cell", () => {
  expect(formatCsv([[-1.5, null, 0]])).toBe("\uFEFF-1.5,,0\r\n");
});
