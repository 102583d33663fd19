import type { AttendanceDay } from "../attendance/attendanceDay";
import { listGroups, type Group } from "../groupItems";
import type { Child } from "../office/child";
import { sortByName } from "../text";
import { buildRegisterCell, buildRegisterDay } from "./buildRegisterDay";
import { listDates, type DateRange } from "./dateRange";
import type { RegisterRow } from "./register";
import { getClassName, sortByClass, type ReportContext } from "./reportContext";

interface RegisterSources {
  range: DateRange;
  /** In date order. */
  days: readonly AttendanceDay[];
  childrenById: ReadonlyMap<string, Child>;
  includesDays: boolean;
}

function hasRecord(day: AttendanceDay): boolean {
  return day.booked || day.arrivedAt !== null || day.history.length > 0;
}

/** Rows come from the stored days, not from today's roster, so withdrawn and moved children keep theirs. */
export function buildRegisterRows(sources: RegisterSources, context: ReportContext): RegisterRow[] {
  const dates = listDates(sources.range);

  function buildRow(days: Group<AttendanceDay>): RegisterRow {
    const [{ childId, childName, classId }] = days;
    const child = sources.childrenById.get(childId);
    const cellsByDate = new Map(days.map((day) => [day.date, buildRegisterCell(day, context.today)]));
    return {
      childId,
      name: child?.name ?? childName,
      birthDate: child?.birthDate ?? null,
      isWithdrawn: !child?.active,
      classId,
      className: getClassName(context, classId),
      cells: dates.map((date) => cellsByDate.get(date) ?? null),
      days: sources.includesDays ? days.filter(hasRecord).map((day) => buildRegisterDay(day, context)) : [],
    };
  }

  const rows = listGroups(sources.days, (day) => `${day.classId}/${day.childId}`).map(buildRow);
  return sortByClass(context, sortByName(rows));
}
