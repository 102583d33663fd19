import { getNameKey } from "../office/inputs";

const LAST_FIRST_PATTERN = /^([\p{L}\p{M}'’. -]+), ?([\p{L}\p{M}'’"“”(). -]+)$/u;
const SUFFIX_PATTERN = /^(jn?r|sn?r|ii|iii|iv|md|phd)\.?$/i;

/** "Okoye, Amara" becomes "Amara Okoye". */
export function putFirstNameFirst(name: string): string {
  const [, lastName, firstName] = LAST_FIRST_PATTERN.exec(name) ?? [];
  return lastName && firstName && !SUFFIX_PATTERN.test(firstName) ? `${firstName} ${lastName.trim()}` : name;
}

function containsWords(name: string, words: string): boolean {
  return name.length > words.length && ` ${getNameKey(name)} `.includes(` ${getNameKey(words)} `);
}

/** Beside a lone "Surname" or "First name" column, `name` holds either the whole name or its other part. */
export function joinName(name: string, firstName: string, lastName: string): string {
  if (firstName && lastName)
    return ["", firstName, lastName].includes(name) ? `${firstName} ${lastName}` : name;
  if (containsWords(name, firstName || lastName)) return name;
  return [firstName, name, lastName].filter(Boolean).join(" ");
}

/** Equal for "Robins", "ROBINS" and "Robins.". */
export function getClassKey(className: string): string {
  return getNameKey(className).replace(/\.$/, "");
}
