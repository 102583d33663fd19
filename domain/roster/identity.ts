import { getPhoneKey, getSearchKey } from "../office/inputs";
import type { RosterGuardian } from "./rosterFile";

const MAX_COUNTRY_CODE_LENGTH = 3;

/** Ignores letter case, spacing and accents. */
export function isSameName(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && getSearchKey(first) === getSearchKey(second);
}

function getSignificantDigits(phone: string): string {
  return getPhoneKey(phone.replace("(0)", "")).replace(/^0+/, "");
}

function addsCountryCode(longDigits: string, shortDigits: string): boolean {
  return (
    longDigits.endsWith(shortDigits) && longDigits.length - shortDigits.length <= MAX_COUNTRY_CODE_LENGTH
  );
}

/** "+44 7700 900123", "07700 900123" and 7700900123, whose zero Excel has dropped, are one number. */
export function isSamePhone(first: string | null, second: string | null): boolean {
  if (first === null || second === null) return false;
  const firstDigits = getSignificantDigits(first);
  const secondDigits = getSignificantDigits(second);
  return addsCountryCode(firstDigits, secondDigits) || addsCountryCode(secondDigits, firstDigits);
}

export function isSameGuardian(first: RosterGuardian, second: RosterGuardian): boolean {
  return isSameName(first.name, second.name) && isSamePhone(first.phone, second.phone);
}

/** True when every non-blank field of `listed` agrees with `known`. */
export function agreesWithGuardian(listed: RosterGuardian, known: RosterGuardian): boolean {
  return (
    (listed.name === null || isSameName(listed.name, known.name)) &&
    (listed.phone === null || isSamePhone(listed.phone, known.phone))
  );
}
