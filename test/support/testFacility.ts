import { randomUUID } from "node:crypto";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { connectAdminToEmulators } from "../../dev/emulatorAdmin";
import { findZoneAtHour } from "../../dev/seed/morningZone";
import { createAttendanceDay } from "../../domain/attendance/attendanceDay";
import { getLoginEmail } from "../../domain/account/credentials";
import { isChildEnrolled } from "../../domain/office/child";
import { buildDayEnds } from "../../domain/office/facility";
import { deriveGuardianLinks } from "../../domain/office/guardian";
import { getDateInZone, getInstantInZone } from "../../domain/time/zonedTime";
import {
  buildChild,
  buildClassRoom,
  buildFacility,
  buildGuardian,
  buildSchedule,
  buildStaffUser,
} from "../builders/office";

export const TEST_PASSWORD = "correct horse battery";

export const DEFAULT_CLASSES = [
  { id: "robins", name: "Robins" },
  { id: "wrens", name: "Wrens" },
];

export const DEFAULT_STAFF = [
  { loginId: "noor", displayName: "Noor Haddad", classIds: ["robins"] },
  { loginId: "sam", displayName: "Sam Pereira", classIds: ["robins"] },
  { loginId: "wanda", displayName: "Wanda Kowal", classIds: ["wrens"] },
  { loginId: "maria", displayName: "Maria Santos", classIds: [], role: "admin" },
  { loginId: "dora", displayName: "Dora Lind", classIds: ["robins"], active: false },
];

export const DEFAULT_GUARDIANS = [
  { id: "ada", name: "Ada Okoye", phone: "+1 202 555 0101" },
  { id: "bo", name: "Bo Ito", phone: "+1 202 555 0102" },
  { id: "cleo", name: "Cleo Voss", phone: "+1 202 555 0103", pushToken: null },
];

/** It is between 10:00 and 11:00 at a test facility, so only Ben is overdue. Amara and Zuri are siblings. */
export const DEFAULT_CHILDREN = [
  { id: "amara", name: "Amara Okoye", guardianIds: ["ada"], allergies: "egg" },
  { id: "ben", name: "Ben Ito", guardianIds: ["bo"], schedule: buildSchedule("08:00", "17:00") },
  { id: "clara", name: "Clara Voss", guardianIds: ["cleo"] },
  { id: "zuri", name: "Zuri Okoye", guardianIds: ["ada"], classId: "wrens" },
];

function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== "object") return value;
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]));
}

/**
 * Writes a facility of its own to the emulators, with today's attendance days. Staff and guardians are named by
 * their short key, such as "noor" or "ada"; `getUid` gives the document id, since Auth uids span all facilities.
 */
export async function createTestFacility({
  facility: facilityOverrides = {},
  classes = DEFAULT_CLASSES,
  staff = DEFAULT_STAFF,
  guardians = DEFAULT_GUARDIANS,
  children = DEFAULT_CHILDREN,
} = {}) {
  connectAdminToEmulators();
  const id = `test-${randomUUID().slice(0, 8)}`;
  const facility = buildFacility({
    id,
    code: id,
    timezone: findZoneAtHour(10, new Date()),
    ...facilityOverrides,
  });
  const { timezone } = facility;
  const today = getDateInZone(new Date(), timezone);
  const reference = getFirestore().collection("facilities").doc(id);
  const getUid = (key) => `${id}-${key}`;
  const getPushToken = (key) => `token-${getUid(key)}`;
  const getReference = (path) => getFirestore().doc(`${reference.path}/${path}`);

  const childDocuments = children.map((child) =>
    buildChild({
      schedule: buildSchedule("11:30", "17:00"),
      ...child,
      facilityId: id,
      guardianIds: (child.guardianIds ?? []).map(getUid),
    }),
  );
  const documentsByCollection = {
    classes: classes.map((classRoom, sortOrder) =>
      buildClassRoom({ sortOrder, ...classRoom, facilityId: id }),
    ),
    staff: staff.map((staffUser) =>
      buildStaffUser({ ...staffUser, id: getUid(staffUser.loginId), facilityId: id }),
    ),
    children: childDocuments,
    guardians: guardians.map((guardian) =>
      buildGuardian({
        pushToken: getPushToken(guardian.id),
        ...guardian,
        ...deriveGuardianLinks(getUid(guardian.id), childDocuments),
        id: getUid(guardian.id),
        facilityId: id,
      }),
    ),
    attendance: childDocuments
      .filter((child) => isChildEnrolled(child, today))
      .map((child) => createAttendanceDay(child, facility, today)),
  };

  const batch = getFirestore().batch();
  batch.set(reference, {
    ...facility,
    preparedDate: today,
    dayEnds: buildDayEnds(today, timezone),
    ...facilityOverrides,
  });
  for (const [collectionName, documents] of Object.entries(documentsByCollection)) {
    for (const document of documents) batch.set(getReference(`${collectionName}/${document.id}`), document);
  }
  await batch.commit();

  const accountsByKey = new Map();
  return {
    ...facility,
    today,
    reference,
    getUid,
    getPushToken,
    getInstant: (time, date = today) => getInstantInZone(date, time, timezone),

    /** `path` is relative to the facility. Timestamps come back as Dates, and a missing document as undefined. */
    readDocument: async (path) => convertTimestamps((await getReference(path).get()).data()),
    listDocuments: async (collectionName) =>
      (await reference.collection(collectionName).get()).docs.map((document) =>
        convertTimestamps({ ...document.data(), id: document.id }),
      ),
    mergeDocument: (path, fields) => getReference(path).set(fields, { merge: true }),
    deleteDocument: (path) => getReference(path).delete(),

    /** Creates the person's Auth account on first use, and returns what they type to sign in. */
    async getCredentials(key) {
      if (!accountsByKey.has(key))
        accountsByKey.set(
          key,
          getAuth().createUser({ uid: getUid(key), email: getLoginEmail(id, key), password: TEST_PASSWORD }),
        );
      await accountsByKey.get(key);
      return { facilityCode: id, loginId: key, password: TEST_PASSWORD };
    },
  };
}

export type TestFacility = Awaited<ReturnType<typeof createTestFacility>>;
