import { hasOverlap, WEEKDAYS } from "../../../domain/office/calendar";
import { OFFICE_LIMITS } from "../../../domain/office/inputs";
import type {
  InputOf,
  planAbsenceOperation,
  removeAbsenceOperation,
  setClosedDatesOperation,
  setOpenWeekdaysOperation,
} from "../../../domain/office/operations";
import { formatDateRange, listDates, type DateRange } from "../../../domain/reports/dateRange";
import type { LocalDate } from "../../../domain/schemas";
import { getDateInZone } from "../../../domain/time/zonedTime";
import type { OperationContext } from "../endpoint";
import { getCollection, getFacilityReference, readFacility } from "../firestore";
import { createRefusal } from "../refusals";
import { runRosterTransaction } from "./rosterTransaction";
import { updateChildren } from "./saveRoster";

function assertNotPast(range: DateRange, today: LocalDate): void {
  if (range.from < today)
    throw createRefusal("Choose today or a later day. Past registers stay as they are.", "range.from");
}

/** Applies the facility's calendar to the attendance days that already exist on or after `firstDate`. */
async function reconcileStoredDays(context: OperationContext, firstDate: LocalDate): Promise<void> {
  const snapshot = await getCollection(context.facilityId, "attendance")
    .where("date", ">=", firstDate)
    .select("childId")
    .get();
  const childIds = new Set<string>(snapshot.docs.map((day) => day.get("childId")));
  await updateChildren(context, [...childIds], () => ({}));
}

export async function setOpenWeekdays(
  { weekdays }: InputOf<typeof setOpenWeekdaysOperation>,
  context: OperationContext,
): Promise<void> {
  const { id, timezone } = await readFacility(context.facilityId);
  await getFacilityReference(id).update({ openWeekdays: WEEKDAYS.filter((day) => weekdays.includes(day)) });
  await reconcileStoredDays(context, getDateInZone(context.now, timezone));
}

/** Reopening a closure that has begun leaves its past dates closed. */
export async function setClosedDates(
  { range, isClosed }: InputOf<typeof setClosedDatesOperation>,
  context: OperationContext,
): Promise<void> {
  const { facilityId, now } = context;
  const [firstDate] = await runRosterTransaction(
    facilityId,
    now,
    async ({ transaction, facility, today }) => {
      if (isClosed) assertNotPast(range, today);
      const dates = listDates(range).filter((date) => date >= today);
      const otherDates = facility.closedDates.filter((date) => !dates.includes(date));
      const closedDates = isClosed ? [...otherDates, ...dates].sort() : otherDates;
      if (closedDates.filter((date) => date >= today).length > OFFICE_LIMITS.closedDateCount)
        throw createRefusal(`The calendar holds at most ${OFFICE_LIMITS.closedDateCount} closed days.`);
      // Past the limit the oldest dates go. Their attendance days still record that nobody was booked.
      transaction.update(getFacilityReference(facilityId), {
        closedDates: closedDates.slice(-OFFICE_LIMITS.closedDateCount),
      });
      return dates;
    },
  );
  if (firstDate) await reconcileStoredDays(context, firstDate);
}

/** Absences that have ended are dropped from the child, since the attendance days hold them. */
export async function planAbsence(
  { absenceId, childIds, range, reason }: InputOf<typeof planAbsenceOperation>,
  context: OperationContext,
): Promise<void> {
  const today = getDateInZone(context.now, (await readFacility(context.facilityId)).timezone);
  assertNotPast(range, today);
  await updateChildren(context, childIds, (child) => {
    const otherAbsences = child.plannedAbsences.filter(({ id, to }) => id !== absenceId && to >= today);
    const overlapping = otherAbsences.find((absence) => hasOverlap(absence, range));
    if (overlapping)
      throw createRefusal(`${child.name} is already away ${formatDateRange(overlapping)}.`, "range.from");
    if (otherAbsences.length >= OFFICE_LIMITS.plannedAbsencesPerChild)
      throw createRefusal(
        `${child.name} already has ${otherAbsences.length} planned absences, the most allowed.`,
      );
    return { plannedAbsences: [...otherAbsences, { id: absenceId, ...range, reason }] };
  });
}

export function removeAbsence(
  { absenceId, childId }: InputOf<typeof removeAbsenceOperation>,
  context: OperationContext,
): Promise<void> {
  return updateChildren(context, [childId], (child) => ({
    plannedAbsences: child.plannedAbsences.filter(({ id }) => id !== absenceId),
  }));
}
