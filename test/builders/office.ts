import type { Child } from "../../domain/office/child";
import type { ClassRoom } from "../../domain/office/classRoom";
import type { Facility } from "../../domain/office/facility";
import type { Guardian } from "../../domain/office/guardian";
import type { StaffUser } from "../../domain/office/staff";

export const TOKYO = "Asia/Tokyo";
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function buildSchedule(expectedIn, expectedOut, weekdays = ALL_WEEKDAYS) {
  return weekdays.map((weekday) => ({ weekday, expectedIn, expectedOut }));
}

export function buildFacility(overrides: Partial<Facility> = {}): Facility {
  return {
    id: "maple-lane",
    code: "maple-lane",
    name: "Maple Lane Daycare",
    timezone: TOKYO,
    temperatureUnit: "celsius",
    openWeekdays: ALL_WEEKDAYS,
    closedDates: [],
    preparedDate: null,
    ...overrides,
  };
}

export function buildClassRoom(overrides: Partial<ClassRoom> = {}): ClassRoom {
  return {
    id: "robins",
    facilityId: "maple-lane",
    name: "Robins",
    sortOrder: 0,
    sleepCheckMinutes: null,
    ...overrides,
  };
}

export function buildStaffUser(overrides: Partial<StaffUser> = {}): StaffUser {
  return {
    id: "noor",
    facilityId: "maple-lane",
    loginId: "noor",
    displayName: "Noor Haddad",
    role: "staff",
    classIds: ["robins"],
    active: true,
    mustChangePassword: false,
    pushToken: null,
    ...overrides,
  };
}

export function buildGuardian(overrides: Partial<Guardian> = {}): Guardian {
  return {
    id: "ada",
    facilityId: "maple-lane",
    name: "Ada Okoye",
    phone: "+1 202 555 0101",
    childIds: [],
    childNames: {},
    childClassIds: {},
    classIds: [],
    pushToken: null,
    ...overrides,
  };
}

export function buildChild(overrides: Partial<Child> = {}): Child {
  return {
    id: "amara",
    facilityId: "maple-lane",
    classId: "robins",
    name: "Amara Okoye",
    photoPath: null,
    guardianIds: [],
    active: true,
    birthDate: "2023-04-15",
    startDate: null,
    leaveDate: null,
    schedule: buildSchedule("08:00", "17:00"),
    plannedAbsences: [],
    allergies: "",
    careNotes: "",
    collectors: [],
    doNotRelease: [],
    ...overrides,
  };
}
