import { applyAttendanceAction } from "../../domain/attendance/applyAttendanceAction";
import { buildRegisterRows } from "../../domain/reports/buildRegisterRows";
import type { ReportContext } from "../../domain/reports/reportContext";
import type { ReportHeading } from "../../hooks/reports/useReportHeading";
import { ARRIVE, buildAttendanceAction, buildAttendanceDay, getInstant } from "./attendance";
import { buildChild, TOKYO } from "./office";

/** Wednesday to Friday. Its last day is today in REPORT_CONTEXT. */
export const RANGE = { from: "2027-01-06", to: "2027-01-08" };

export const DEPART = { type: "depart", visitIndex: 0, collectedBy: null };

const STAFF_NAMES = { noor: "Noor Haddad", sam: "Sam Pereira", maria: "Maria Santos" };

export const REPORT_CONTEXT: ReportContext = {
  timezone: TOKYO,
  temperatureUnit: "celsius",
  today: RANGE.to,
  classes: [
    { id: "robins", name: "Robins" },
    { id: "wrens", name: "Wrens" },
  ],
  getStaffName: (staffId) => STAFF_NAMES[staffId],
};

export function buildReportHeading(overrides: Partial<ReportHeading> = {}): ReportHeading {
  return {
    title: "Register",
    facilityName: "Maple Lane Daycare",
    scopeName: "All classes",
    range: RANGE,
    fileName: "Register",
    printNote: "Printed 8 Jan 2027 10:00 by Maria Santos",
    ...overrides,
  };
}

/** Applies each `[time, intent, authorId]` with the attendance rule, so that the day has a real history. */
export function buildRecordedDay(steps, overrides = {}) {
  return steps.reduce((day, [time, intent, authorId = "noor"]) => {
    const action = buildAttendanceAction({ at: getInstant(time, day.date), intent, authorId });
    return applyAttendanceAction(day, action).value;
  }, buildAttendanceDay(overrides));
}

export function buildAttendedDay(arrival, departure, overrides = {}) {
  return buildRecordedDay(
    [
      [arrival, ARRIVE],
      [departure, DEPART],
    ],
    overrides,
  );
}

export function buildTestRegister(
  days,
  { children = [buildChild()], range = RANGE, includesDays = true } = {},
) {
  const childrenById = new Map(children.map((child) => [child.id, child]));
  return buildRegisterRows({ range, days, childrenById, includesDays }, REPORT_CONTEXT);
}
