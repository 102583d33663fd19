import { childSchema } from "../../domain/office/child";
import { classRoomSchema } from "../../domain/office/classRoom";
import { facilitySchema } from "../../domain/office/facility";
import { guardianSchema } from "../../domain/office/guardian";
import { staffUserSchema } from "../../domain/office/staff";
import { defineSource } from "../firebase/dataSource";

export function getFacilitySource() {
  return defineSource(facilitySchema, { path: [] });
}

export function getStaffUserSource(uid: string) {
  return defineSource(staffUserSchema, { path: ["staff", uid] });
}

export function getStaffSource() {
  return defineSource(staffUserSchema, { collection: "staff" });
}

export function getClassStaffSource(classId: string) {
  return defineSource(staffUserSchema, {
    collection: "staff",
    filters: [["classIds", "array-contains", classId]],
  });
}

export function getClassesSource() {
  return defineSource(classRoomSchema, { collection: "classes", orderBy: ["sortOrder", "asc"] });
}

export function getGuardiansSource() {
  return defineSource(guardianSchema, { collection: "guardians" });
}

export function getActiveChildrenSource() {
  return defineSource(childSchema, { collection: "children", filters: [["active", "==", true]] });
}

export function getWithdrawnChildrenSource() {
  return defineSource(
    childSchema,
    { collection: "children", filters: [["active", "==", false]] },
    { retention: "memory" },
  );
}

/** Empty only when the facility has never registered a child. */
export function getAnyChildSource() {
  return defineSource(childSchema, { collection: "children", limit: 1 }, { retention: "memory" });
}

export function getClassChildrenSource(classId: string) {
  return defineSource(
    childSchema,
    {
      collection: "children",
      filters: [
        ["active", "==", true],
        ["classId", "==", classId],
      ],
    },
    { superset: { key: getActiveChildrenSource().key, includes: (child) => child.classId === classId } },
  );
}

export function getChildSource(childId: string) {
  return defineSource(
    childSchema,
    { path: ["children", childId] },
    {
      retention: "memory",
      superset: { key: getActiveChildrenSource().key, includes: (child) => child.id === childId },
    },
  );
}
