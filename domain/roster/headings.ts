import { findWeekday } from "./weekdayText";

export const NAME_FIELDS = ["name", "firstName", "lastName"] as const;
/** In order of preference. */
export const PHONE_FIELDS = ["mobilePhone", "phone", "homePhone", "workPhone"] as const;

type NameField = (typeof NAME_FIELDS)[number];
export type GuardianField = NameField | (typeof PHONE_FIELDS)[number] | "relationship";
export type ChildField =
  NameField | "className" | "birthDate" | "allergies" | "status" | "days" | "hours" | "arrival" | "departure";

/** Of two columns for one field of the child, the one with the lower `rank` is read. */
export type HeadingMeaning =
  | { subject: "child"; field: ChildField; rank: number }
  | { subject: "weekday"; weekday: number }
  | { subject: "guardian"; field: GuardianField; guardianKey: string | null };

/** A heading with several meanings, such as "Start", counts only if one of its cells matches `cellPattern`. */
type HeadingRule<TField> = [field: TField, keyPattern: string, cellPattern?: RegExp];

const TIME_CELL = /^\d{1,4}([:.,h]\d+)?(:\d\d)?\s*([ap]\.?m?\.?)?$/i;
const TIME_RANGE_CELL = /\d\D*([-–—]|to)\s*\d/i;
const DAYS_CELL = /mon|tue|wed|thu|fri|sat|sun|weekday|full.?time|^[mtwrf][mtwrfuhoe\W]*$/i;
const PHONE_CELL = /^(\W*\d){6}/;
const NAME_CELL = /^[^\d@]+$/;

const CHILD = "(child|children|student|pupil|kid|learner)s?";
const FIRST_NAME = "(legal)?((first|given|christian|fore|f)names?|first)";
const LAST_NAME = "(legal)?((last|family|sur|l)name|last)";
const BIRTH_DATE = "(birthdate|birthday|dateofbirth|dob|born|bday)([dmy]{3,8})?";
const USUAL = "(usual|expected|scheduled|booked|regular|normal|enrolled|attendance|care)?";
const NUMBER = "(numbers?|num|no)?";
const PHONE = `(phone|telephone|tel)${NUMBER}`;

/** A rule's position is its rank. "Child first name" beats "First name", which on an enrolment form is the parent's. */
const CHILD_RULES: HeadingRule<ChildField>[] = [
  ["name", `${CHILD}(full|legal)?names?|(full)?name(of|ofthe)?${CHILD}`],
  ["name", CHILD, NAME_CELL],
  ["firstName", `${CHILD}(name)?${FIRST_NAME}`],
  ["firstName", `(name)?${FIRST_NAME}`],
  ["lastName", `${CHILD}(name)?${LAST_NAME}`],
  ["lastName", `(name)?${LAST_NAME}`],
  ["name", "(full|legal)?names?|last(name)?first(name)?|first(name)?(and)?last(name)?"],
  ["name", CHILD],
  ["className", `(${CHILD}|current|primary|assigned)?(class(es)?|classrooms?|homeroom)(name)?`],
  ["className", `(${CHILD}|current|primary|assigned)?rooms?(name)?`],
  ["className", "(class|age)?group(name)?|room(number|no)"],
  ["className", "program(me)?|grade"],
  ["birthDate", `${CHILD}${BIRTH_DATE}`],
  ["birthDate", BIRTH_DATE],
  ["allergies", "(?!.*date$).*(allerg|intoleran).*"],
  ["status", `(${CHILD}|enroll?ment)?status`],
  ["days", `${USUAL}(week)?days(attending|attended|enrolled|booked|ofweek|oftheweek|andtimes|times)?`],
  ["days", `(weekly)?${USUAL}(schedule|sessions?|attendance|attends|day)`, DAYS_CELL],
  ["arrival", `${USUAL}(arrival(time)?|arrives?|(dropoff|start|checkin|signin|in)time|timein)|expectedin`],
  ["arrival", `${USUAL}(dropoff|starts?|checkin|signin|in|from)`, TIME_CELL],
  [
    "departure",
    `${USUAL}(departure(time)?|departs?|(pickup|collection|end|finish|leave|checkout|signout|out)time|timeout)|expectedout`,
  ],
  ["departure", `${USUAL}(pickup|collection|ends?|finish|leaves?|checkout|signout|out|to|until)`, TIME_CELL],
  ["hours", `${USUAL}(hours|times?|schedule|sessions?)`, TIME_RANGE_CELL],
];

/** These need no role in their heading. */
const CONTACT_RULES: HeadingRule<GuardianField>[] = [
  ["mobilePhone", `(mobile|cell)(phone)?${NUMBER}`],
  ["phone", `(primary|main|contact)?${PHONE}|contact(number|no)`],
  ["homePhone", `home${PHONE}`],
  ["workPhone", `(work|daytime)${PHONE}`],
  ["relationship", `relation(ship)?(to(the)?${CHILD})?`],
];

/** These match what remains of a key after its role, so an empty pattern is the role alone, as in "Mother". */
const GUARDIAN_RULES: HeadingRule<GuardianField>[] = [
  ...CONTACT_RULES,
  ["phone", "contact|number|no|", PHONE_CELL],
  ["name", "(full)?names?"],
  ["name", "", NAME_CELL],
  ["firstName", FIRST_NAME],
  ["lastName", LAST_NAME],
];

const ROLE_PATTERN =
  /(?:(first|1st|primary|main)|(second(?:ary)?|2nd|other))?(?:(mother|mom|mum)|(father|dad)|(?:parents?(?:or)?|legal)?(?:guardian|carer)|parent|caregiver|contact)(?:s(?!urname))?/;

function createRuleMatcher<TField>(rules: HeadingRule<TField>[]) {
  const compiledRules = rules.map(([field, keyPattern, cellPattern], rank) => ({
    match: { field, rank },
    keyPattern: new RegExp(`^(${keyPattern})$`),
    cellPattern,
  }));
  return function matchRule(key: string, cells: string[]) {
    const keyMatches = compiledRules.filter(({ keyPattern }) => keyPattern.test(key));
    const rule = keyMatches.find(
      ({ cellPattern }) => !cellPattern || cells.some((cell) => cellPattern.test(cell)),
    );
    return (rule ?? (cells.length === 0 ? keyMatches.at(-1) : undefined))?.match;
  };
}

const matchChildRule = createRuleMatcher(CHILD_RULES);
const matchContactRule = createRuleMatcher(CONTACT_RULES);
const matchGuardianRule = createRuleMatcher(GUARDIAN_RULES);

function classifyKey(key: string, cells: string[]): HeadingMeaning | null {
  const childMatch = matchChildRule(key, cells);
  if (childMatch) return { subject: "child", ...childMatch };
  const weekday = findWeekday(key);
  if (weekday !== null) return { subject: "weekday", weekday };

  const [role = "", first, second, mother, father] = ROLE_PATTERN.exec(key) ?? [];
  const remainder = key.replace(role, "");
  const guardianMatch = (role ? matchGuardianRule : matchContactRule)(
    remainder.replace(/\d|of\d?$/g, ""),
    cells,
  );
  if (!guardianMatch) return null;
  const number = /\d/.exec(remainder)?.[0] ?? (first && "1") ?? (second && "2") ?? "";
  const parent = (mother && "mother") ?? (father && "father") ?? "";
  return { subject: "guardian", ...guardianMatch, guardianKey: parent + number || null };
}

/** "Child's First Name", `child_first_name` and `ChildFirstName` all have the key "childfirstname". */
function getHeadingKey(heading: string): string {
  return heading
    .normalize("NFKC")
    .toLowerCase()
    .replace(/#\s*$/, "no")
    .replace(/['’]s\b|[^\p{L}\d]/gu, "");
}

/** `cells` are the column's non-blank values. Returns null for a heading that the import does not use. */
export function classifyHeading(heading: string, cells: string[] = []): HeadingMeaning | null {
  const headingWithoutHint = heading.replace(/[([].*/s, "");
  return classifyKey(getHeadingKey(heading), cells) ?? classifyKey(getHeadingKey(headingWithoutHint), cells);
}

/** The child field that `text` names when read as a heading. */
export function findChildField(text: string): ChildField | undefined {
  return matchChildRule(getHeadingKey(text.replace(/[([].*/s, "")), [])?.field;
}

export function isNameHeading(cell: string): boolean {
  const field = findChildField(cell);
  return field === "name" || field === "firstName";
}
