import { countAttendance, type AttendanceCounts } from "../attendance/attendanceCounts";
import { getLatePickupMinutes, getOverdueMinutes } from "../attendance/attendanceFlags";
import type { AttendanceRow } from "../attendance/attendanceRows";
import type { DailyEntry } from "../book/dailyEntry";
import { isRecordEmpty } from "../book/entryRecord";
import { groupItems } from "../groupItems";
import type { ClassRoom } from "../office/classRoom";

type OverviewRow = Pick<AttendanceRow, "name" | "day">;

export interface LateChild {
  name: string;
  minutes: number;
}

export interface ClassOverview {
  classRoom: ClassRoom;
  rows: OverviewRow[];
  counts: AttendanceCounts;
  /** Longest overdue first. */
  overdueChildren: LateChild[];
  latePickups: LateChild[];
  sentEntryCount: number;
  /** Children who came today or have a draft, and whose entry has not been sent. */
  unsentRows: OverviewRow[];
}

interface OverviewSources {
  classes: readonly ClassRoom[];
  rows: readonly OverviewRow[];
  entries: readonly DailyEntry[];
  now: Date;
  timezone: string;
}

/** One overview for each of `classes`, from one day's attendance and daily entries. */
export function buildClassOverviews({
  classes,
  rows,
  entries,
  now,
  timezone,
}: OverviewSources): ClassOverview[] {
  const rowsByClassId = groupItems(rows, ({ day }) => day.classId);
  const entriesByChildId = new Map(entries.map((entry) => [entry.childId, entry]));

  function hasSentEntry({ day }: OverviewRow): boolean {
    return (entriesByChildId.get(day.childId)?.status ?? "draft") !== "draft";
  }

  function needsEntry({ day }: OverviewRow): boolean {
    const entry = entriesByChildId.get(day.childId);
    return day.arrivedAt !== null || (entry !== undefined && !isRecordEmpty(entry));
  }

  function listLateChildren(classRows: OverviewRow[], getLateMinutes: typeof getOverdueMinutes): LateChild[] {
    return classRows
      .map(({ name, day }) => ({ name, minutes: getLateMinutes(day, now, timezone) ?? 0 }))
      .filter(({ minutes }) => minutes > 0)
      .sort((first, second) => second.minutes - first.minutes);
  }

  return classes.map((classRoom) => {
    const classRows = rowsByClassId.get(classRoom.id) ?? [];
    return {
      classRoom,
      rows: classRows,
      counts: countAttendance(classRows.map(({ day }) => day)),
      overdueChildren: listLateChildren(classRows, getOverdueMinutes),
      latePickups: listLateChildren(classRows, getLatePickupMinutes),
      sentEntryCount: classRows.filter(hasSentEntry).length,
      unsentRows: classRows.filter((row) => needsEntry(row) && !hasSentEntry(row)),
    };
  });
}
