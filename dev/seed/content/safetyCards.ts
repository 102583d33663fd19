import type { Child } from "../../../domain/office/child";

type SafetyCard = Partial<Pick<Child, "allergies" | "careNotes" | "collectors" | "doNotRelease">>;

export const SAFETY_CARDS_BY_CHILD_ID: Record<string, SafetyCard> = {
  amara: {
    allergies: "egg",
    careNotes: "Antihistamine is in the red pouch on the first aid shelf. Call Ada after any reaction.",
    collectors: [{ name: "Ngozi Okoye", relation: "Grandmother", phone: "+1 202 555 0190" }],
  },
  zuri: {
    careNotes: "Settles best in her sleep sack, with the blind down.",
    collectors: [{ name: "Ngozi Okoye", relation: "Grandmother", phone: "+1 202 555 0190" }],
  },
  hugo: {
    allergies: "peanuts, tree nuts",
    careNotes: "His auto-injector goes with the class bag, outdoors too.",
  },
  kofi: {
    collectors: [{ name: "Abena Owusu", relation: "Aunt", phone: "+1 202 555 0191" }],
    doNotRelease: [{ name: "Victor Crane", note: "Court order on file. Call Maria and Efua at once." }],
  },
  gia: { collectors: [{ name: "Tess Morgan", relation: "Nanny", phone: "+1 202 555 0192" }] },
  mei: { allergies: "cow’s milk", careNotes: "Her own formula is labelled, on the top shelf of the fridge." },
  isaac: { allergies: "sesame" },
  ezra: { careNotes: "Asthma. Blue inhaler with spacer: two puffs if he wheezes, then call Naomi." },
  willa: { allergies: "kiwi" },
};
