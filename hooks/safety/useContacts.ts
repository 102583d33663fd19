import type { Child } from "../../domain/office/child";
import { listContacts } from "../../domain/safety/contacts";
import { getChildContactsSource, getClassContactsSource } from "../../lib/safety/sources";
import { getLoadedData } from "../../stores/loadState";
import { useLiveDocuments } from "../useLiveDocuments";

/** A child's contacts. `guardianNotice` says why guardians are left out of them, or is null. */
export function useContacts(child: Child) {
  const state = useLiveDocuments(
    child.active ? getClassContactsSource(child.classId) : getChildContactsSource(child.id),
  );
  const contacts = listContacts(child, getLoadedData(state) ?? []);

  function getGuardianNotice(): string | null {
    if (child.guardianIds.length === 0) return "No guardians on record. An admin adds them in the Office.";
    if (contacts.filter((contact) => contact.isGuardian).length === child.guardianIds.length) return null;
    return state.status === "loading"
      ? "Loading guardians…"
      : "Not every guardian is saved on this device yet. They will appear when you are back online.";
  }

  return {
    contacts,
    allowedContacts: contacts.filter((contact) => !contact.isBarred),
    guardianNotice: getGuardianNotice(),
  };
}

/** Keeps a class's guardians loaded, so that the departure confirmation opens with its choices in place. */
export function usePreloadedContacts(classId: string | null): void {
  useLiveDocuments(classId === null ? null : getClassContactsSource(classId));
}
