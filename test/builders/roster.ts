import Papa from "papaparse";
import { addDays } from "../../domain/time/zonedTime";

const FIRST_NAMES = "Amara Ben Clara Dev Elif Finn Gia Hugo Ivy Jonas Kemi Leo Mina Noah Olga Zoë".split(" ");
const SURNAME_PREFIXES = "Ash Birch Cold Deer East Fair Glen Hart Iron Kings Lang Mill North Oak Pen".split(
  " ",
);
const SURNAME_SUFFIXES = "by croft dale field ford gate ham ley more ridge shaw stone ton well".split(" ");
const CLASS_NAMES = ["Robins", "Wrens", "Larks", "Finches", "Swifts", "Owls"];

const HEADINGS = [
  "Child",
  "Class",
  "Birth date",
  "Allergies",
  "Days",
  "Arrival",
  "Departure",
  "Guardian 1",
  "Guardian 1 phone",
  "Guardian 2",
  "Guardian 2 phone",
];

function getSurname(familyIndex: number) {
  const prefixCount = SURNAME_PREFIXES.length;
  const combinationCount = prefixCount * SURNAME_SUFFIXES.length;
  const surname =
    SURNAME_PREFIXES[familyIndex % prefixCount] +
    SURNAME_SUFFIXES[Math.floor((familyIndex % combinationCount) / prefixCount)];
  if (familyIndex < combinationCount) return surname;
  return `${surname}-${getSurname(Math.floor(familyIndex / combinationCount))}`;
}

function getClassName(classIndex: number) {
  const name = CLASS_NAMES[classIndex % CLASS_NAMES.length];
  return classIndex < CLASS_NAMES.length
    ? name
    : `${name} ${Math.floor(classIndex / CLASS_NAMES.length) + 1}`;
}

/**
 * A deterministic roster with unique names. The first two of every six children are siblings, and each family has
 * two guardians, so 1,200 children have 2,000 guardians in 60 classes.
 */
export function generateRoster(
  childCount: number,
  { classSize = 20, days = "Mon-Sun", arrival = "11:30", departure = "17:00" } = {},
) {
  return Array.from({ length: childCount }, (_, index) => {
    const familyIndex = index - Math.ceil(index / 6);
    const surname = getSurname(familyIndex);
    const lineNumber = String(familyIndex).padStart(4, "0");
    return {
      name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${surname}`,
      className: getClassName(Math.floor(index / classSize)),
      birthDate: addDays("2021-01-01", (index * 37) % 1400),
      allergies: index % 10 === 0 ? "egg" : "",
      days,
      arrival,
      departure,
      guardians: [
        { name: `Ada ${surname}`, phone: `+1 202 555 ${lineNumber}` },
        { name: `Omar ${surname}`, phone: `+1 303 555 ${lineNumber}` },
      ],
    };
  });
}

/** The CSV text of a roster from `generateRoster`. */
export function formatRosterCsv(children: ReturnType<typeof generateRoster>) {
  const rows = children.map((child) => [
    child.name,
    child.className,
    child.birthDate,
    child.allergies,
    child.days,
    child.arrival,
    child.departure,
    ...child.guardians.flatMap(({ name, phone }) => [name, phone]),
  ]);
  return Papa.unparse([HEADINGS, ...rows]);
}

/** The input of the preview and confirm operations. */
export function buildImportRequest(content: string | Uint8Array, answers = {}) {
  return { fileBase64: Buffer.from(content).toString("base64"), answers };
}

/** A sheet from lines of comma-separated text. */
export function buildSheet(lines: string[], name: string | null = null) {
  return { name, rows: Papa.parse<string[]>(lines.join("\n"), { delimiter: "," }).data };
}
