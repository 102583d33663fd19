import * as v from "valibot";
import { defineText } from "../schemas";

export const OFFICE_LIMITS = {
  nameLength: 80,
  classNameLength: 40,
  allergiesLength: 300,
  careNotesLength: 2000,
  guardiansPerChild: 6,
  contactsPerChild: 10,
  plannedAbsencesPerChild: 100,
  classCount: 200,
  childrenPerMove: 200,
  closedDateCount: 1500,
};

/** Zero-width spaces and direction marks, which come along with text pasted from contacts and spreadsheets. */
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;
const DASHES = /[\u2010-\u2015\u2212\u30FC]/g;
const PHONE_PATTERN = /^(\(?\+?[\d ()./-]+)(?:(?:x|ext\.?) ?\d{1,6})?$/i;
const PHONE_DIGIT_COUNT = { min: 6, max: 17 };
const MAX_PHONE_LENGTH = 40;

export function normalizeSpacing(text: string): string {
  return text.normalize().replace(INVISIBLE_CHARACTERS, "").replace(/\s+/g, " ").trim();
}

/** Equal for two spellings of a name that differ only in letter case, spacing, width or style of apostrophe. */
export function getNameKey(name: string): string {
  return normalizeSpacing(name).normalize("NFKC").replace(/[‘’]/g, "'").toLowerCase();
}

/** Like `getNameKey`, and without accents, so that typing "zoe" finds Zoë. */
export function getSearchKey(text: string): string {
  return getNameKey(text).normalize("NFD").replace(COMBINING_ACCENTS, "");
}

/** Equal for two spellings of a phone number that differ only in punctuation. */
export function getPhoneKey(phone: string): string {
  return phone.replace(/\D/g, "");
}

export function defineName(emptyMessage: string, maxLength = OFFICE_LIMITS.nameLength) {
  return v.pipe(v.string(), v.transform(normalizeSpacing), defineText(maxLength, emptyMessage));
}

function isPhoneNumber(text: string): boolean {
  if (text.length > MAX_PHONE_LENGTH) return false;
  const digitCount = getPhoneKey(PHONE_PATTERN.exec(text)?.[1] ?? "").length;
  return digitCount >= PHONE_DIGIT_COUNT.min && digitCount <= PHONE_DIGIT_COUNT.max;
}

/** Keeps the number as it was written, with any leading zero or plus. Blank text parses to null. */
export const phoneSchema = v.pipe(
  v.nullable(v.string(), ""),
  v.transform((text) => normalizeSpacing(text.normalize("NFKC")).replace(DASHES, "-")),
  v.check((text) => text === "" || isPhoneNumber(text), "Enter one phone number, such as 020 7946 0123."),
  v.transform((text) => text || null),
);

export const childNameSchema = defineName("Enter the child’s name.");
export const guardianNameSchema = defineName("Enter the guardian’s name.");
export const classNameSchema = defineName("Enter the class’s name.", OFFICE_LIMITS.classNameLength);

/** Answers such as "None" or "n/a", which would otherwise put an allergy warning on the child's tile. */
export const NO_ALLERGY_PATTERN =
  /^([-–—]*|0|n|false|null|#?n\/?a|not applicable|nk[df]?a|(none|no|nope|nil)( known| noted| reported| (that )?(we|i) know of)?( allerg(y|ies))?)\.?$/i;

export const allergiesSchema = v.pipe(
  defineText(OFFICE_LIMITS.allergiesLength),
  v.transform((text) => (NO_ALLERGY_PATTERN.test(text) ? "" : text)),
);
