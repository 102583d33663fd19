import { WEEKDAYS } from "../office/calendar";

const WEEKDAY_NAMES = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];

const PHRASES: [RegExp, number[]][] = [
  [/^(weekdays|full[ -]?time|(full|all) week|5 days|mtwtf)$/, [1, 2, 3, 4, 5]],
  [/^(every ?day|daily|all|7 days|mtwtfss)$/, WEEKDAYS],
];

/** Timetable letters, in which R is Thursday. */
const WEEKDAYS_BY_LETTER: Record<string, number[]> = { m: [1], t: [2, 4], w: [3], r: [4], f: [5], s: [6, 7] };

const RANGE_PATTERN = /[–—~]|\b(to|through|thru|till|until)\b/g;
const SEPARATOR_PATTERN = /\band\b|[,;/&+|.]/g;
const TOKEN_PATTERN =
  /(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?|mo|tu|we|th|fr|sa|su|\S/g;

/** The ISO weekday that a lower-case name, or an abbreviation of two or more letters, stands for. */
export function findWeekday(word: string): number | null {
  const stem = word.replace(/s$/, "");
  if (stem.length < 2) return null;
  return WEEKDAY_NAMES.findIndex((name) => name.startsWith(stem)) + 1 || null;
}

/** Days are listed in order, so a T is Tuesday until Tuesday has passed. */
function findWeekdayByLetter(letter: string, previousWeekday: number): number | null {
  return WEEKDAYS_BY_LETTER[letter]?.find((weekday) => weekday > previousWeekday) ?? null;
}

function listRange(first: number, last: number): number[] {
  return WEEKDAYS.filter((weekday) =>
    first <= last ? weekday >= first && weekday <= last : weekday >= first || weekday <= last,
  );
}

/** Parses `Mon-Fri`, `Tues & Thurs`, `M/W/F`, `TTh` or `weekdays`. Returns null when `text` is not a set of days. */
export function parseWeekdays(text: string): number[] | null {
  const lowerText = text.normalize("NFKC").toLowerCase().trim();
  const phrase = PHRASES.find(([pattern]) => pattern.test(lowerText));
  if (phrase) return phrase[1];
  if (lowerText === "t" || lowerText === "s") return null;

  const tokens =
    lowerText.replace(RANGE_PATTERN, "-").replace(SEPARATOR_PATTERN, " ").match(TOKEN_PATTERN) ?? [];
  const weekdays = new Set<number>();
  let previousWeekday = 0;
  for (const [index, token] of tokens.entries()) {
    if (token === "-") continue;
    const weekday = findWeekday(token) ?? findWeekdayByLetter(token, previousWeekday);
    if (weekday === null) return null;
    // A chain such as "Mon-Wed-Fri" is a list of days.
    const isChain = tokens[index - 3] === "-" || tokens[index + 1] === "-";
    const endsRange = previousWeekday > 0 && tokens[index - 1] === "-" && !isChain;
    for (const day of endsRange ? listRange(previousWeekday, weekday) : [weekday]) weekdays.add(day);
    previousWeekday = weekday;
  }
  return weekdays.size > 0 ? WEEKDAYS.filter((weekday) => weekdays.has(weekday)) : null;
}
