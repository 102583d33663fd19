import * as v from "valibot";
import type { Child } from "../office/child";
import { guardianSchema } from "../office/guardian";
import { getSearchKey } from "../office/inputs";

/** The part of a guardian that every device keeps offline. */
export const guardianContactSchema = v.pick(guardianSchema, ["id", "name", "phone", "classIds"]);
export type GuardianContact = v.InferOutput<typeof guardianContactSchema>;

export interface Contact {
  /** Unique among one child's contacts. */
  key: string;
  name: string;
  relation: string;
  phone: string | null;
  isGuardian: boolean;
  /** The name matches the child's do-not-release list. */
  isBarred: boolean;
}

const WORD_SEPARATORS = /[\s.,;:()/'"–—-]+/;

function splitName(name: string): string[] {
  return getSearchKey(name).split(WORD_SEPARATORS).filter(Boolean);
}

/**
 * The two names are typed separately, so case, accents, spacing, word order and extra words are ignored. A false
 * match only withholds a shortcut, while a missed one would offer a barred person.
 */
function isMatchingName(firstName: string, secondName: string): boolean {
  const firstWords = splitName(firstName);
  const secondWords = splitName(secondName);
  if (firstWords.length === 0 || secondWords.length === 0) return false;
  return (
    firstWords.join("") === secondWords.join("") ||
    firstWords.every((word) => secondWords.includes(word)) ||
    secondWords.every((word) => firstWords.includes(word))
  );
}

/** The child's guardians, then the other people who are listed to collect. */
export function listContacts(child: Child, guardians: readonly GuardianContact[]): Contact[] {
  const guardianContacts = child.guardianIds
    .flatMap((guardianId) => guardians.find((guardian) => guardian.id === guardianId) ?? [])
    .map(({ id, name, phone }) => ({ key: id, name, phone, relation: "Guardian", isGuardian: true }));
  const collectorContacts = child.collectors.map((collector, index) => ({
    ...collector,
    key: `collector-${index}`,
    isGuardian: false,
  }));
  return [...guardianContacts, ...collectorContacts].map((contact) => ({
    ...contact,
    isBarred: child.doNotRelease.some((barred) => isMatchingName(barred.name, contact.name)),
  }));
}

/** The people whom the app offers as a collector or for a call. */
export function listAllowedContacts(child: Child, guardians: readonly GuardianContact[]): Contact[] {
  return listContacts(child, guardians).filter((contact) => !contact.isBarred);
}
