import { randomUUID } from "node:crypto";
import { deriveUid } from "../../backend/src/account/authAccounts";
import type { EntryOutcome } from "../../domain/book/applyEntryAction";
import type { Child } from "../../domain/office/child";
import type { ClassRoom } from "../../domain/office/classRoom";
import type { Facility } from "../../domain/office/facility";
import type { Guardian } from "../../domain/office/guardian";
import type { StaffUser } from "../../domain/office/staff";
import type { Outcome } from "../../domain/outcome";
import type { ActionStamp } from "../../domain/queue/actionBase";
import type { LocalDate, TimeOfDay } from "../../domain/schemas";
import { addDays, getInstantInZone, MINUTE_MS } from "../../domain/time/zonedTime";

/** The facility and its people at the time of seeding. Every other record is built from it. */
export interface DemoRoster {
  now: Date;
  today: LocalDate;
  facility: Facility;
  classes: ClassRoom[];
  staff: StaffUser[];
  children: Child[];
  guardians: Guardian[];
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MINUTE_MS);
}

export function getPastInstant({ today, facility }: DemoRoster, daysAgo: number, time: TimeOfDay): Date {
  return getInstantInZone(addDays(today, -daysAgo), time, facility.timezone);
}

export function getStaffId(facilityId: string, loginId: string): string {
  return deriveUid(facilityId, "staff", loginId);
}

export function listTeacherIds({ staff }: DemoRoster, classId: string): string[] {
  return staff.filter(({ classIds }) => classIds.includes(classId)).map(({ id }) => id);
}

export function createStamp({ facility }: DemoRoster, authorId: string, at: Date): ActionStamp {
  return { id: randomUUID(), authorId, at, timezone: facility.timezone };
}

/** Throws unless the domain rule accepted the action, so that the seed can never hold an impossible record. */
export function requireAccepted<TValue>(
  outcome: Outcome<TValue> | Extract<EntryOutcome, { status: "late" }>,
): TValue {
  if (outcome.status === "accepted") return outcome.value;
  throw new Error(`A demo action was not accepted: outcome=${JSON.stringify(outcome)}.`);
}
