import { shallow } from "zustand/shallow";
import type { AttendanceDay } from "../../domain/attendance/attendanceDay";
import type { AttendanceRow } from "../../domain/attendance/attendanceRows";
import {
  buildEntryRow,
  selectChildSources,
  type EntryRow,
  type EntrySources,
} from "../../domain/book/entryRows";

const cachedRowsByDay = new WeakMap<AttendanceDay, { dependencies: unknown[]; row: EntryRow }>();

/** Keeps a row's identity while its own documents are unchanged, so that syncing one child redraws only that child. */
export function getCachedEntryRow(attendanceRow: AttendanceRow, sources: EntrySources): EntryRow {
  const { child, day } = attendanceRow;
  const childSources = selectChildSources(day, sources);
  const dependencies = [child, ...Object.values(childSources).flat()];
  const cached = cachedRowsByDay.get(day);
  if (cached && shallow(cached.dependencies, dependencies)) return cached.row;
  const row = buildEntryRow(attendanceRow, childSources);
  cachedRowsByDay.set(day, { dependencies, row });
  return row;
}
