import { guardianContactSchema } from "../../domain/safety/contacts";
import { rollCallSchema } from "../../domain/safety/rollCall";
import { defineSource } from "../firebase/dataSource";

/** The guardians of every active child. */
export function getFacilityContactsSource() {
  return defineSource(guardianContactSchema, { collection: "guardians", filters: [["classIds", "!=", []]] });
}

export function getClassContactsSource(classId: string) {
  return defineSource(
    guardianContactSchema,
    { collection: "guardians", filters: [["classIds", "array-contains", classId]] },
    {
      superset: {
        key: getFacilityContactsSource().key,
        includes: (guardian) => guardian.classIds.includes(classId),
      },
    },
  );
}

/** For a withdrawn child, whose guardians belong to no class. */
export function getChildContactsSource(childId: string) {
  return defineSource(
    guardianContactSchema,
    { collection: "guardians", filters: [["childIds", "array-contains", childId]] },
    { retention: "memory" },
  );
}

export function getLatestRollCallSource(authorId: string) {
  return defineSource(rollCallSchema, {
    collection: "rollCalls",
    filters: [["authorId", "==", authorId]],
    orderBy: ["startedAt", "desc"],
    limit: 1,
  });
}
