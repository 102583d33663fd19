import { createTestFacility } from "./testFacility";

/** Twelve children who are present. Each one's id is their first name in lower case. */
export const ROOM_CHILDREN = [
  "Amara Okoye",
  "Ben Ito",
  "Clara Voss",
  "Dev Rao",
  "Elif Kaya",
  "Finn Walsh",
  "Gia Russo",
  "Hugo Lima",
  "Ivy Chen",
  "Jonas Berg",
  "Kai Mori",
  "Lena Novak",
].map((name) => ({ id: name.split(" ")[0].toLowerCase(), name }));

/** A facility whose Robins class checks sleepers every 15 minutes, and holds ROOM_CHILDREN and the absent Milo. */
export async function createTestRoom() {
  const [amara, ...otherChildren] = ROOM_CHILDREN;
  const facility = await createTestFacility({
    classes: [{ id: "robins", name: "Robins", sleepCheckMinutes: 15 }],
    children: [
      { ...amara, allergies: "egg", guardianIds: ["ada"] },
      ...otherChildren,
      { id: "milo", name: "Milo Adler" },
    ],
  });
  const updateDay = (childId, fields) =>
    facility.mergeDocument(`attendance/${childId}_${facility.today}`, fields);
  await Promise.all([
    ...ROOM_CHILDREN.map(({ id }) =>
      updateDay(id, { status: "present", arrivedAt: facility.getInstant("08:00") }),
    ),
    updateDay("milo", { status: "absent" }),
  ]);
  return facility;
}
