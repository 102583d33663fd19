import { strToU8, zipSync } from "fflate";

const RELATIONSHIP_TYPE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const STYLES_XML =
  '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>';

/** A cell with a date format. `serial` counts days from 1899-12-30. */
export function buildDateCell(serial: number) {
  return { serial, styleIndex: 1 };
}

export function buildTimeCell(hours: number, minutes: number) {
  return { serial: (hours * 60 + minutes) / (24 * 60), styleIndex: 2 };
}

function formatCell(value, address) {
  if (value === null) return "";
  if (typeof value === "number") return `<c r="${address}"><v>${value}</v></c>`;
  if (typeof value === "object")
    return `<c r="${address}" s="${value.styleIndex}"><v>${value.serial}</v></c>`;
  const text = value.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function formatRow(cells, rowIndex) {
  const getAddress = (columnIndex) => `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
  return `<row r="${rowIndex + 1}">${cells.map((value, index) => formatCell(value, getAddress(index))).join("")}</row>`;
}

/** The bytes of an xlsx file, from sheet names to rows of at most 26 cells. */
export function buildWorkbook(rowsBySheetName: Record<string, unknown[][]>) {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({
    name,
    rows,
    id: index + 1,
  }));
  const sheetTags = sheets.map(({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`);
  const relationshipTags = [
    `<Relationship Id="styles" Type="${RELATIONSHIP_TYPE}/styles" Target="styles.xml"/>`,
    ...sheets.map(
      ({ id }) =>
        `<Relationship Id="rId${id}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
    ),
  ];
  const entries = [
    [
      "xl/workbook.xml",
      `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${sheetTags.join("")}</sheets></workbook>`,
    ],
    ["xl/_rels/workbook.xml.rels", `<Relationships>${relationshipTags.join("")}</Relationships>`],
    ["xl/styles.xml", STYLES_XML],
    ...sheets.map(({ rows, id }) => [
      `xl/worksheets/sheet${id}.xml`,
      `<worksheet><sheetData>${rows.map(formatRow).join("")}</sheetData></worksheet>`,
    ]),
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)])), { level: 1 }),
  );
}
