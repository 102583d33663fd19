import { attendanceDaySchema } from "../../../domain/attendance/attendanceDay";
import { getChildDayId } from "../../../domain/collections";
import type { Child } from "../../../domain/office/child";
import type {
  InputOf,
  moveChildrenOperation,
  reenrolChildOperation,
  withdrawChildOperation,
} from "../../../domain/office/operations";
import type { LocalDate } from "../../../domain/schemas";
import { getDateInZone } from "../../../domain/time/zonedTime";
import type { OperationContext } from "../endpoint";
import { getCollection, parseDocument, readFacility } from "../firestore";
import { createRefusal } from "../refusals";
import type { ChildFields } from "./rosterChanges";
import { updateChildren } from "./saveRoster";

const MIDNIGHT_JOB_CALLER = { id: "midnight-job" };

function getWithdrawalFields(child: Child, today: LocalDate): ChildFields {
  if (!child.active) return {};
  const hasStarted = child.startDate === null || child.startDate <= today;
  return { active: false, leaveDate: hasStarted ? today : null };
}

/** Classrooms load only active children, so withdrawal would hide a present child's allergies and release rules. */
export async function assertNotPresent(facilityId: string, childId: string, today: LocalDate): Promise<void> {
  const dayReference = getCollection(facilityId, "attendance").doc(getChildDayId(childId, today));
  const day = parseDocument(attendanceDaySchema, await dayReference.get());
  if (day?.status === "present")
    throw createRefusal(
      `${day.childName} is here now. Record the departure first, or set today as the last day.`,
    );
}

export async function withdrawChild(
  { childId }: InputOf<typeof withdrawChildOperation>,
  context: OperationContext,
): Promise<void> {
  const { facilityId, now } = context;
  const today = getDateInZone(now, (await readFacility(facilityId)).timezone);
  await assertNotPresent(facilityId, childId, today);
  await updateChildren(context, [childId], (child) => getWithdrawalFields(child, today));
}

export function reenrolChild(
  { childId }: InputOf<typeof reenrolChildOperation>,
  context: OperationContext,
): Promise<void> {
  return updateChildren(context, [childId], (child) =>
    child.active ? {} : { active: true, leaveDate: null },
  );
}

export function moveChildren(
  { childIds, classId }: InputOf<typeof moveChildrenOperation>,
  context: OperationContext,
): Promise<void> {
  return updateChildren(context, childIds, () => ({ classId }));
}

export async function withdrawChildrenPastLeaveDate(
  facilityId: string,
  today: LocalDate,
  now: Date,
): Promise<void> {
  const snapshot = await getCollection(facilityId, "children")
    .where("active", "==", true)
    .where("leaveDate", "<", today)
    .select()
    .get();
  const childIds = snapshot.docs.map(({ id }) => id);
  // The save clears `active` from the `leaveDate` that it reads, so a date extended since the query is respected.
  await updateChildren({ facilityId, caller: MIDNIGHT_JOB_CALLER, now }, childIds, () => ({}));
}
